import { useMemo } from 'react';

import type { SongSummary } from '../songs/song';
import { useSong, useSongLookup } from '../catalog/use-songs';
import { isFavoriteOfSong } from './favorite-lookup';
import { useFavoritesStore } from './FavoritesProvider';
import { getSongForBrand, isRemovedFromCatalog } from './song-snapshot';

interface FavoriteSnapshot {
  song: SongSummary;
  /** `snapshot`: the catalog is incomplete. `reassigned`: another song has the number. */
  source: 'snapshot' | 'removed' | 'reassigned';
}

/**
 * Returns the snapshot of `favoriteId` while the catalog lacks `songId` or lists another song under
 * it, and null otherwise.
 */
export function useFavoriteSnapshot(
  songId: string,
  favoriteId: string | undefined,
): FavoriteSnapshot | null {
  const store = useFavoritesStore();
  // Read without subscribing, so that the screen keeps its song after the user unstars it.
  const favorite = useMemo(
    () => store.getState().collection.favorites.find(({ id }) => id === favoriteId),
    [store, favoriteId],
  );
  const songResult = useSong(songId);
  const catalogSong = songResult.status === 'available' ? songResult.song : undefined;
  const findSong = useSongLookup()?.findSong ?? null;

  return useMemo(() => {
    if (!favorite || (catalogSong && isFavoriteOfSong(favorite, catalogSong))) {
      return null;
    }
    const linkedSong = favorite.songSnapshot.equivalentSongs.find(song => song.songId === songId);
    const song = getSongForBrand(favorite, linkedSong?.brand ?? null);
    if (catalogSong) {
      return { song, source: 'reassigned' };
    }
    return {
      song,
      source: isRemovedFromCatalog(favorite, songId, findSong) ? 'removed' : 'snapshot',
    };
  }, [favorite, catalogSong, songId, findSong]);
}
