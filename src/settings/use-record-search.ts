import { useCallback } from 'react';

import { addRecentSearch } from './recent-searches';
import { useSettingsStore } from './settings-context';

export function useRecordSearch(): (query: string) => void {
  const store = useSettingsStore();
  return useCallback(
    query => {
      const { recentSearches, updateSettings } = store.getState();
      updateSettings({ recentSearches: addRecentSearch(recentSearches, query) });
    },
    [store],
  );
}
