import { disassemble, hasBatchim, removeLastCharacter } from 'es-hangul';

import { getInitials, getLastCompletionCode } from './hangul';

const CONSONANT = /[ㄱ-ㅎ]/;

/** Normalized query text in which a lone consonant stands for any syllable that starts with it. */
export interface Pattern {
  text: string;
  initials: string;
  hasLoneConsonant: boolean;
  /** The leading part of `text` that matches only itself. */
  literalPrefix: string;
  /** The last character of `text` also matches every code from its own up to this one. */
  maxLastCode: number;
}

export function createPattern(text: string): Pattern {
  const consonantIndex = text.search(CONSONANT);
  return {
    text,
    initials: getInitials(text),
    hasLoneConsonant: consonantIndex !== -1,
    literalPrefix: consonantIndex === -1 ? text : text.slice(0, consonantIndex),
    maxLastCode: text.charCodeAt(text.length - 1),
  };
}

/** Creates the pattern whose last syllable may still grow: 밤펴 matches 밤펴 and 밤편. */
function createOpenSyllablePattern(text: string): Pattern {
  const pattern = createPattern(text);
  const maxLastCode = getLastCompletionCode(pattern.maxLastCode);
  if (maxLastCode === pattern.maxLastCode) {
    return pattern;
  }
  const literalPrefix = pattern.literalPrefix.slice(0, text.length - 1);
  const { initials, hasLoneConsonant } = pattern;
  return { text, initials, hasLoneConsonant, literalPrefix, maxLastCode };
}

/** Creates the patterns for `text` and for all that further keystrokes can turn it into. */
export function createCompletionPatterns(text: string): Pattern[] {
  const patterns = [createOpenSyllablePattern(text)];
  const lastCharacter = text.slice(-1);
  if (hasBatchim(lastCharacter)) {
    // A keyboard shows the next initial as a final until its vowel is typed: 아잉 is 아이ㅇ.
    const nextInitial = disassemble(lastCharacter).slice(-1);
    patterns.push(createPattern(removeLastCharacter(text) + nextInitial));
  }
  return patterns;
}

/** Tests `pattern` at `offset` of the normalized text `keys`, whose initials are `initials`. */
export function isMatchAt(
  pattern: Pattern,
  keys: string,
  initials: string,
  offset: number,
): boolean {
  if (!initials.startsWith(pattern.initials, offset)) {
    return false;
  }
  const lastIndex = pattern.text.length - 1;
  for (let index = lastIndex; index >= 0; index--) {
    const minCode = pattern.text.charCodeAt(index);
    const maxCode = index === lastIndex ? pattern.maxLastCode : minCode;
    const code = keys.charCodeAt(offset + index);
    const isSyllable = minCode !== pattern.initials.charCodeAt(index);
    if (isSyllable && (code < minCode || code > maxCode)) {
      return false;
    }
  }
  return true;
}
