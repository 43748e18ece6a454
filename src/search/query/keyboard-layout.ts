import { combineCharacter, convertHangulToQwerty, convertQwertyToAlphabet } from 'es-hangul';

const HANGUL = /[ㄱ-ㅣ가-힣]/;
const VOWEL = 'ㅗ[ㅏㅐㅣ]|ㅜ[ㅓㅔㅣ]|ㅡㅣ|[ㅏ-ㅣ]';
const FINAL = 'ㄱㅅ|ㄴ[ㅈㅎ]|ㄹ[ㄱㅁㅂㅅㅌㅍㅎ]|ㅂㅅ|[ㄱㄲㄴㄷㄹㅁㅂㅅㅆㅇㅈㅊㅋㅌㅍㅎ]';

/** A consonant that precedes a vowel starts the next syllable, so it is not a final. */
const SYLLABLE_LETTERS = new RegExp(`([ㄱ-ㅎ])(${VOWEL})(?:(${FINAL})(?![ㅏ-ㅣ]))?`, 'g');

// The convertQwertyToHangul of es-hangul throws on some vowel sequences, such as that of "hhoe".
function convertQwertyToSyllables(text: string): string {
  return convertQwertyToAlphabet(text).replace(
    SYLLABLE_LETTERS,
    (_, initial: string, vowel: string, final?: string) => combineCharacter(initial, vowel, final),
  );
}

/** Returns what the keys of `typedText` produce in the other layout: qkavuswl is 밤편지. */
export function switchKeyboardLayout(typedText: string): string {
  return HANGUL.test(typedText)
    ? convertHangulToQwerty(typedText)
    : convertQwertyToSyllables(typedText);
}
