import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services/ServicesContext';
import { useIsForeground } from '../services/use-is-foreground';
import { useIsOnline } from '../services/use-is-online';
import { useSettingsStore } from '../settings/settings-context';
import { PurchaseContext } from './purchase-context';
import { createPurchaseStore } from './purchase-store';

const RETRY_INTERVAL_MS = 30_000;

export function PurchaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiClient, billingClient } = useServices();
  const settingsStore = useSettingsStore();
  const [store] = useState(() =>
    createPurchaseStore({
      apiClient,
      billingClient,
      getAdsRemoved: () => settingsStore.getState().adsRemoved,
      setAdsRemoved: adsRemoved => settingsStore.getState().updateSettings({ adsRemoved }),
    }),
  );
  const { status, refreshStatus } = useStore(store);
  const isForeground = useIsForeground();
  // Offline, the store answers from a cache that can lack the purchase, which looks like a refund.
  const canRefresh = useIsOnline() && isForeground;
  const needsRetry = status === 'unverified' || status === 'unacknowledged';

  useEffect(() => {
    if (!canRefresh) {
      return undefined;
    }
    refreshStatus();
    return billingClient.subscribe(refreshStatus);
  }, [canRefresh, billingClient, refreshStatus]);

  useEffect(() => {
    if (!canRefresh || !needsRetry) {
      return undefined;
    }
    const timer = setInterval(refreshStatus, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canRefresh, needsRetry, refreshStatus]);

  return <PurchaseContext value={store}>{children}</PurchaseContext>;
}
