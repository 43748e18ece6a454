import type { CatalogDelta } from '../api/generated/types.gen';
import { updateShard } from '../search/shard';
import type { CatalogSongs } from './catalog';
import { updateChartSongs } from './charts';
import type { Song } from './song';
import { locateSong } from './song-shards';
import { processInTimeSlices } from './time-slice';

interface ShardChanges {
  brand: string;
  shardIndex: number;
  upsertedSongs: Song[];
  removedNumbers: string[];
}

function groupChangesByShard(page: CatalogDelta): Iterable<ShardChanges> {
  const changesByShard = new Map<string, ShardChanges>();

  function getChanges(songId: string): ShardChanges {
    const { brand, shardIndex } = locateSong(songId);
    const key = `${brand}/${shardIndex}`;
    let changes = changesByShard.get(key);
    if (changes === undefined) {
      changes = { brand, shardIndex, upsertedSongs: [], removedNumbers: [] };
      changesByShard.set(key, changes);
    }
    return changes;
  }

  for (const song of page.songs) {
    getChanges(song.id).upsertedSongs.push(song);
  }
  for (const songId of page.removedSongIds) {
    getChanges(songId).removedNumbers.push(locateSong(songId).number);
  }
  return changesByShard.values();
}

export async function applyDeltaPage(
  songs: CatalogSongs,
  page: CatalogDelta,
): Promise<CatalogSongs> {
  const shardsByBrand = new Map(songs.shardsByBrand);
  await processInTimeSlices(groupChangesByShard(page), ({ brand, shardIndex, ...changes }) => {
    const shards = new Map(shardsByBrand.get(brand));
    shards.set(shardIndex, updateShard(shards.get(shardIndex), changes));
    shardsByBrand.set(brand, shards);
  });
  return {
    chartSongs: updateChartSongs(songs.chartSongs, page.songs, page.removedSongIds),
    shardsByBrand,
  };
}
