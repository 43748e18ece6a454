import { useMemo } from 'react';

import { parseSongId, type Song, type SongLookup } from '../songs/song';
import { findSong, getSongLookup, isCatalogComplete } from './catalog';
import { useCatalog } from './CatalogProvider';
import { getCharts, type Charts } from './charts';
import { findShardSong } from './shard';
import { useBrands } from './use-brands';

type SongState =
  { status: 'loading' } | { status: 'available'; song: Song } | { status: 'missing' };

/** Returns the selected brand's charts, each ordered by rank. */
export function useCharts(): Charts {
  const { selectedBrand } = useBrands();
  const chartShard = useCatalog(state => state.catalog?.chartsByBrand.get(selectedBrand ?? ''));
  return useMemo(() => getCharts(chartShard), [chartShard]);
}

export function useSong(songId: string): SongState {
  const { brand, number } = parseSongId(songId);
  // The charts are read before the other shards, so a chart song is available from the first row on.
  const song = useCatalog(({ catalog }) => {
    const chartShard = catalog?.chartsByBrand.get(brand);
    const shards = catalog?.shardsByBrand.get(brand);
    return (
      (chartShard && findShardSong(chartShard, number)) ?? (shards && findSong(shards, number))
    );
  });
  const isLoading = useCatalog(
    state => state.isLoading && !state.catalog?.shardsByBrand.has(brand),
  );

  return useMemo(
    () => (song ? { status: 'available', song } : { status: isLoading ? 'loading' : 'missing' }),
    [song, isLoading],
  );
}

/** Returns `null` until a complete catalog is in memory. The identity changes only with the songs. */
export function useSongLookup(): SongLookup | null {
  return useCatalog(({ catalog, isLoading }) =>
    catalog && !isLoading && isCatalogComplete(catalog)
      ? getSongLookup(catalog.shardsByBrand)
      : null,
  );
}
