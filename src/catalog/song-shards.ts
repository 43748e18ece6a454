import { createSearchIndex, type SearchIndex } from '../search/search-index';
import { findSongByNumber, type Shard } from '../search/shard';
import type { Song } from './song';

// Encoding one shard is the longest block of the JavaScript thread in a download.
const NUMBERS_PER_SHARD = 500;

/** One brand's shards by shard index. */
export type BrandShards = ReadonlyMap<number, Shard>;
export type ShardsByBrand = ReadonlyMap<string, BrandShards>;

interface SongLocation {
  brand: string;
  shardIndex: number;
  number: string;
}

/** Returns, for example, brand `TJ`, shardIndex 97 and number `48879` for `tj-48879`. */
export function locateSong(songId: string): SongLocation {
  const [prefix = '', number = ''] = songId.split('-');
  return {
    brand: prefix.toUpperCase(),
    shardIndex: Math.floor(Number(number) / NUMBERS_PER_SHARD),
    number,
  };
}

export function findSong(shards: BrandShards, songId: string): Song | undefined {
  const { shardIndex, number } = locateSong(songId);
  const shard = shards.get(shardIndex);
  return shard && findSongByNumber(shard, number);
}

export function countSongs(shardsByBrand: ShardsByBrand): number {
  return [...shardsByBrand.values()]
    .flatMap(shards => [...shards.values()])
    .reduce((songCount, shard) => songCount + shard.songCount, 0);
}

const searchIndexes = new WeakMap<BrandShards, SearchIndex>();

/** Returns the index of `shards`, which is built on first use and shared by all screens. */
export function getSearchIndex(shards: BrandShards): SearchIndex {
  let index = searchIndexes.get(shards);
  if (index === undefined) {
    const sortedEntries = [...shards].sort(([leftIndex], [rightIndex]) => leftIndex - rightIndex);
    index = createSearchIndex(sortedEntries.map(([, shard]) => shard));
    searchIndexes.set(shards, index);
  }
  return index;
}
