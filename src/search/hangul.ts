const FIRST_SYLLABLE_CODE = 0xac00;
const LAST_SYLLABLE_CODE = 0xd7a3;
const SYLLABLE = /[가-힣]/;
const FINAL_COUNT = 28;
const SYLLABLE_COUNT_PER_INITIAL = 588;
const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';

/** By vowel index: ㅗ is followed by ㅘㅙㅚ, ㅜ by ㅝㅞㅟ, and ㅡ by ㅢ. */
const COMPOUND_VOWEL_COUNTS: Partial<Record<number, number>> = { 8: 3, 13: 3, 18: 1 };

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
  const vowelCount = 1 + (COMPOUND_VOWEL_COUNTS[syllableIndex / FINAL_COUNT] ?? 0);
  return code + vowelCount * FINAL_COUNT - 1;
}
