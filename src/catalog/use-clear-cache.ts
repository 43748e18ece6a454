import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../services/ServicesContext';
import { useCatalogStore } from './catalog-context';

/** The returned function resolves once the cache is removed, without waiting for the new download. */
export function useClearCache(): () => Promise<void> {
  const store = useCatalogStore();
  const queryClient = useQueryClient();
  const { networkMonitor } = useServices();

  return useCallback(async () => {
    const { clearCache, refreshCatalog } = store.getState();
    try {
      await clearCache();
    } finally {
      // A failed removal can already have removed the catalog.
      queryClient.resetQueries();
      if (networkMonitor.isOnline()) {
        refreshCatalog();
      }
    }
  }, [store, queryClient, networkMonitor]);
}
