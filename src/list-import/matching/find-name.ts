import { distance } from 'fastest-levenshtein';

import { getSoundKey } from '../../search/sound-key';
import { spellNumbers } from '../../search/spell-numbers';
import { getScript, getSpanText, type SongLine, type Span } from './song-line';

/** A shorter sound key is shared by unrelated words: 훅 and Hug. */
const MIN_SOUND_KEY_LENGTH = 4;
const MIN_EDITABLE_LENGTH = 5;
const MAX_PHRASE_WORD_COUNT = 4;
export const SAME_SOUND_DIFFERENCE = 0.05;
/** A transcription can differ more than a misspelling. */
const MAX_DIFFERENCE = 0.3;
const MAX_SAME_SCRIPT_DIFFERENCE = 0.18;
const NON_DIGITS = /\D/g;

/** Where a line has a name. `difference` is 0 for the same spelling, and at most `MAX_DIFFERENCE`. */
export interface Occurrence extends Span {
  difference: number;
}

interface Phrase extends Span {
  text: string;
  soundKey: string;
}

/** Returns the occurrences of a normalized name in one line. `isReading` marks a transcription. */
export type NameFinder = (name: string, isReading?: boolean) => Occurrence[];

/** Returns each segment, and the short runs of words within it. */
function listPhrases(line: SongLine): Phrase[] {
  return line.segments.flatMap(({ words }) =>
    words.flatMap(({ start }, firstIndex) =>
      words.slice(firstIndex).flatMap(({ end }, index) => {
        const isAtEdge = firstIndex === 0 || firstIndex + index === words.length - 1;
        if (index >= MAX_PHRASE_WORD_COUNT && !isAtEdge) {
          return [];
        }
        const text = getSpanText(line, { start, end });
        return [text, ...spellNumbers(text)].map(spelling => ({
          start,
          end,
          text: spelling,
          soundKey: getSoundKey(spelling),
        }));
      }),
    ),
  );
}

function getRelativeDistance(first: string, second: string): number {
  const length = Math.max(first.length, second.length);
  return length < MIN_EDITABLE_LENGTH ||
    Math.abs(first.length - second.length) > length * MAX_DIFFERENCE
    ? Infinity
    : distance(first, second) / length;
}

/** Returns the `difference` between `phrase` and `name`, or `Infinity` if they are not alike. */
function getDifference(phrase: Phrase, name: string, soundKey: string, isReading: boolean): number {
  if (soundKey.length >= MIN_SOUND_KEY_LENGTH && phrase.soundKey === soundKey) {
    return SAME_SOUND_DIFFERENCE;
  }
  const difference = Math.min(
    getRelativeDistance(phrase.text, name),
    getRelativeDistance(phrase.soundKey, soundKey),
  );
  const isSimilar =
    difference <= MAX_DIFFERENCE &&
    (difference <= MAX_SAME_SCRIPT_DIFFERENCE ||
      isReading ||
      getScript(phrase.text) !== getScript(name)) &&
    // `Love 1` is not a misspelling of `Love 2`.
    phrase.text.replace(NON_DIGITS, '') === name.replace(NON_DIGITS, '');
  return isSimilar ? Math.max(difference, SAME_SOUND_DIFFERENCE) : Infinity;
}

/** The finder remembers its results, because the candidates of a line share many names. */
export function createNameFinder(line: SongLine): NameFinder {
  const phrases = listPhrases(line);
  const occurrencesByKey = new Map<string, Occurrence[]>();

  function findOccurrences(name: string, isReading: boolean): Occurrence[] {
    const occurrences: Occurrence[] = [];
    let start = -1;
    while (name !== '' && (start = line.text.indexOf(name, start + 1)) !== -1) {
      occurrences.push({ start, end: start + name.length, difference: 0 });
    }
    const soundKey = getSoundKey(name);
    for (const phrase of phrases) {
      // A name with a further word, such as `Love Me` for `Love`, is not a misspelling of it.
      const isSpelled = getSpanText(line, phrase).includes(name);
      const difference = isSpelled ? Infinity : getDifference(phrase, name, soundKey, isReading);
      if (difference < Infinity) {
        occurrences.push({ start: phrase.start, end: phrase.end, difference });
      }
    }
    return occurrences;
  }

  return (name, isReading = false) => {
    const key = `${isReading}/${name}`;
    const occurrences = occurrencesByKey.get(key) ?? findOccurrences(name, isReading);
    occurrencesByKey.set(key, occurrences);
    return occurrences;
  };
}
