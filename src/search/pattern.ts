import { disassemble, hasBatchim, removeLastCharacter } from 'es-hangul';

import { encodeInitials, getLastCompletionCode, HANGUL_CONSONANT, isConsonantCode } from './hangul';

/** Normalized query text in which a lone consonant stands for any syllable that starts with it. */
export interface Pattern {
  text: string;
  initials: string;
  /** The leading part of `text` that matches only itself. */
  literalPrefix: string;
  /** The last character of `text` also matches every code from its own up to this one. */
  maxLastCode: number;
}

export function createPattern(text: string): Pattern {
  const consonantIndex = text.search(HANGUL_CONSONANT);
  return {
    text,
    initials: encodeInitials(text),
    literalPrefix: consonantIndex === -1 ? text : text.slice(0, consonantIndex),
    maxLastCode: text.charCodeAt(text.length - 1),
  };
}

/** Creates the patterns for what further keystrokes can turn `text` into: 밤펴 and 밤펹 into 밤편지. */
export function createCompletionPatterns(text: string): Pattern[] {
  const patterns: Pattern[] = [];
  const pattern = createPattern(text);
  const maxLastCode = getLastCompletionCode(pattern.maxLastCode);
  if (maxLastCode !== pattern.maxLastCode) {
    const literalPrefix = pattern.literalPrefix.slice(0, text.length - 1);
    patterns.push({ text, initials: pattern.initials, literalPrefix, maxLastCode });
  }
  const lastCharacter = text.slice(-1);
  if (hasBatchim(lastCharacter)) {
    // A keyboard shows the next initial as a final until its vowel is typed: 아잉 is 아이ㅇ.
    const nextInitial = disassemble(lastCharacter).slice(-1);
    patterns.push(createPattern(removeLastCharacter(text) + nextInitial));
  }
  return patterns;
}

/** Tests `pattern` at `offset` of the normalized `text`, whose encoded initials are `initials`. */
export function isMatchAt(
  pattern: Pattern,
  text: string,
  initials: string,
  offset: number,
): boolean {
  const lastIndex = pattern.text.length - 1;
  for (let index = lastIndex; index >= 0; index--) {
    const minCode = pattern.text.charCodeAt(index);
    const code = text.charCodeAt(offset + index);
    const isMatch = isConsonantCode(minCode)
      ? initials.charCodeAt(offset + index) === pattern.initials.charCodeAt(index)
      : code >= minCode && code <= (index === lastIndex ? pattern.maxLastCode : minCode);
    if (!isMatch) {
      return false;
    }
  }
  return true;
}
