import { useMemo } from 'react';

import { isCatalogComplete } from './catalog';
import { useCatalog } from './catalog-context';
import type { Song } from './song';
import { findSong, locateSong } from './song-shards';

type SongLookup = (songId: string) => Song | undefined;

/**
 * Returns `null` until a complete catalog is in memory, so `undefined` from the lookup means that
 * the song does not exist. The lookup's identity changes only when songs change.
 */
export function useSongLookup(): SongLookup | null {
  const shardsByBrand = useCatalog(({ catalog, isLoading }) =>
    !isLoading && isCatalogComplete(catalog) ? catalog?.shardsByBrand : undefined,
  );

  return useMemo(() => {
    if (shardsByBrand === undefined) {
      return null;
    }
    return songId => {
      const shards = shardsByBrand.get(locateSong(songId).brand);
      return shards && findSong(shards, songId);
    };
  }, [shardsByBrand]);
}
