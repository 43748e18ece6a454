import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSongLookup } from '../catalog/use-song-lookup';
import { usePinnedLyrics } from '../lyrics/use-pinned-lyrics';
import { useServices } from '../services/ServicesContext';
import { FavoritesContext } from './favorites-context';
import { createFavoritesStore } from './favorites-store';
import { indexSnapshotsBySongId, refreshSnapshots } from './song-snapshot';

/** Renders `children` once the first read has settled, so no screen shows a false empty state. */
export function FavoritesProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const [store] = useState(() => createFavoritesStore(keyValueStorage));
  const loadStatus = useStore(store, state => state.loadStatus);
  const snapshots = useStore(
    store,
    useShallow(state => indexSnapshotsBySongId(state.favoritesBySongId)),
  );
  const folders = useStore(store, state => state.collection.folders);
  const findSong = useSongLookup();

  useEffect(() => {
    store.getState().loadFavorites();
  }, [store]);

  // A load, a restore and an undo can bring in outdated snapshots, and each replaces `folders`.
  // Depending on `favorites` would repeat a failed write after every rollback.
  useEffect(() => {
    if (findSong) {
      store.getState().applyEdit(collection => refreshSnapshots(collection, findSong));
    }
  }, [store, findSong, loadStatus, folders]);

  usePinnedLyrics(loadStatus === 'loaded' ? snapshots : null);

  return loadStatus !== 'loading' && <FavoritesContext value={store}>{children}</FavoritesContext>;
}
