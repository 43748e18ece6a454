import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createStoreContext } from '../services/create-store-context';
import { useIsForeground, useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../settings/SettingsProvider';
import { type PurchaseStoreState, createPurchaseStore } from './purchase-store';

const RETRY_INTERVAL_MS = 30_000;

const purchaseContext = createStoreContext<PurchaseStoreState>('purchase');
export const usePurchase = purchaseContext.useSelector;

export function PurchaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiClient, billingClient, keyValueStorage } = useServices();
  const settingsStore = useSettingsStore();
  const [store] = useState(() =>
    createPurchaseStore({
      apiClient,
      billingClient,
      keyValueStorage,
      getAdsRemoved: () => settingsStore.getState().adsRemoved,
      setAdsRemoved: adsRemoved => settingsStore.getState().updateSettings({ adsRemoved }),
    }),
  );
  const { status, refreshStatus } = useStore(store);
  const isForeground = useIsForeground();
  // Offline, the app store answers from a cache that can lack the purchase, as it does after a refund.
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

  return <purchaseContext.Context value={store}>{children}</purchaseContext.Context>;
}

export function useIsPurchasing(): boolean {
  return usePurchase(state => state.runningAction === 'purchase');
}

/** Returns the store's localized price of ad removal, or `null` while it is unknown. */
export function usePrice(): string | null {
  const { billingClient } = useServices();
  const { data: price = null } = useQuery({
    queryKey: ['price'],
    queryFn: () => billingClient.getPrice(),
  });
  return price;
}
