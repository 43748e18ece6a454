import type { Song } from '../catalog/song';
import { findArtistWithTitleMatches } from './matchers/artist-with-title';
import { findDirectMatches } from './matchers/direct';
import { findExtendedCreditMatches } from './matchers/extended-credit';
import { findIncompleteSyllableMatches } from './matchers/incomplete-syllable';
import { switchKeyboardLayout } from './matchers/keyboard-layout';
import { findTypoMatches } from './matchers/typo';
import { normalizeText } from './normalize';
import { collectTiers, MAX_MATCH_COUNT, MAX_RESULT_COUNT } from './ranking';
import type { Match, MatchTerms } from './scan';
import type { SearchIndex } from './search-index';
import { decodeSong } from './shard';

export { MAX_RESULT_COUNT };

/** A query with more characters than this, whitespace aside, finds nothing. */
const MAX_QUERY_LENGTH = 200;
const INITIALS_ONLY = /^[ㄱ-ㅎ]+$/;
const WHITESPACE = /\s+/g;
const TRAILING_CHEONJIIN_DOTS = /[\u318d\u11a2]+$/;

export interface SearchResult {
  song: Song;
  terms: MatchTerms;
}

export interface SearchResponse {
  results: SearchResult[];
  /** More than `MAX_RESULT_COUNT` songs matched. */
  isTruncated: boolean;
  /** The results match a correction of the query, not the query itself. */
  isApproximate: boolean;
}

function findMatches(index: SearchIndex, text: string): Match[] {
  if (text === '') {
    return [];
  }
  const directMatches = findDirectMatches(index, text);
  // Most short runs of initials spell some artist and title by coincidence.
  if (
    directMatches.length === MAX_MATCH_COUNT ||
    (directMatches.length > 0 && INITIALS_ONLY.test(text))
  ) {
    return directMatches;
  }
  return collectTiers([
    () => directMatches,
    () => findIncompleteSyllableMatches(index, text),
    () => findArtistWithTitleMatches(index, text),
  ]);
}

function buildResponse(matches: Match[], isCorrected: boolean): SearchResponse {
  return {
    results: matches.slice(0, MAX_RESULT_COUNT).map(({ shard, rowIndex, terms }) => ({
      song: decodeSong(shard, rowIndex),
      terms,
    })),
    isTruncated: matches.length > MAX_RESULT_COUNT,
    isApproximate: isCorrected && matches.length > 0,
  };
}

/** Returns the songs of `index` that match `query`, best first. See docs/search.md. */
export function searchSongs(index: SearchIndex, query: string): SearchResponse {
  const compactQuery = query.replace(WHITESPACE, '');
  if (compactQuery.length > MAX_QUERY_LENGTH) {
    return buildResponse([], false);
  }
  const typedText = compactQuery.normalize('NFC').replace(TRAILING_CHEONJIIN_DOTS, '');
  const text = normalizeText(typedText);
  const matches = findMatches(index, text);
  if (matches.length > 0) {
    return buildResponse(matches, false);
  }
  const correctedMatches = collectTiers([
    () => findMatches(index, normalizeText(switchKeyboardLayout(typedText))),
    () => findTypoMatches(index, text),
  ]);
  if (correctedMatches.length > 0) {
    return buildResponse(correctedMatches, true);
  }
  return buildResponse(collectTiers([() => findExtendedCreditMatches(index, text)]), true);
}
