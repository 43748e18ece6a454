import type { ApiClient } from '../api/api-client';
import type { KeyValueStorage } from './key-value-storage';
import type { NetworkMonitor } from './network-monitor';

/** Everything that the app needs from its environment. An entry point builds it once. */
export interface Services {
  apiClient: ApiClient;
  /** A BCP 47 tag such as `ko-KR`. */
  deviceLocale: string;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
}
