import { buildKeyboardLayout, formatNote, formatShortNote } from '../../src/browse/notes';

it.each([
  [69, 'A4 · 2옥타브 라'],
  [70, 'A#4 · 2옥타브 라#'],
  [71, 'B4 · 2옥타브 시'],
  [72, 'C5 · 3옥타브 도'],
  [36, 'C2 · 0옥타브 도'],
])('names note %i %s', (note, expectedName) => {
  expect(formatNote(note)).toBe(expectedName);
});

it.each([
  ['ko', '3옥 파#'],
  ['en', 'F#5'],
])('shortens a note in language=%s to %s', (language, expectedName) => {
  expect(formatShortNote(78, language)).toBe(expectedName);
});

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
