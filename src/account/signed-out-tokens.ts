import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import { revokeToken } from '../api/generated/sdk.gen';
import { readResponse } from '../api/read-response';
import { logError } from '../logging/logger';
import type { TokenStore } from '../services/token-store';
import { createTaskQueue } from '../storage/task-queue';

// A Bearer token contains no space.
const TOKEN_SEPARATOR = ' ';

/** The tokens of ended sessions, each kept until the server has revoked it. No method rejects. */
export interface SignedOutTokens {
  /** Stores `token` and starts to revoke it. */
  addToken(token: string): Promise<void>;
  revokeTokens(): Promise<void>;
}

export function createSignedOutTokens(client: ApiClient, tokenStore: TokenStore): SignedOutTokens {
  const enqueueUpdate = createTaskQueue();

  async function readTokens(): Promise<string[]> {
    const text = await tokenStore.readToken().catch(logError);
    return text ? text.split(TOKEN_SEPARATOR) : [];
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return enqueueUpdate(async () => {
      const text = update(await readTokens()).join(TOKEN_SEPARATOR);
      await (text ? tokenStore.writeToken(text) : tokenStore.deleteToken()).catch(logError);
    });
  }

  async function revokeAndRemove(token: string): Promise<void> {
    try {
      await readResponse(revokeToken({ client, auth: token }));
    } catch (error) {
      // After 401 the token is already invalid.
      if (!hasHttpStatus(error, 401)) {
        return logError(error);
      }
    }
    await updateTokens(tokens => tokens.filter(other => other !== token));
  }

  return {
    addToken: async token => {
      await updateTokens(tokens => [...tokens, token]);
      revokeAndRemove(token);
    },
    revokeTokens: async () => {
      await Promise.all((await readTokens()).map(revokeAndRemove));
    },
  };
}
