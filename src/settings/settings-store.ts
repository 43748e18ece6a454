import { createStore, type StoreApi } from 'zustand';

import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { readDocument, writeDocument } from '../storage/stored-document';
import { createTaskQueue } from '../storage/task-queue';
import { DEFAULT_SETTINGS, SETTINGS_FORMAT, SETTINGS_KEY, type Settings } from './settings';

export interface SettingsState extends Settings {
  /** Applies `changes` at once, then stores them. A failed write goes to `onSaveError`. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    const stored = await readDocument(storage, SETTINGS_KEY, SETTINGS_FORMAT);
    return stored.status === 'valid' ? stored.value : DEFAULT_SETTINGS;
  } catch (error) {
    logError(error);
    return DEFAULT_SETTINGS;
  }
}

export async function loadSettingsStore(
  storage: KeyValueStorage,
  onSaveError: () => void,
): Promise<StoreApi<SettingsState>> {
  const enqueueWrite = createTaskQueue();
  let settings = await readSettings(storage);

  return createStore<SettingsState>(set => ({
    ...settings,
    updateSettings: async changes => {
      settings = { ...settings, ...changes };
      set(changes);
      try {
        await enqueueWrite(() => writeDocument(storage, SETTINGS_KEY, SETTINGS_FORMAT, settings));
      } catch (error) {
        logError(error);
        onSaveError();
      }
    },
  }));
}
