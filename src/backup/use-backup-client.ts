import { useMemo } from 'react';

import { useAccountClient } from '../account/AccountProvider';
import { useFavoritesStore } from '../favorites/FavoritesProvider';
import { useSettingsStore } from '../settings/SettingsProvider';
import { createBackupClient, type BackupClient } from './backup-client';

export function useBackupClient(): BackupClient {
  const accountClient = useAccountClient();
  const favoritesStore = useFavoritesStore();
  const settingsStore = useSettingsStore();
  return useMemo(
    () => createBackupClient({ accountClient, favoritesStore, settingsStore }),
    [accountClient, favoritesStore, settingsStore],
  );
}
