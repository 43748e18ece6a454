import { findFolderNameError, normalizeFolderName } from '../../src/favorites/folder-name';

describe('normalizeFolderName', () => {
  it('trims and collapses whitespace', () => {
    expect(normalizeFolderName('  회식 \n 필승곡 ')).toBe('회식 필승곡');
  });

  it('composes decomposed Hangul', () => {
    expect(normalizeFolderName('발라드'.normalize('NFD'))).toBe('발라드');
  });
});

describe('findFolderNameError', () => {
  it.each([
    ['one character', '곡'],
    ['30 syllables', '가'.repeat(30)],
    ['30 decomposed syllables', '각'.repeat(30).normalize('NFD')],
    ['30 joined emoji', '👨‍👩‍👧‍👦'.repeat(30)],
  ])('accepts %s', (_description, name) => {
    expect(findFolderNameError(name, [])).toBeNull();
  });

  it.each(['', '   ', '\u200B', '\u3164'])('rejects the blank name %j', name => {
    expect(findFolderNameError(name, [])).toBe('name_empty');
  });

  it('rejects 31 characters', () => {
    expect(findFolderNameError('가'.repeat(31), [])).toBe('name_too_long');
  });

  it('rejects one grapheme cluster that exceeds the backup schema', () => {
    expect(findFolderNameError(`a${'\u0301'.repeat(500)}`, [])).toBe('name_too_long');
  });

  it.each([
    ['letter case', 'DUETS', 'Duets'],
    ['character width', 'Ｄｕｅｔｓ', 'Duets'],
    ['Unicode form', '발라드'.normalize('NFD'), '발라드'],
    ['case folding', 'STRASSE', 'Straße'],
  ])('rejects a name that differs only in %s', (_description, name, existingName) => {
    expect(findFolderNameError(name, [{ name: existingName }])).toBe('name_duplicate');
  });

  it.each(['unsorted', '미분류'])('reserves the default folder name %s', name => {
    expect(findFolderNameError(name, [])).toBe('name_duplicate');
  });
});
