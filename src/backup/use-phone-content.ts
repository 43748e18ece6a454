import { useMemo } from 'react';

import { useFavorites } from '../favorites/FavoritesProvider';
import { useHistory } from '../history/HistoryProvider';
import { useSettings } from '../settings/SettingsProvider';
import { useSongMatches } from '../songs/SongMatchesProvider';
import type { BackupContent } from './backup-content';

/** Returns a new object after each edit, and undefined until the favorites and history are read. */
export function usePhoneContent(): BackupContent | undefined {
  const collection = useFavorites(state => state.loadStatus === 'loaded' && state.collection);
  const history = useHistory(state => state.loadStatus === 'loaded' && state.collection);
  const matches = useSongMatches();
  const highestNote = useSettings(settings => settings.highestNote);
  return useMemo(
    () => (collection && history ? { collection, history, matches, highestNote } : undefined),
    [collection, history, matches, highestNote],
  );
}
