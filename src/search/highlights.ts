import { distance } from 'fastest-levenshtein';

import { normalizeCodePoint, normalizeText } from '../songs/normalize';
import { getMainTitle } from '../songs/song';
import { encodeInitials, HANGUL_SYLLABLE } from './hangul';
import { isMatchAt, type Pattern } from './pattern';
import type { Match, Term } from './ranking';
import { listNames, type NameField, type SearchableSong } from './song-names';
import { getConsonants, getSoundKey } from './sound-key';

const MAX_DIFFERENT_CONSONANT_FRACTION = 0.5;

/** UTF-16 offsets into a displayed string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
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

/** Like `findRanges`. A title as listed contains its series, so a term of the title can match it too. */
export function findSeriesRanges(
  text: string,
  song: SearchableSong,
  terms: readonly Term[],
): TextRange[] {
  const seriesRanges = findRanges(text, terms, 'series');
  const isTitleMatched = findRanges(getMainTitle(song), terms, 'title').length > 0;
  return seriesRanges.length > 0 || isTitleMatched
    ? seriesRanges
    : findRanges(text, terms, 'title');
}

/** Returns the alias or reading in `field` that matched, if none of `displayedTexts` shows the match. */
export function findMatchedName(
  song: SearchableSong,
  terms: readonly Term[],
  field: NameField,
  displayedTexts: readonly (string | undefined)[],
): string | undefined {
  const hiddenTerms = terms.filter(
    term =>
      term.field === field &&
      !displayedTexts.some(text => text && findPatternRange(text, term.pattern)),
  );
  if (hiddenTerms.length === 0) {
    return undefined;
  }
  return listNames(song, field).find(name => findRanges(name, hiddenTerms, field).length > 0);
}

function haveSimilarSounds(firstName: string, secondName: string): boolean {
  const first = getConsonants(getSoundKey(firstName));
  const second = getConsonants(getSoundKey(secondName));
  const length = Math.max(first.length, second.length);
  return length > 0 && distance(first, second) <= length * MAX_DIFFERENT_CONSONANT_FRACTION;
}

/** Returns whether `query` spells the title's sound in another script, as 하입보이 and `bomnal` do. */
export function isSoundMatch(song: SearchableSong, match: Match, query: string): boolean {
  const [term, ...otherTerms] = match.terms;
  if (!match.isWhole || term?.field !== 'title' || otherTerms.length > 0) {
    return false;
  }
  const title = normalizeText(getMainTitle(song));
  const isSameScript =
    normalizeText(query).includes(title) ||
    (HANGUL_SYLLABLE.test(query) && HANGUL_SYLLABLE.test(title));
  const isSubtitle = term.pattern.text === normalizeText(song.subtitle ?? '');
  // The term may also be a translation or an abbreviation, which sounds different.
  const spellings = [title].concat(song.koreanTitle ?? [], song.titleReadings ?? []);
  return (
    !isSameScript &&
    !isSubtitle &&
    spellings.some(spelling => haveSimilarSounds(normalizeText(spelling), term.pattern.text))
  );
}
