import { createShard, decodePopularSongs, type Shard } from './shard';

interface IndexEntry {
  shard: Shard;
  /** The count of rows in all earlier entries. */
  basePosition: number;
  /** The count of leading rows that an earlier entry repeats. */
  skippedRowCount: number;
}

/** Shards in the order of the results within a tier, so that a scan can stop early. */
export type SearchIndex = readonly IndexEntry[];

/** Creates the index of one brand from its `shards`, given in ascending order of numbers. */
export function createSearchIndex(shards: readonly Shard[]): SearchIndex {
  const popularShard = createShard(shards.flatMap(decodePopularSongs));
  const entries = [{ shard: popularShard, basePosition: 0, skippedRowCount: 0 }];
  let basePosition = popularShard.songCount;
  for (const shard of shards) {
    entries.push({ shard, basePosition, skippedRowCount: shard.popularRanks.length });
    basePosition += shard.songCount;
  }
  return entries;
}
