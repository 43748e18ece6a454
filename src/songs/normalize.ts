import { disassemble } from 'es-hangul';

const WIDTH_VARIANTS = /[\uff01-\uff9f]+/g;
const ACCENTED_LATIN_LETTER = /[\u00c0-\u024f\u1e00-\u1eff]/;
const DIACRITICS = /[\u0300-\u036f]/g;
const KATAKANA = /[ァ-ヶ]/;
const KATAKANA_OFFSET = 0x60;
const CONSONANT_CLUSTER = /[ㄳㄵㄶㄺ-ㅀㅄ]/;
const ALPHANUMERIC = /[\p{Letter}\p{Number}\p{Mark}]/u;
const INVISIBLE = /[\p{Separator}\p{Other}\p{Default_Ignorable_Code_Point}]/u;
const MAX_SINGLE_UNIT_CODE = 0xffff;

// The expressions above take microseconds per character on Hermes, and a catalog repeats a few
// thousand distinct characters millions of times.
const normalizedCharacters = new Map<number, string>();

/** Maps full-width Latin and half-width kana to their usual forms, and composes characters. */
export function composeText(text: string): string {
  // NFKC of the whole text would map U+3145 (ㅅ) to U+1109, which no keyboard produces.
  return text.replace(WIDTH_VARIANTS, variants => variants.normalize('NFKC')).normalize('NFC');
}

/** Folds the case, diacritics and kana script of `character`, keeping punctuation and symbols. */
function foldCharacter(character: string): string {
  return character
    .replace(INVISIBLE, '')
    .toLowerCase()
    .replace(ACCENTED_LATIN_LETTER, letter => letter.normalize('NFD'))
    .replace(DIACRITICS, '')
    .replace(KATAKANA, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(CONSONANT_CLUSTER, cluster => disassemble(cluster));
}

/** Returns the normalized form of one composed character, which is empty for a removed one. */
export function normalizeCodePoint(codePoint: number): string {
  let normalized = normalizedCharacters.get(codePoint);
  if (normalized === undefined) {
    const character = String.fromCodePoint(codePoint);
    normalized = ALPHANUMERIC.test(character) ? foldCharacter(character) : '';
    normalizedCharacters.set(codePoint, normalized);
  }
  return normalized;
}

/**
 * Returns the form in which names and queries are compared. It has no capitals and no control
 * characters. Punctuation is kept only when there is nothing else, so that `!!!` can be found.
 */
export function normalizeText(text: string): string {
  const composedText = composeText(text);
  let normalized = '';
  for (let index = 0; index < composedText.length; index++) {
    const codePoint = composedText.codePointAt(index) ?? 0;
    normalized += normalizeCodePoint(codePoint);
    if (codePoint > MAX_SINGLE_UNIT_CODE) {
      index++;
    }
  }
  return normalized || Array.from(composedText, foldCharacter).join('');
}
