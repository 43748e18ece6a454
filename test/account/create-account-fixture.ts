import { createAccountClient } from '../../src/account/account-client';
import { loadSettingsStore } from '../../src/settings/settings-store';
import { createTestEnvironment } from '../support/create-test-environment';

export const EMAIL = 'singer@example.com';

export async function createAccountFixture(environment = createTestEnvironment()) {
  const settingsStore = await loadSettingsStore(environment.services.keyValueStorage, jest.fn());
  const accountClient = createAccountClient({ ...environment.services, settingsStore });

  async function signIn(email = EMAIL): Promise<void> {
    await accountClient.requestCode({ email }, 'en');
    await accountClient.signIn({ email, code: environment.accounts.getLatestCode() });
  }

  return { ...environment, settingsStore, accountClient, signIn };
}
