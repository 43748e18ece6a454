import { z } from 'zod';

import { memoizeByIdentity } from '../services/memoize-by-identity';
import { parseSongId, type Song, type SongLookup } from '../songs/song';
import type { BrandLists } from './browse-lists';
import { findShardSong, listShardWorkSongs, type Shard } from './shard';
import { SONG_FIELDS_VERSION } from './song-record';

// A shard is one storage value. Real ones stay near 100 kB, and Android reads up to 2 MB.
const NUMBERS_PER_SHARD = 500;

export const catalogSummarySchema = z.object({
  catalogId: z.string(),
  version: z.int(),
  songCount: z.int(),
  brands: z.array(z.string()),
  /** The server has lyrics to search. This can change within one `version`. */
  hasLyrics: z.boolean(),
  songFieldsVersion: z.int(),
  downloadedAt: z.iso.datetime(),
  /** When the server last confirmed that `version` is current. */
  checkedAt: z.iso.datetime(),
  /** The page at which an interrupted first download resumes, or `null` after the last page. */
  nextCursor: z.string().nullable(),
});

export type CatalogSummary = z.infer<typeof catalogSummarySchema>;

/** One brand's shards by shard index. */
export type BrandShards = ReadonlyMap<number, Shard>;
export type ShardsByBrand = ReadonlyMap<string, BrandShards>;

/** Immutable. An update keeps the identity of every part that it does not change. */
export interface CatalogSongs {
  /** A second copy of each brand's chart songs, which launch reads first. */
  chartsByBrand: ReadonlyMap<string, Shard>;
  shardsByBrand: ShardsByBrand;
}

export interface Catalog extends CatalogSongs {
  summary: CatalogSummary;
  /** Empty until the last page is downloaded, and in a catalog that release 1.0.0 stored. */
  listsByBrand: ReadonlyMap<string, BrandLists>;
  /** A stored value was missing or invalid, so its songs or lists are absent. */
  isDamaged: boolean;
}

export const NO_SONGS: CatalogSongs = { chartsByBrand: new Map(), shardsByBrand: new Map() };

export function isCatalogComplete(catalog: Catalog | null): boolean {
  return catalog?.summary.nextCursor === null && !catalog.isDamaged;
}

/** Returns whether `catalog` lacks songs or fields that no delta would supply. */
export function needsReplacement(catalog: Catalog): boolean {
  return catalog.isDamaged || catalog.summary.songFieldsVersion < SONG_FIELDS_VERSION;
}

export function getShardIndex(number: string): number {
  return Math.floor(Number(number) / NUMBERS_PER_SHARD);
}

export function findSong(shards: BrandShards, number: string): Song | undefined {
  const shard = shards.get(getShardIndex(number));
  return shard && findShardSong(shard, number);
}

export function countSongs(shardsByBrand: ShardsByBrand): number {
  return [...shardsByBrand.values()]
    .flatMap(shards => [...shards.values()])
    .reduce((songCount, shard) => songCount + shard.songCount, 0);
}

function createSongLookup(shardsByBrand: ShardsByBrand): SongLookup {
  // Results are cached, because finding a work scans every shard of the brand.
  const songsByWork = new Map<string, Song[]>();
  return {
    findSong(songId) {
      const { brand, number } = parseSongId(songId);
      const shards = shardsByBrand.get(brand);
      return shards && findSong(shards, number);
    },
    listWorkSongs(workId, brand) {
      const key = `${brand}/${workId}`;
      const songs =
        songsByWork.get(key) ??
        [...(shardsByBrand.get(brand)?.values() ?? [])]
          .flatMap(shard => listShardWorkSongs(shard, workId))
          .sort(
            (left, right) =>
              right.popularity - left.popularity || Number(left.number) - Number(right.number),
          );
      songsByWork.set(key, songs);
      return songs;
    },
  };
}

/** Returns the same lookup for as long as the songs are unchanged. */
export const getSongLookup = memoizeByIdentity(createSongLookup);

export function putBrandFirst(brands: readonly string[], firstBrand: string | null): string[] {
  return [
    ...brands.filter(brand => brand === firstBrand),
    ...brands.filter(brand => brand !== firstBrand),
  ];
}
