import { useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
