import { numberToHangul, susa } from 'es-hangul';

const SPELLABLE = /[\d&%]/;
const INTEGER = /\d+/g;
const THREE_DIGITS = /\d\D*\d\D*\d/;
const DIGIT_NAMES = '공일이삼사오육칠팔구';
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

/** Returns the ways to read the digits and symbols of `text` aloud: 소주 1잔 is 소주 일잔 or 소주 한잔, and 119 also 일일구. */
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
  if (THREE_DIGITS.test(text)) {
    spellings.add(textWithWords.replace(/\d/g, digit => DIGIT_NAMES.charAt(Number(digit))));
  }
  return Array.from(spellings).filter(spelling => spelling !== text);
}
