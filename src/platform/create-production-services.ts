import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createApiClient } from '../api/api-client';
import type { Services } from '../services/services';
import { createNetworkMonitor } from './create-network-monitor';

interface ProductionOptions {
  apiUrl: string;
  storageName: string;
}

export function createProductionServices({ apiUrl, storageName }: ProductionOptions): Services {
  const apiClient = createApiClient({ baseUrl: apiUrl, fetch });
  return {
    apiClient,
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    keyValueStorage: createAsyncStorage(storageName),
    networkMonitor: createNetworkMonitor(apiUrl),
  };
}
