import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { NetworkMonitor } from '../services/network-monitor';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo probes a third-party host unless it is configured before the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
  });

  const onlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both values are null until the first probe completes, which counts as online.
    onlineStore.setState(isConnected !== false && isInternetReachable !== false);
  });

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
