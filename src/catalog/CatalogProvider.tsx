import { useEffect, useState, type ReactNode } from 'react';

import { useIsForeground, useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../settings/SettingsProvider';
import { CatalogContext } from './catalog-context';
import { createCatalogStore } from './catalog-store';
import { isCatalogCurrent, isRefreshDue } from './refresh-policy';

interface CatalogProviderProps {
  children: ReactNode;
}

/** Reads the stored catalog, and keeps it current while the app is online and in the foreground. */
export function CatalogProvider({ children }: CatalogProviderProps): ReactNode {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [store] = useState(() => createCatalogStore(services));
  const [launchedAtMs] = useState(() => Date.now());
  const canRefresh = isOnline && isForeground;

  useEffect(() => {
    store.getState().loadCatalog(settingsStore.getState().selectedBrand);
  }, [store, settingsStore]);

  useEffect(() => {
    if (!canRefresh) {
      return;
    }
    const { refreshCatalogIf } = store.getState();
    refreshCatalogIf(catalog => isRefreshDue(catalog, launchedAtMs, Date.now()));
    return services.catalogUpdates.subscribe(meta =>
      refreshCatalogIf(catalog => !isCatalogCurrent(catalog, meta)),
    );
  }, [store, services, canRefresh, launchedAtMs]);

  return <CatalogContext value={store}>{children}</CatalogContext>;
}
