import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS's `inactive` state counts as foreground: it also occurs under a permission dialog. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
