import { useEffect, useState, type ReactNode } from 'react';

import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import { createSongMatchesStore, type SongMatch, type SongMatchesState } from './song-matches';

const matchesContext = createStoreContext<SongMatchesState>('song matches');
export const useSongMatchesStore = matchesContext.useStore;

export function SongMatchesProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const [store] = useState(() => createSongMatchesStore(keyValueStorage));

  useEffect(() => {
    store.getState().loadCollection();
  }, [store]);

  return <matchesContext.Context value={store}>{children}</matchesContext.Context>;
}

export function useSongMatches(): SongMatch[] {
  return matchesContext.useSelector(state => state.collection.matches);
}
