import type { Steps } from '../services/time-slice';
import { parseSongId, type Song } from '../songs/song';
import { getShardIndex, type CatalogSongs } from './catalog';
import { updateChartShard } from './charts';
import { updateShard, type ShardChanges } from './shard';

interface CatalogChanges {
  songs: readonly Song[];
  removedSongIds: readonly string[];
}

interface ChangeLists {
  upsertedSongs: Song[];
  removedNumbers: string[];
}

function groupByShardIndex({
  upsertedSongs,
  removedNumbers,
}: ShardChanges): Map<number, ShardChanges> {
  const changesByIndex = new Map<number, ChangeLists>();

  function getChanges(number: string): ChangeLists {
    const shardIndex = getShardIndex(number);
    const changes = changesByIndex.get(shardIndex) ?? { upsertedSongs: [], removedNumbers: [] };
    changesByIndex.set(shardIndex, changes);
    return changes;
  }

  upsertedSongs.forEach(song => getChanges(song.number).upsertedSongs.push(song));
  removedNumbers.forEach(number => getChanges(number).removedNumbers.push(number));
  return changesByIndex;
}

export function* applyChanges(
  catalog: CatalogSongs,
  { songs, removedSongIds }: CatalogChanges,
): Steps<CatalogSongs> {
  const chartsByBrand = new Map(catalog.chartsByBrand);
  const shardsByBrand = new Map(catalog.shardsByBrand);
  const removedSongs = removedSongIds.map(parseSongId);

  for (const brand of new Set([...songs, ...removedSongs].map(song => song.brand))) {
    const brandChanges = {
      upsertedSongs: songs.filter(song => song.brand === brand),
      removedNumbers: removedSongs.filter(song => song.brand === brand).map(song => song.number),
    };
    const chartShard = updateChartShard(chartsByBrand.get(brand), brand, brandChanges);
    if (chartShard) {
      chartsByBrand.set(brand, chartShard);
    }
    const shards = new Map(shardsByBrand.get(brand));
    for (const [shardIndex, changes] of groupByShardIndex(brandChanges)) {
      yield;
      shards.set(shardIndex, updateShard(shards.get(shardIndex), brand, changes));
    }
    shardsByBrand.set(brand, shards);
  }
  return { chartsByBrand, shardsByBrand };
}
