import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../services/token-store';

const KEYCHAIN_USERNAME = 'session';

export function createKeychainTokenStore(service: string): TokenStore {
  return {
    async readToken() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      const result = await setGenericPassword(KEYCHAIN_USERNAME, token, {
        service,
        // Excludes the token from migration to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for service=${service}`);
      }
    },
    async deleteToken() {
      await resetGenericPassword({ service });
    },
  };
}
