import { formatNote, formatShortNote } from '../../src/browse/notes';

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
