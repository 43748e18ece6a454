import { createContext, useContext } from 'react';

import type { SongSummary } from '../../songs/song';
import type { MenuItem } from './MenuSheet';

export interface SongActionsTarget {
  song: SongSummary;
  /** The actions of the list that shows the song, such as removing it from that list. */
  listItems?: MenuItem[];
}

type OpenSongActions = (target: SongActionsTarget) => void;

// It is apart from `SongActionsProvider`, whose sheets import the components that use it.
export const SongActionsContext = createContext<OpenSongActions | null>(null);

export function useOpenSongActions(): OpenSongActions {
  const openSongActions = useContext(SongActionsContext);
  if (openSongActions === null) {
    throw new Error('No SongActionsProvider is mounted');
  }
  return openSongActions;
}
