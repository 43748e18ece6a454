import { getInitials } from './hangul';
import { normalizeCharacters, splitCharacters } from './normalize';
import { isMatchAt, type Pattern } from './pattern';
import type { SearchResult } from './search-songs';
import type { TextRange } from './text-range';

interface MatchedAlias {
  text: string;
  ranges: TextRange[];
}

export interface Highlights {
  titleRanges: TextRange[];
  artistRanges: TextRange[];
  /** The alias that matched where the displayed title or artist did not. */
  matchedAlias?: MatchedAlias;
}

/** Returns the normalized `text`, and for each of its code units the range that produced it. */
function normalizeWithRanges(text: string): { key: string; sourceRanges: TextRange[] } {
  const characters = splitCharacters(text);
  const normalizedCharacters = normalizeCharacters(characters);
  let end = 0;
  const sourceRanges = characters.flatMap((character, index) => {
    const start = end;
    end += character.length;
    return new Array<TextRange>(normalizedCharacters[index]?.length ?? 0).fill({ start, end });
  });
  return { key: normalizedCharacters.join(''), sourceRanges };
}

/** Returns the range of the first occurrence of `pattern` in the displayed `text`, if any. */
function findRanges(text: string, pattern: Pattern | undefined): TextRange[] {
  if (!pattern) {
    return [];
  }
  const { key, sourceRanges } = normalizeWithRanges(text);
  const initials = getInitials(key);
  const offset = sourceRanges.findIndex((_, index) => isMatchAt(pattern, key, initials, index));
  const firstRange = sourceRanges[offset];
  const lastRange = sourceRanges[offset + pattern.text.length - 1];
  return firstRange && lastRange ? [{ start: firstRange.start, end: lastRange.end }] : [];
}

function findAlias(
  aliases: readonly string[],
  pattern: Pattern | undefined,
): MatchedAlias | undefined {
  return aliases
    .map(text => ({ text, ranges: findRanges(text, pattern) }))
    .find(({ ranges }) => ranges.length > 0);
}

export function getHighlights({ song, terms }: SearchResult): Highlights {
  const titleRanges = findRanges(song.title, terms.title);
  const artistRanges = findRanges(song.artist, terms.artist);
  const titleAlias = titleRanges.length > 0 ? undefined : findAlias(song.titleAliases, terms.title);
  const artistAlias =
    artistRanges.length > 0 ? undefined : findAlias(song.artistAliases, terms.artist);
  return {
    titleRanges,
    artistRanges,
    matchedAlias: titleAlias ?? artistAlias,
  };
}
