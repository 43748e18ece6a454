const FIRST_SYLLABLE_CODE = 0xac00;
const LAST_SYLLABLE_CODE = 0xd7a3;
const SYLLABLE = /[가-힣]/;
const FINAL_COUNT = 28;
const SYLLABLE_COUNT_PER_INITIAL = 588;
const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';

/** By vowel index, the vowel that is typed first: ㅗ for ㅘㅙㅚ, ㅜ for ㅝㅞㅟ, and ㅡ for ㅢ. */
const BASE_VOWEL_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 8, 8, 8, 12, 13, 13, 13, 13, 17, 18, 18, 20];

/** By final index: ㄱ is followed by ㄲㄳ, ㄴ by ㄵㄶ, ㄹ by ㄺ..ㅀ, ㅂ by ㅄ, and ㅅ by ㅆ. */
const COMPOUND_FINAL_COUNTS: Partial<Record<number, number>> = { 1: 2, 4: 2, 8: 7, 17: 1, 19: 1 };

function isSyllableCode(code: number): boolean {
  return code >= FIRST_SYLLABLE_CODE && code <= LAST_SYLLABLE_CODE;
}

/** Replaces each Hangul syllable of `text` with its initial consonant; the length is unchanged. */
export function getInitials(text: string): string {
  if (!SYLLABLE.test(text)) {
    return text;
  }
  const characters = text.split('');
  for (let index = 0; index < characters.length; index++) {
    const code = text.charCodeAt(index);
    if (isSyllableCode(code)) {
      const initialIndex = Math.floor((code - FIRST_SYLLABLE_CODE) / SYLLABLE_COUNT_PER_INITIAL);
      characters[index] = INITIAL_CONSONANTS.charAt(initialIndex);
    }
  }
  return characters.join('');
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

/** Returns the syllable `code` after its first two keystrokes (고 for 괜); other codes unchanged. */
export function getBaseSyllableCode(code: number): number {
  if (!isSyllableCode(code)) {
    return code;
  }
  const syllableIndex = (code - FIRST_SYLLABLE_CODE) % SYLLABLE_COUNT_PER_INITIAL;
  const baseVowelIndex = BASE_VOWEL_INDEXES[(syllableIndex / FINAL_COUNT) | 0] ?? 0;
  return code - syllableIndex + baseVowelIndex * FINAL_COUNT;
}
