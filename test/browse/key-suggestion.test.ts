import { suggestKey } from '../../src/browse/key-suggestion';

const USER_NOTE = 69;

it.each([60, 69])('suggests no key for note %i, which is in range', songNote => {
  expect(suggestKey(songNote, USER_NOTE)).toEqual({ status: 'in_range' });
});

it.each([
  [70, -1],
  [75, -6],
])('offers to lower note %i with keyOffset=%i', (songNote, keyOffset) => {
  expect(suggestKey(songNote, USER_NOTE)).toEqual({ status: 'offered', keyOffset });
});

it('offers no key for a song seven semitones above', () => {
  expect(suggestKey(76, USER_NOTE)).toEqual({ status: 'beyond_key_limit' });
});

it('recognizes the saved key as the one that fits', () => {
  expect(suggestKey(71, USER_NOTE, -2)).toEqual({ status: 'saved', keyOffset: -2 });
});

it('accepts a raised key that stays in range', () => {
  expect(suggestKey(67, USER_NOTE, 2)).toEqual({ status: 'in_range' });
});

it('offers a lower key when the saved one leaves the range', () => {
  expect(suggestKey(68, USER_NOTE, 3)).toEqual({ status: 'offered', keyOffset: 1 });
});
