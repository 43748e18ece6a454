import type { TokenStore } from '../../src/services/token-store';

export function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
