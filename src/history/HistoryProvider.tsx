import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { useCatalog } from '../catalog/CatalogProvider';
import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import { getSourceSong } from '../songs/saved-song';
import type { SongIdentity } from '../songs/song-identity';
import { listMatchedSongs } from '../songs/song-matches';
import { useSongMatches } from '../songs/SongMatchesProvider';
import { findSungSongs, mergePerformances, type Performance } from './history';
import { createHistoryStore, type HistoryState } from './history-store';
import { createRecentSongsStore, type RecentSongsState } from './recent-songs';

const historyContext = createStoreContext<HistoryState>('history');
export const useHistoryStore = historyContext.useStore;
export const useHistory = historyContext.useSelector;

const recentSongsContext = createStoreContext<RecentSongsState>('recent songs');
export const useRecentSongs = recentSongsContext.useSelector;

/** Reads the history after the catalog, so that its size cannot delay the first rows. */
export function HistoryProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const [store] = useState(() => createHistoryStore(keyValueStorage));
  const [recentSongsStore] = useState(() => createRecentSongsStore(keyValueStorage));
  const isCatalogLoading = useCatalog(state => state.isLoading);

  useEffect(() => {
    recentSongsStore.getState().loadCollection();
  }, [recentSongsStore]);

  useEffect(() => {
    if (!isCatalogLoading) {
      store.getState().loadCollection();
    }
  }, [store, isCatalogLoading]);

  return (
    <historyContext.Context value={store}>
      <recentSongsContext.Context value={recentSongsStore}>{children}</recentSongsContext.Context>
    </historyContext.Context>
  );
}

/**
 * Returns a function that lists the performances of a song on any brand, oldest first. Its identity
 * changes with the history, which is empty until it is read.
 */
export function usePerformanceLookup(): (song: SongIdentity) => Performance[] {
  const history = useHistory(state => state.collection);
  const matches = useSongMatches();
  return useCallback(
    song => {
      const listings = new Set([song, getSourceSong(song), ...listMatchedSongs(matches, song)]);
      return mergePerformances([...listings].flatMap(listing => findSungSongs(history, listing)));
    },
    [history, matches],
  );
}
