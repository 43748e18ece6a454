import { disassemble } from 'es-hangul';

const FULL_WIDTH_OFFSET = 0xfee0;
const FULL_WIDTH_FORM = /[\uff01-\uff5e]/;
const ACCENTED_LATIN_LETTER = /[\u00c0-\u024f\u1e00-\u1eff]/;
const DIACRITICS = /[\u0300-\u036f]/g;
const CONSONANT_CLUSTER = /[ㄳㄵㄶㄺ-ㅀㅄ]/;
const SURROGATE = /[\ud800-\udfff]/;
const ALPHANUMERIC = /[\p{Letter}\p{Number}\p{Mark}]/u;
const INVISIBLE = /[\p{Separator}\p{Other}\p{Default_Ignorable_Code_Point}]/u;

// The expressions above take microseconds per character on Hermes, and a catalog repeats a few
// thousand distinct characters millions of times.
const normalizedCharacters = new Map<string, string>();

export function splitCharacters(text: string): string[] {
  // Array.from keeps surrogate pairs whole, but is five times slower than split on Hermes.
  return SURROGATE.test(text) ? Array.from(text) : text.split('');
}

/** Folds the width, case and diacritics of `character`, keeping punctuation and symbols. */
function foldCharacter(character: string): string {
  // NFKC is not an option: it maps U+3145 (ㅅ) to U+1109, which no keyboard produces.
  return character
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH_FORM, form => String.fromCharCode(form.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .toLowerCase()
    .replace(ACCENTED_LATIN_LETTER, letter => letter.normalize('NFD'))
    .replace(DIACRITICS, '')
    .replace(CONSONANT_CLUSTER, cluster => disassemble(cluster));
}

function normalizeCharacter(character: string): string {
  let normalized = normalizedCharacters.get(character);
  if (normalized === undefined) {
    normalized = ALPHANUMERIC.test(character) ? foldCharacter(character) : '';
    normalizedCharacters.set(character, normalized);
  }
  return normalized;
}

/**
 * Returns the normalized form of each of `characters`, which is empty for a removed one.
 * Punctuation is kept only when there is nothing else, so that the title `!!!` can be found.
 */
export function normalizeCharacters(characters: readonly string[]): string[] {
  const normalized = characters.map(normalizeCharacter);
  return normalized.some(Boolean) ? normalized : characters.map(foldCharacter);
}

/** Returns the form in which names and queries are compared. It has no control characters. */
export function normalizeText(text: string): string {
  return normalizeCharacters(splitCharacters(text.normalize('NFC'))).join('');
}
