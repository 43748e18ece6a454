import { useMemo } from 'react';

import { useAccountClient } from '../account/AccountProvider';
import { useFavoritesStore } from '../favorites/FavoritesProvider';
import { useSettingsStore } from '../settings/SettingsProvider';
import { useSongMatchesStore } from '../songs/SongMatchesProvider';
import { createBackupClient, type BackupClient } from './backup-client';

export function useBackupClient(): BackupClient {
  const accountClient = useAccountClient();
  const favoritesStore = useFavoritesStore();
  const matchesStore = useSongMatchesStore();
  const settingsStore = useSettingsStore();
  return useMemo(
    () => createBackupClient({ accountClient, favoritesStore, matchesStore, settingsStore }),
    [accountClient, favoritesStore, matchesStore, settingsStore],
  );
}
