import { numberToHangul, susa } from 'es-hangul';

const SPELLABLE = /[\d&%]/;
const INTEGER = /\d+/g;
const MAX_SINO_KOREAN_DIGIT_COUNT = 8;
const MAX_NATIVE_NUMBER = 99;

function spellSinoKorean(digits: string): string {
  return digits.length > MAX_SINO_KOREAN_DIGIT_COUNT ? digits : numberToHangul(Number(digits));
}

/** 1 to 4 and 20 have a shorter form before a counter word: 한 잔, but 하나. */
function spellNative(digits: string, offset: number, text: string): string {
  const number = Number(digits);
  const isBeforeWord = /^\s*[가-힣]/.test(text.slice(offset + digits.length));
  return number >= 1 && number <= MAX_NATIVE_NUMBER
    ? susa(number, isBeforeWord)
    : spellSinoKorean(digits);
}

/** Returns the ways to read the digits and symbols of `text` aloud: 소주 1잔 is 소주 일잔 or 소주 한잔. */
export function spellNumbers(text: string): string[] {
  if (!SPELLABLE.test(text)) {
    return [];
  }
  const textWithWords = text.replace(/&/g, 'and').replace(/%/g, '퍼센트');
  const spellings = new Set([
    textWithWords,
    textWithWords.replace(INTEGER, spellSinoKorean),
    textWithWords.replace(INTEGER, spellNative),
  ]);
  return Array.from(spellings).filter(spelling => spelling !== text);
}
