import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useCatalogStore } from '../../catalog/CatalogProvider';
import { useServices } from '../../services/ServicesContext';
import { removeCacheKeys } from '../../storage/cache-keys';
import { useVideos } from '../../videos/VideosProvider';

/** The returned function resolves once the cache is removed, without waiting for the new download. */
export function useClearCache(): () => Promise<void> {
  const store = useCatalogStore();
  const queryClient = useQueryClient();
  const { keyValueStorage, networkMonitor } = useServices();
  const loadBlockedVideos = useVideos(state => state.loadBlockedVideos);

  return useCallback(async () => {
    const { discardCatalog, refreshCatalog } = store.getState();
    try {
      // The catalog goes first, so an interrupted removal never leaves part of it in use.
      await discardCatalog();
      await removeCacheKeys(keyValueStorage);
    } finally {
      // A failed removal can already have removed the catalog.
      queryClient.resetQueries();
      loadBlockedVideos();
      if (networkMonitor.isOnline()) {
        refreshCatalog();
      }
    }
  }, [store, queryClient, keyValueStorage, networkMonitor, loadBlockedVideos]);
}
