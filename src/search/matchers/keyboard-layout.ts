import { convertHangulToQwerty, convertQwertyToHangul } from 'es-hangul';

const HANGUL = /[ㄱ-ㅣ가-힣]/;
const LATIN_WORDS = /[a-z]+/gi;

/** Returns what the keys of `typedText` produce in the other layout: qkavuswl is 밤편지. */
export function switchKeyboardLayout(typedText: string): string {
  return HANGUL.test(typedText)
    ? convertHangulToQwerty(typedText)
    : typedText.replace(LATIN_WORDS, word => convertQwertyToHangul(word));
}
