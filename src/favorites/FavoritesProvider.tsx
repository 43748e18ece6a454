import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSongLookup } from '../catalog/use-songs';
import { logError } from '../logging/logger';
import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import type { VideoRef } from '../services/video-search';
import type { SongSummary } from '../songs/song';
import { type Favorite, type Folder, groupFavorites, sortFolders } from './collection';
import { findFavorite, indexFavoritesBySongId } from './favorite-lookup';
import { type FavoritesState, createFavoritesStore } from './favorites-store';
import { restoreRecoveryCopies } from './restore-recovery-copies';
import { refreshSnapshots } from './song-snapshot';

const NO_VIDEOS: VideoRef[] = [];

const favoritesContext = createStoreContext<FavoritesState>('favorites');
export const useFavoritesStore = favoritesContext.useStore;
export const useFavorites = favoritesContext.useSelector;

/** Renders `children` once the first read has settled, so no screen shows a false empty state. */
export function FavoritesProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const [store] = useState(() => createFavoritesStore(keyValueStorage));
  const loadStatus = useStore(store, state => state.loadStatus);
  const folders = useStore(store, state => state.collection.folders);
  const findSong = useSongLookup()?.findSong ?? null;

  useEffect(() => {
    store.getState().loadCollection();
  }, [store]);

  useEffect(() => {
    if (loadStatus === 'loaded') {
      restoreRecoveryCopies(keyValueStorage, store.getState().applyEdit).catch(logError);
    }
  }, [store, keyValueStorage, loadStatus]);

  // A load, a restore and an undo can add outdated snapshots. Each also replaces `folders`, so
  // that dependency runs the refresh. `favorites` cannot be the dependency: a failed write rolls
  // it back, which would run the refresh and fail again without end.
  useEffect(() => {
    if (findSong) {
      store.getState().applyEdit(collection => refreshSnapshots(collection, findSong));
    }
  }, [store, findSong, loadStatus, folders]);

  return (
    loadStatus !== 'loading' && (
      <favoritesContext.Context value={store}>{children}</favoritesContext.Context>
    )
  );
}

function selectFavorite(state: FavoritesState, song: SongSummary): Favorite | undefined {
  const candidates = indexFavoritesBySongId(state.collection.favorites).get(song.id);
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

export interface FolderSummary extends Folder {
  /** In collection order, not in the folder's own order. */
  favorites: Favorite[];
}

/** Returns every folder, in the user's order. */
export function useFolderSummaries(): FolderSummary[] {
  const { folders, favorites } = useFavorites(state => state.collection);
  return useMemo(() => {
    const favoritesByFolderId = groupFavorites(favorites, favorite => favorite.folderIds);
    return sortFolders(folders).map(folder => ({
      ...folder,
      favorites: favoritesByFolderId.get(folder.id) ?? [],
    }));
  }, [folders, favorites]);
}
