import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createStoreContext } from '../services/create-store-context';
import { useIsForeground, useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../settings/SettingsProvider';
import { createCatalogStore, type CatalogState } from './catalog-store';
import { isCatalogCurrent, isDownloadRequired, isRefreshDue } from './refresh-policy';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

const catalogContext = createStoreContext<CatalogState>('catalog');
export const useCatalogStore = catalogContext.useStore;
export const useCatalog = catalogContext.useSelector;

/** Repeats a failed download with backoff. React Query pauses it while the phone is offline. */
function useDownloadRetries(store: StoreApi<CatalogState>, isForeground: boolean): void {
  // A `storage` failure means a full disk, so a retry would download songs only to discard them.
  const shouldRetry = useStore(
    store,
    ({ catalog, failure }) =>
      failure !== null && failure !== 'storage' && isDownloadRequired(catalog),
  );
  useQuery({
    // Another key abandons the retries of the previous one, which `enabled` alone does not.
    queryKey: ['catalog-download', shouldRetry, isForeground],
    enabled: shouldRetry && isForeground,
    retry: true,
    retryDelay: retryCount => Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS),
    gcTime: 0,
    queryFn: async () => {
      const result = await store.getState().refreshCatalog({ isRetry: true });
      if (result.status === 'failed') {
        throw new Error(`The catalog download ended with failure=${result.failure}`);
      }
      return result;
    },
  });
}

function useKnownBrandUpdates(store: StoreApi<CatalogState>): void {
  const settingsStore = useSettingsStore();
  const brands = useStore(store, state => state.catalog?.summary.brands);
  useEffect(() => {
    const { knownBrands, updateSettings } = settingsStore.getState();
    if (brands && !shallow(brands, knownBrands)) {
      updateSettings({ knownBrands: brands });
    }
  }, [settingsStore, brands]);
}

/** Reads the stored catalog, and keeps it current while the app is online and in the foreground. */
export function CatalogProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [store] = useState(() => createCatalogStore(services));
  const [launchedAtMs] = useState(() => Date.now());
  const canRefresh = isOnline && isForeground;

  useEffect(() => {
    if (isForeground) {
      store.getState().loadCatalog(settingsStore.getState().selectedBrand);
    }
  }, [store, settingsStore, isForeground]);

  useEffect(() => {
    if (!canRefresh) {
      return;
    }
    const { refreshCatalogIf } = store.getState();
    refreshCatalogIf(catalog => isRefreshDue(catalog, launchedAtMs, Date.now()));
    return services.catalogUpdates.subscribe(meta =>
      refreshCatalogIf(
        catalog =>
          !isCatalogCurrent(catalog, meta) || catalog?.summary.hasLyrics !== meta.hasLyrics,
      ),
    );
  }, [store, services, canRefresh, launchedAtMs]);

  // The error screen's Try again mounts another store, which must be the only writer.
  useEffect(() => store.getState().cancelRefresh, [store]);

  useDownloadRetries(store, isForeground);
  useKnownBrandUpdates(store);

  return <catalogContext.Context value={store}>{children}</catalogContext.Context>;
}
