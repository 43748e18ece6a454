import type { TokenStore } from '../../../src/services/token-store';
import { previewStorage } from './storage';

const TOKEN_KEY = 'preview/token';

/** A browser has no keychain. */
export const previewTokenStore: TokenStore = {
  readToken: () => previewStorage.getItem(TOKEN_KEY),
  writeToken: token => previewStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => previewStorage.removeItem(TOKEN_KEY),
};
