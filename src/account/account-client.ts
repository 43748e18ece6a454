import type { StoreApi } from 'zustand';

import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import { deleteAccount, requestSignInCode, verifySignInCode } from '../api/generated/sdk.gen';
import type { CodeRequest, CodeSubmission } from '../api/generated/types.gen';
import { readResponse } from '../api/read-response';
import { logError } from '../logging/logger';
import type { TokenStore } from '../services/token-store';
import { NO_BACKUP_SETTINGS, type Settings } from '../settings/settings';
import type { SettingsState } from '../settings/settings-store';
import { hashText } from '../storage/hash-text';
import { createSignedOutTokens } from './signed-out-tokens';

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
  /** Also succeeds offline, and leaves the token to `revokeSignedOutTokens`. */
  signOut(): Promise<void>;
  revokeSignedOutTokens(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Throws `SignInRequiredError` if the session is missing, rejected, or ends during the request. */
  sendAuthorized<Data>(sendRequest: (options: AuthorizedOptions) => Promise<Data>): Promise<Data>;
}

interface AccountDependencies {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  signedOutTokenStore: TokenStore;
  settingsStore: StoreApi<SettingsState>;
}

/** True if the phone's data was last confirmed before someone signed in with another address. */
export function hasOtherAccountData({ previousAccountHashes, userEmail }: Settings): boolean {
  return previousAccountHashes.some(hash => hash !== hashText(userEmail ?? ''));
}

/** Returns `previousAccountHashes` with `userEmail`, if any, as the latest. */
function listAccountHashes({ previousAccountHashes, userEmail }: Settings): number[] {
  if (userEmail === null) {
    return previousAccountHashes;
  }
  const latestHash = hashText(userEmail);
  return [...previousAccountHashes.filter(hash => hash !== latestHash), latestHash];
}

/** Signed in: the settings have `userId`. Session expired: `userId` is null but `userEmail` is set. */
export function createAccountClient({
  apiClient: client,
  tokenStore,
  signedOutTokenStore,
  settingsStore,
}: AccountDependencies): AccountClient {
  const { updateSettings } = settingsStore.getState();
  const signedOutTokens = createSignedOutTokens(client, signedOutTokenStore);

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

  async function clearSession(changes: Partial<Settings>): Promise<void> {
    const previousAccountHashes = listAccountHashes(settingsStore.getState());
    await updateSettings({ ...changes, userId: null, userEmail: null, previousAccountHashes });
    await tokenStore.deleteToken().catch(logError);
  }

  async function sendAuthorized<Data>(
    sendRequest: (options: AuthorizedOptions) => Promise<Data>,
  ): Promise<Data> {
    const { userId } = settingsStore.getState();
    const token = await readToken();
    if (token === null) {
      return expireSession('No session token is stored');
    }
    const [outcome] = await Promise.allSettled([sendRequest({ client, auth: token })]);
    // The user can sign out during an automatic backup, whose result then concerns no one.
    if (settingsStore.getState().userId !== userId) {
      throw new SignInRequiredError(`The session of userId=${userId} ended during the request`);
    }
    if (outcome.status === 'fulfilled') {
      return outcome.value;
    }
    if (hasHttpStatus(outcome.reason, 401)) {
      return expireSession('The server rejected the session token with status=401');
    }
    throw outcome.reason;
  }

  return {
    sendAuthorized,
    revokeSignedOutTokens: signedOutTokens.revokeTokens,

    async requestCode(request, language) {
      const headers = { 'accept-language': language };
      await readResponse(requestSignInCode({ client, headers, body: request }));
    },

    async signIn(submission) {
      const { token, userId } = await readResponse(verifySignInCode({ client, body: submission }));
      await tokenStore.writeToken(token);
      const previousAccountHashes = listAccountHashes(settingsStore.getState());
      const isSameAccount = previousAccountHashes.at(-1) === hashText(submission.email);
      await updateSettings({
        ...(!isSameAccount && NO_BACKUP_SETTINGS),
        userId,
        userEmail: submission.email,
        previousAccountHashes,
      });
    },

    async signOut() {
      const token = await readToken();
      if (token !== null) {
        await signedOutTokens.addToken(token);
      }
      await clearSession({ automaticBackup: 'unasked' });
    },

    async deleteAccount() {
      // If the response is lost, only the server knows whether the backup still exists.
      await updateSettings({ lastBackupAt: null });
      await sendAuthorized(options => readResponse(deleteAccount(options)));
      await clearSession(NO_BACKUP_SETTINGS);
    },
  };
}
