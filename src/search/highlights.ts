import { normalizeCodePoint, normalizeText } from '../songs/normalize';
import { getMainTitle } from '../songs/song';
import { encodeInitials } from './hangul';
import { isMatchAt, type Pattern } from './pattern';
import type { Term } from './ranking';
import { listNames, type NameField, type SearchableSong } from './song-names';
import type { TextRange } from './text-range';

export interface MatchedName {
  field: NameField;
  text: string;
  ranges: TextRange[];
}

/** Returns the normalized `text`, and for each of its code units the range that produced it. */
function normalizeWithRanges(text: string): { normalized: string; sourceRanges: TextRange[] } {
  const characters = Array.from(text);
  const isPunctuation = characters.every(
    character => !normalizeCodePoint(character.codePointAt(0) ?? 0),
  );
  const parts = characters.map(character =>
    isPunctuation || normalizeCodePoint(character.codePointAt(0) ?? 0)
      ? normalizeText(character)
      : '',
  );
  let end = 0;
  const sourceRanges = characters.flatMap((character, index) => {
    const start = end;
    end += character.length;
    return new Array<TextRange>(parts[index]?.length ?? 0).fill({ start, end });
  });
  return { normalized: parts.join(''), sourceRanges };
}

function findPatternRange(text: string, pattern: Pattern): TextRange | undefined {
  const { normalized, sourceRanges } = normalizeWithRanges(text);
  const initials = encodeInitials(normalized);
  const offset = sourceRanges.findIndex((_, index) =>
    isMatchAt(pattern, normalized, initials, index),
  );
  const firstRange = sourceRanges[offset];
  const lastRange = sourceRanges[offset + pattern.text.length - 1];
  return firstRange && lastRange && { start: firstRange.start, end: lastRange.end };
}

/** Returns the ascending, disjoint ranges of the displayed `text` that the `terms` of `field` match. */
export function findRanges(text: string, terms: readonly Term[], field: NameField): TextRange[] {
  return terms
    .flatMap(term => (term.field === field && findPatternRange(text, term.pattern)) || [])
    .sort((left, right) => left.start - right.start)
    .filter((range, index, ranges) =>
      ranges.slice(0, index).every(({ end }) => end <= range.start),
    );
}

/** Returns the alias, reading or series that matched where the title and the artist show no match. */
export function findMatchedName(
  song: SearchableSong,
  terms: readonly Term[],
): MatchedName | undefined {
  const displayedTexts = { title: getMainTitle(song), artist: song.artist, series: '' };
  return (['title', 'series', 'artist'] as const)
    .filter(field => terms.some(term => term.field === field))
    .filter(field => findRanges(displayedTexts[field], terms, field).length === 0)
    .flatMap(field =>
      listNames(song, field).map(text => ({ field, text, ranges: findRanges(text, terms, field) })),
    )
    .find(({ ranges }) => ranges.length > 0);
}
