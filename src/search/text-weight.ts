import { LAST_ASCII_CODE } from './hangul';

/** Returns the length of `text`, counting a syllable or an ideograph as two Latin letters. */
export function getTextWeight(text: string): number {
  let weight = text.length;
  for (let index = 0; index < text.length; index++) {
    weight += text.charCodeAt(index) > LAST_ASCII_CODE ? 1 : 0;
  }
  return weight;
}
