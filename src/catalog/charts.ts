import type { ChartTag, Song } from '../songs/song';
import { decodeShard, listShardNumbers, updateShard, type Shard, type ShardChanges } from './shard';

export type Charts = Record<ChartTag, Song[]>;

function getChart(songs: readonly Song[], tag: ChartTag): Song[] {
  const getRank = (song: Song): number => song[`${tag}Rank`] ?? Number.MAX_SAFE_INTEGER;
  return songs
    .filter(song => song.chartTags.includes(tag))
    .sort((left, right) => getRank(left) - getRank(right));
}

export function getCharts(chartShard: Shard | undefined): Charts {
  const songs = chartShard ? decodeShard(chartShard) : [];
  return {
    new: getChart(songs, 'new'),
    popular: getChart(songs, 'popular'),
    classic: getChart(songs, 'classic'),
  };
}

/** Applies the `changes` of all songs of `brand`. Returns `chartShard` itself if no chart is affected. */
export function updateChartShard(
  chartShard: Shard | undefined,
  brand: string,
  { upsertedSongs, removedNumbers }: ShardChanges,
): Shard | undefined {
  const changedNumbers = new Set(upsertedSongs.map(song => song.number).concat(removedNumbers));
  const changes = {
    upsertedSongs: upsertedSongs.filter(song => song.chartTags.length > 0),
    removedNumbers: listShardNumbers(chartShard).filter(number => changedNumbers.has(number)),
  };
  return changes.upsertedSongs.length + changes.removedNumbers.length === 0
    ? chartShard
    : updateShard(chartShard, brand, changes);
}
