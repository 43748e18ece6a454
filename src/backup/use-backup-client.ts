import { useMemo } from 'react';

import { useAccountClient } from '../account/use-account-client';
import { useFavoritesStore } from '../favorites/favorites-context';
import { useSettingsStore } from '../settings/settings-context';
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
