import { buildKeyboardLayout } from '../../src/browse/piano-layout';

describe('buildKeyboardLayout', () => {
  it('puts a black key on the edge between two white keys', () => {
    expect(buildKeyboardLayout([64]).keys).toEqual([
      { note: 62, isBlack: false, center: 0.5 },
      { note: 63, isBlack: true, center: 1 },
      { note: 64, isBlack: false, center: 1.5 },
      { note: 65, isBlack: false, center: 2.5 },
    ]);
  });

  it('centers the notes among minWhiteKeyCount keys', () => {
    const { keys } = buildKeyboardLayout([69, 71], 10);

    expect([keys[0]?.note, keys.at(-1)?.note]).toEqual([62, 77]);
  });

  it('grows to hold notes that are far apart', () => {
    expect(buildKeyboardLayout([48, 84], 10).whiteKeyCount).toBe(24);
  });
});
