import { QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '../logging/logger';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logError }),
    defaultOptions: {
      // Query functions read the device's cache first, so they must also run offline.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
