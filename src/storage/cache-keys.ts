import type { KeyValueStorage } from '../services/key-value-storage';
import { removeKeys } from './remove-keys';

/** Marks the storage keys whose values can be downloaded or derived again. */
export const CACHE_KEY_PREFIX = 'cache/';

export function removeCacheKeys(storage: KeyValueStorage): Promise<void> {
  return removeKeys(storage, key => key.startsWith(CACHE_KEY_PREFIX));
}
