import type { TokenStore } from '../../../src/services/token-store';
import { previewStorage } from './storage';

/** A browser has no keychain. */
export function createPreviewTokenStore(key: string): TokenStore {
  return {
    readToken: () => previewStorage.getItem(key),
    writeToken: token => previewStorage.setItem(key, token),
    deleteToken: () => previewStorage.removeItem(key),
  };
}
