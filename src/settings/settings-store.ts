import { createStore, type StoreApi } from 'zustand';

import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { getErrorCode, type StorageErrorCode } from '../storage/edit-error';
import { readDocument } from '../storage/stored-document';
import { updateUserDocument } from '../storage/user-document';
import { createTaskQueue } from '../storage/task-queue';
import { DEFAULT_SETTINGS, SETTINGS_FORMAT, SETTINGS_KEY, type Settings } from './settings';

export interface SettingsState extends Settings {
  /** Applies `changes` at once, then stores them. A failed write goes to `onSaveError`. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const document = await readDocument(storage, SETTINGS_KEY, SETTINGS_FORMAT);
  return document.status === 'valid' ? document.value : DEFAULT_SETTINGS;
}

/** Merges into the stored settings, so that defaults used after a failed read never replace them. */
function writeChanges(storage: KeyValueStorage, changes: Partial<Settings>): Promise<void> {
  return updateUserDocument(
    storage,
    SETTINGS_KEY,
    SETTINGS_FORMAT,
    (settings = DEFAULT_SETTINGS) => ({ ...settings, ...changes }),
  );
}

export async function loadSettingsStore(
  storage: KeyValueStorage,
  onSaveError: (errorCode: StorageErrorCode) => void,
): Promise<StoreApi<SettingsState>> {
  const enqueueWrite = createTaskQueue();
  const initialSettings = await readSettings(storage).catch((error: unknown) => {
    logError(error);
    return DEFAULT_SETTINGS;
  });
  let changesSinceLaunch: Partial<Settings> = {};

  return createStore<SettingsState>(set => ({
    ...initialSettings,
    updateSettings: async changes => {
      changesSinceLaunch = { ...changesSinceLaunch, ...changes };
      set(changes);
      try {
        await enqueueWrite(() => writeChanges(storage, changesSinceLaunch));
      } catch (error) {
        logError(error);
        onSaveError(getErrorCode(error));
      }
    },
  }));
}
