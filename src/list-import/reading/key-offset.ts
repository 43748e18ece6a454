import { MAX_KEY_OFFSET } from '../../favorites/collection';

const SIGN = '[-−–+♭♯#]';
const LOWER = '내[림려리]|낮[춰춤추게]|다운|down';
const RAISE = '올[림려리]|높[여임이게]|업|up';
const NEGATIVE = new RegExp(`[-−–♭]|${LOWER}`, 'i');
const DIGIT = /\d/;
const KEY_FORMS = [
  `${SIGN}\\d ?(?:키|keys?)`,
  `(?:키|key):? ?${SIGN} ?\\d`,
  `\\d ?(?:키|keys?) ?(?:${LOWER}|${RAISE})[가-힣]?`,
];
/** `-2키`, `Key +1` or `2키 내림` anywhere; `-2` only as a last word, a cell or in brackets. */
const KEY = new RegExp(
  `(?:${KEY_FORMS.join('|')})(?![\\da-z가-힣])|(?:^|[\\s([])[-−+][1-9](?=[)\\]\\t]| *$)`,
  'i',
);

/** Finds a key such as `-2키` in `text`. One beyond `MAX_KEY_OFFSET` is removed but not returned. */
export function extractKeyOffset(text: string): { keyOffset?: number; remainder: string } {
  const [keyText] = KEY.exec(text) ?? [];
  if (keyText === undefined) {
    return { remainder: text };
  }
  const semitoneCount = Number(DIGIT.exec(keyText)?.[0]);
  const isValid = semitoneCount > 0 && semitoneCount <= MAX_KEY_OFFSET;
  const keyOffset = NEGATIVE.test(keyText) ? -semitoneCount : semitoneCount;
  return {
    keyOffset: isValid ? keyOffset : undefined,
    remainder: text.replace(KEY, match => (/^[([]/.test(match) ? match.charAt(0) : ' ')),
  };
}
