import { findSong } from '../catalog/catalog';
import type { Song } from '../songs/song';
import { findNumberRow, getRowSong, type BrandIndex } from './brand-index';
import { MAX_QUERY_LENGTH } from './find-matches';
import { parseBrandNumber } from './query/brand-number';
import { Tier, type Match } from './ranking';
import {
  createBrandSearch,
  searchSongs,
  type BrandSearch,
  type SearchResponse,
} from './search-songs';

export interface CatalogSearchResponse extends SearchResponse {
  /** A song that the query names on another brand, and that the searched brand is not known to have. */
  otherBrandSong: Song | undefined;
}

/** A number means a different song on each brand, so the searched brand shows the linked song. */
function searchBrandNumber(search: BrandSearch, song: Song | undefined): CatalogSearchResponse {
  const listing =
    song && [song, ...song.equivalentSongs].find(({ brand }) => brand === search.brand);
  const row = listing && findNumberRow(search, listing.number);
  const results: Match[] =
    row === undefined
      ? []
      : [{ row, tier: Tier.number, isWhole: true, cost: 0, isApproximate: false, terms: [] }];
  return {
    results,
    artistCard: undefined,
    songCount: results.length,
    isTruncated: false,
    isApproximate: false,
    otherBrandSong: row === undefined && song?.brand !== search.brand ? song : undefined,
  };
}

function isNamedByQuery(match: Match): boolean {
  return match.isWhole && !match.isApproximate;
}

function findOtherBrandSong(
  search: BrandSearch,
  response: SearchResponse,
  otherIndex: BrandIndex,
  query: string,
): Song | undefined {
  const hasExactResult = response.results.some(match => !match.isApproximate);
  const { results, artistCard } = searchSongs(createBrandSearch(otherIndex), query);
  const row =
    artistCard?.songs[0]?.row ??
    results.find(
      match =>
        match.tier !== Tier.number &&
        (hasExactResult ? isNamedByQuery(match) : !match.isApproximate),
    )?.row;
  const song = row === undefined ? undefined : getRowSong(otherIndex, row);
  return song?.equivalentSongs.some(({ brand }) => brand === search.brand) ? undefined : song;
}

/** Searches one brand, and looks among `allIndexes` for what the query names and that brand lacks. */
export function searchCatalog(
  search: BrandSearch,
  allIndexes: readonly BrandIndex[],
  query: string,
): CatalogSearchResponse {
  const brands = allIndexes.map(({ brand }) => brand);
  const brandNumber =
    query.length <= MAX_QUERY_LENGTH ? parseBrandNumber(query, brands) : undefined;
  if (brandNumber) {
    const shards = allIndexes.find(({ brand }) => brand === brandNumber.brand)?.shards;
    return searchBrandNumber(search, shards && findSong(shards, brandNumber.number));
  }
  const response = searchSongs(search, query);
  const isFound =
    response.artistCard || response.isTruncated || response.results.some(isNamedByQuery);
  const otherBrandSong = isFound
    ? undefined
    : allIndexes
        .filter(({ brand }) => brand !== search.brand)
        .map(otherIndex => findOtherBrandSong(search, response, otherIndex, query))
        .find(Boolean);
  return { ...response, otherBrandSong };
}
