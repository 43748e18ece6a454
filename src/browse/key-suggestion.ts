import { MAX_KEY_OFFSET } from '../favorites/collection';

export type KeySuggestion =
  | { status: 'in_range' | 'beyond_key_limit' }
  /** `keyOffset` transposes the song's highest note to the user's. `saved`: the favorite has that key. */
  | { status: 'offered' | 'saved'; keyOffset: number };

/** A song in range gets a suggestion only if `savedKeyOffset` raises it out of the range. */
export function suggestKey(songNote: number, userNote: number, savedKeyOffset = 0): KeySuggestion {
  const keyOffset = userNote - songNote;
  if (keyOffset < -MAX_KEY_OFFSET) {
    return { status: 'beyond_key_limit' };
  }
  if (keyOffset >= Math.max(savedKeyOffset, 0)) {
    return { status: 'in_range' };
  }
  return { status: keyOffset === savedKeyOffset ? 'saved' : 'offered', keyOffset };
}
