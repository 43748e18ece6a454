import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '../logging/logger';
import type { NetworkMonitor } from './network-monitor';

/**
 * A query waits while `networkMonitor` is offline, and a failed or stale one runs again when the
 * connection returns. A query that reads the device first sets `networkMode: 'offlineFirst'`.
 */
export function createQueryClient(networkMonitor: NetworkMonitor): QueryClient {
  onlineManager.setEventListener(setOnline => {
    setOnline(networkMonitor.isOnline());
    return networkMonitor.subscribe(() => setOnline(networkMonitor.isOnline()));
  });
  return new QueryClient({
    queryCache: new QueryCache({ onError: logError }),
    // Timed retries would delay the error state, which has its own Retry button.
    defaultOptions: { queries: { retry: false } },
  });
}
