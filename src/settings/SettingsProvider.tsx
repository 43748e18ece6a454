import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import type { StorageErrorCode } from '../storage/edit-error';
import { addRecentSearch } from './recent-searches';
import { type SettingsState, loadSettingsStore } from './settings-store';

const settingsContext = createStoreContext<SettingsState>('settings');
export const useSettingsStore = settingsContext.useStore;
export const useSettings = settingsContext.useSelector;

interface SettingsProviderProps {
  onSaveError: (errorCode: StorageErrorCode) => void;
  children: ReactNode;
}

/** Renders `children` once the settings are read, so the first frame has the stored text size. */
export function SettingsProvider({ onSaveError, children }: SettingsProviderProps): ReactNode {
  const { keyValueStorage } = useServices();
  const [store, setStore] = useState<StoreApi<SettingsState>>();
  const reportSaveError = useEffectEvent(onSaveError);

  useEffect(() => {
    loadSettingsStore(keyValueStorage, errorCode => reportSaveError(errorCode)).then(setStore);
  }, [keyValueStorage]);

  return store && <settingsContext.Context value={store}>{children}</settingsContext.Context>;
}

/** `replacedQuery` is an unfinished form of `query` that was recorded earlier. */
export function useRecordSearch(): (query: string, replacedQuery?: string) => void {
  const store = useSettingsStore();
  return useCallback(
    (query, replacedQuery) => {
      const { recentSearches, updateSettings } = store.getState();
      const keptSearches = recentSearches.filter(other => other !== replacedQuery);
      updateSettings({ recentSearches: addRecentSearch(keptSearches, query) });
    },
    [store],
  );
}
