import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSongLookup } from '../catalog/use-songs';
import { logError } from '../logging/logger';
import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import { startInTimeSlices } from '../services/time-slice';
import type { VideoRef } from '../services/video-search';
import type { SongIdentity } from '../songs/song-identity';
import { useSongMatches } from '../songs/SongMatchesProvider';
import { type Favorite, type Folder, groupFavorites, sortFolders } from './collection';
import { findFavorite } from './favorite-lookup';
import { type FavoritesState, createFavoritesStore } from './favorites-store';
import { findSnapshotUpdates, refreshFavorites } from './refresh-favorites';
import { restoreRecoveryCopies } from './restore-recovery-copies';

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
  const catalog = useSongLookup();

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
    if (!catalog) {
      return undefined;
    }
    const { collection, applyEdit } = store.getState();
    return startInTimeSlices(findSnapshotUpdates(collection.favorites, catalog), updates =>
      applyEdit(current => refreshFavorites(current, updates)),
    );
  }, [store, catalog, loadStatus, folders]);

  return (
    loadStatus !== 'loading' && (
      <favoritesContext.Context value={store}>{children}</favoritesContext.Context>
    )
  );
}

/** Subscribes to `selectValue` of the favorite of `song`, which may be starred on another brand. */
function useFavoriteValue<Value>(
  song: SongIdentity | undefined,
  selectValue: (favorite: Favorite | undefined) => Value,
): Value {
  const matches = useSongMatches();
  return useFavorites(({ collection }) =>
    selectValue(song && findFavorite(collection.favorites, song, matches)),
  );
}

export function useFavorite(song: SongIdentity | undefined): Favorite | undefined {
  return useFavoriteValue(song, favorite => favorite);
}

export function useIsFavorite(song: SongIdentity): boolean {
  return useFavoriteValue(song, favorite => favorite !== undefined);
}

export function useSavedVideos(song: SongIdentity | undefined): VideoRef[] {
  return useFavoriteValue(song, favorite => favorite?.savedVideos ?? NO_VIDEOS);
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
