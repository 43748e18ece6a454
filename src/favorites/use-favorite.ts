import type { Favorite, VideoRef } from '../api/generated/types.gen';
import type { SongSummary } from '../catalog/song';
import { findFavorite } from './favorite-lookup';
import { useFavorites } from './favorites-context';
import type { FavoritesState } from './favorites-store';

const NO_VIDEOS: VideoRef[] = [];

function selectFavorite(state: FavoritesState, song: SongSummary): Favorite | undefined {
  const candidates = state.favoritesBySongId.get(song.id);
  return candidates && findFavorite(candidates, song);
}

/** Returns the favorite of `song`, which may have been starred on another brand. */
export function useFavorite(song: SongSummary | undefined): Favorite | undefined {
  return useFavorites(state => song && selectFavorite(state, song));
}

/** Re-renders the caller only when the result changes. */
export function useIsFavorite(song: SongSummary): boolean {
  return useFavorites(state => selectFavorite(state, song) !== undefined);
}

export function useSavedVideos(song: SongSummary | undefined): VideoRef[] {
  return useFavorites(state => (song && selectFavorite(state, song))?.savedVideos ?? NO_VIDEOS);
}
