export const HANGUL_SYLLABLE = /[가-힣]/;
export const HANGUL_CONSONANT = /[ㄱ-ㅎ]/;
/** In 아이유의 좋은 날, it joins the artist to the title. */
export const POSSESSIVE_PARTICLE = '의';

const FIRST_SYLLABLE_CODE = 0xac00;
const LAST_SYLLABLE_CODE = 0xd7a3;
const FIRST_CONSONANT_CODE = 0x3131;
const LAST_CONSONANT_CODE = 0x314e;
export const LAST_ASCII_CODE = 0x7f;
const FIRST_INITIAL_CODE = 'A'.charCodeAt(0);
const NO_INITIAL_CODE = '?'.charCodeAt(0);
const FINAL_COUNT = 28;
const SYLLABLE_COUNT_PER_INITIAL = 588;
const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';

/** By vowel index, the vowel that is typed first: ㅗ for ㅘㅙㅚ, ㅜ for ㅝㅞㅟ, and ㅡ for ㅢ. */
const BASE_VOWEL_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 8, 8, 8, 12, 13, 13, 13, 13, 17, 18, 18, 20];

/** By final index: ㄱ is followed by ㄲㄳ, ㄴ by ㄵㄶ, ㄹ by ㄺ..ㅀ, ㅂ by ㅄ, and ㅅ by ㅆ. */
const COMPOUND_FINAL_COUNTS: Partial<Record<number, number>> = { 1: 2, 4: 2, 8: 7, 17: 1, 19: 1 };

export function isSyllableCode(code: number): boolean {
  return code >= FIRST_SYLLABLE_CODE && code <= LAST_SYLLABLE_CODE;
}

export function isConsonantCode(code: number): boolean {
  return code >= FIRST_CONSONANT_CODE && code <= LAST_CONSONANT_CODE;
}

function getInitialCode(code: number): number {
  if (code <= LAST_ASCII_CODE) {
    return code;
  }
  const initialIndex = isSyllableCode(code)
    ? Math.floor((code - FIRST_SYLLABLE_CODE) / SYLLABLE_COUNT_PER_INITIAL)
    : INITIAL_CONSONANTS.indexOf(String.fromCharCode(code));
  return initialIndex === -1 ? NO_INITIAL_CODE : FIRST_INITIAL_CODE + initialIndex;
}

const INITIAL_CODES = new Uint8Array(0x10000);

/**
 * Returns the initials of the normalized `text`, with the same length. They are ASCII, which Hermes
 * stores in half the memory: `A` to `S` stand for ㄱ to ㅎ, and `?` for any other character outside
 * ASCII. 밤편지, ㅂㅍㅈ and 밤ㅍㅈ all give `HRM`.
 */
export function encodeInitials(text: string): string {
  const codes = new Array<number>(text.length);
  for (let index = 0; index < codes.length; index++) {
    const code = text.charCodeAt(index);
    codes[index] = INITIAL_CODES[code] ||= getInitialCode(code);
  }
  return String.fromCharCode.apply(null, codes);
}

/**
 * Returns the highest code that further keystrokes can turn the character `code` into. Unicode
 * orders the completions of a syllable directly after it: 펴..폏, 고..굏, 달..닳.
 */
export function getLastCompletionCode(code: number): number {
  if (!isSyllableCode(code)) {
    return code;
  }
  const syllableIndex = (code - FIRST_SYLLABLE_CODE) % SYLLABLE_COUNT_PER_INITIAL;
  const finalIndex = syllableIndex % FINAL_COUNT;
  if (finalIndex > 0) {
    return code + (COMPOUND_FINAL_COUNTS[finalIndex] ?? 0);
  }
  const vowelIndex = syllableIndex / FINAL_COUNT;
  const lastVowelIndex = Math.max(vowelIndex, BASE_VOWEL_INDEXES.lastIndexOf(vowelIndex));
  return code + (lastVowelIndex - vowelIndex + 1) * FINAL_COUNT - 1;
}

/** Returns the indexes of the initial (0 to 18), vowel (0 to 20) and final (0 for none) of a syllable. */
export function splitSyllable(code: number): [initial: number, vowel: number, final: number] {
  const syllableIndex = code - FIRST_SYLLABLE_CODE;
  return [
    Math.floor(syllableIndex / SYLLABLE_COUNT_PER_INITIAL),
    Math.floor((syllableIndex % SYLLABLE_COUNT_PER_INITIAL) / FINAL_COUNT),
    syllableIndex % FINAL_COUNT,
  ];
}
