import type { StoreApi } from 'zustand';

import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import {
  deleteAccount,
  requestSignInCode,
  revokeToken,
  verifySignInCode,
} from '../api/generated/sdk.gen';
import type { CodeRequest, CodeSubmission } from '../api/generated/types.gen';
import { readResponse } from '../api/read-response';
import { logError } from '../logging/logger';
import type { TokenStore } from '../services/token-store';
import type { SettingsState } from '../settings/settings-store';

export class SignInRequiredError extends Error {
  override readonly name = 'SignInRequiredError';
}

interface AuthorizedOptions {
  client: ApiClient;
  auth: string;
}

export interface AccountClient {
  requestCode(request: CodeRequest, language: string): Promise<void>;
  signIn(submission: CodeSubmission): Promise<void>;
  /** Also succeeds offline. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Throws `SignInRequiredError` if there is no token or the server rejects it. */
  sendAuthorized<Data>(sendRequest: (options: AuthorizedOptions) => Promise<Data>): Promise<Data>;
}

interface AccountDependencies {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  settingsStore: StoreApi<SettingsState>;
}

/** Signed in: the settings have `userId`. Session expired: `userId` is null but `userEmail` is set. */
export function createAccountClient({
  apiClient: client,
  tokenStore,
  settingsStore,
}: AccountDependencies): AccountClient {
  const { updateSettings } = settingsStore.getState();

  async function readToken(): Promise<string | null> {
    // The iOS keychain outlives a reinstallation, so a token without `userId` is stale.
    if (settingsStore.getState().userId === null) {
      return null;
    }
    try {
      return await tokenStore.readToken();
    } catch (error) {
      // Android can invalidate the keystore key. Signing in again replaces the entry.
      logError(error);
      return null;
    }
  }

  async function expireSession(reason: string): Promise<never> {
    await updateSettings({ userId: null });
    await tokenStore.deleteToken().catch(logError);
    throw new SignInRequiredError(reason);
  }

  async function clearSession(): Promise<void> {
    await updateSettings({ userId: null, userEmail: null, lastBackupAt: null });
    await tokenStore.deleteToken().catch(logError);
  }

  async function sendAuthorized<Data>(
    sendRequest: (options: AuthorizedOptions) => Promise<Data>,
  ): Promise<Data> {
    const token = await readToken();
    if (token === null) {
      return expireSession('No session token is stored');
    }
    try {
      return await sendRequest({ client, auth: token });
    } catch (error) {
      if (hasHttpStatus(error, 401)) {
        return expireSession('The server rejected the session token with status=401');
      }
      throw error;
    }
  }

  return {
    sendAuthorized,

    async requestCode(request, language) {
      const headers = { 'accept-language': language };
      await readResponse(requestSignInCode({ client, headers, body: request }));
    },

    async signIn(submission) {
      const { token, userId } = await readResponse(verifySignInCode({ client, body: submission }));
      await tokenStore.writeToken(token);
      const { userEmail, lastBackupAt } = settingsStore.getState();
      await updateSettings({
        userId,
        userEmail: submission.email,
        lastBackupAt: submission.email === userEmail ? lastBackupAt : null,
      });
    },

    async signOut() {
      const token = await readToken();
      if (token !== null) {
        readResponse(revokeToken({ client, auth: token })).catch(logError);
      }
      await clearSession();
    },

    async deleteAccount() {
      await sendAuthorized(options => readResponse(deleteAccount(options)));
      await clearSession();
    },
  };
}
