import { parseSongId } from '../songs/song';
import { findArtistCard, type ArtistCard } from './artist-card';
import { findNumberRow, type BrandIndex } from './brand-index';
import { findMatches } from './find-matches';
import { groupRowsByBlock } from './index/scan';
import { getOriginalRow } from './index/search-index';
import { Tier, type Match, type SearchContext } from './ranking';

export const MAX_RESULT_COUNT = 200;

/** One song more than is shown, which tells a truncated list from a full one. */
const MAX_MATCH_COUNT = MAX_RESULT_COUNT + 1;

export interface SearchResponse {
  /** The songs of `artistCard` and the versions of an earlier result are left out. */
  results: Match[];
  artistCard: ArtistCard | undefined;
  /** The count of matched songs, up to `MAX_RESULT_COUNT`, before any is left out. */
  songCount: number;
  /** More than `MAX_RESULT_COUNT` songs matched. */
  isTruncated: boolean;
  /** The best match is a correction or a guess, and not what the query spells. */
  isApproximate: boolean;
}

/** A brand's index, prepared for one user. `getRowSong` returns the song of a result's `row`. */
export interface BrandSearch extends BrandIndex, SearchContext {}

/** `ownSongIds` are the songs that the user has saved or sung, which rank before their equals. */
export function createBrandSearch(
  brandIndex: BrandIndex,
  ownSongIds: Iterable<string> = [],
): BrandSearch {
  const ownRows = new Set(
    Array.from(ownSongIds, parseSongId)
      .filter(({ brand }) => brand === brandIndex.brand)
      .flatMap(({ number }) => findNumberRow(brandIndex, number) ?? []),
  );
  const limit = { maxRowCount: MAX_MATCH_COUNT, exemptRows: groupRowsByBlock(ownRows) };
  return { ...brandIndex, ownRows, limit };
}

/** Returns the songs of one brand that match `query`, best first. See docs/search.md. */
export function searchSongs(search: BrandSearch, query: string): SearchResponse {
  const allMatches = findMatches(search, query);
  const matches = allMatches.slice(0, MAX_RESULT_COUNT);
  const artistCard =
    matches[0]?.tier === Tier.number ? undefined : findArtistCard(search, allMatches);

  // A version that the query names matches better than its original, so it is not folded.
  const listedRows = new Set(artistCard?.songs.map(({ row }) => row));
  const results = matches.filter(({ row }) => {
    const isListed = listedRows.has(row) || listedRows.has(getOriginalRow(search.index, row));
    if (!isListed) {
      listedRows.add(row);
    }
    return !isListed;
  });
  return {
    results,
    artistCard,
    songCount: matches.length,
    isTruncated: allMatches.length > MAX_RESULT_COUNT,
    isApproximate: matches[0]?.isApproximate ?? false,
  };
}
