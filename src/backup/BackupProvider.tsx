import { useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { useAccountClient } from '../account/AccountProvider';
import { useFavoritesStore } from '../favorites/FavoritesProvider';
import { useHistoryStore } from '../history/HistoryProvider';
import { createStoreContext } from '../services/create-store-context';
import { useSettingsStore } from '../settings/SettingsProvider';
import { useSongMatchesStore } from '../songs/SongMatchesProvider';
import { createBackupClient, type BackupClient, type BackupQuestion } from './backup-client';

interface BackupState {
  client: BackupClient;
  /** The question whose sheet is open. */
  question: BackupQuestion | null;
  /** Automatic backup cannot continue without the user. */
  isPaused: boolean;
}

const backupContext = createStoreContext<BackupState>('backup');
export const useBackupStore = backupContext.useStore;
export const useBackup = backupContext.useSelector;

export function BackupProvider({ children }: { children: ReactNode }): ReactNode {
  const accountClient = useAccountClient();
  const stores = {
    favoritesStore: useFavoritesStore(),
    historyStore: useHistoryStore(),
    matchesStore: useSongMatchesStore(),
    settingsStore: useSettingsStore(),
  };
  const [store] = useState(() =>
    createStore<BackupState>(() => ({
      client: createBackupClient(accountClient, stores),
      question: null,
      isPaused: false,
    })),
  );
  return <backupContext.Context value={store}>{children}</backupContext.Context>;
}
