import { SignInRequiredError } from '../../src/account/account-client';
import { createAccountFixture, EMAIL } from './create-account-fixture';

const LAST_BACKUP_AT = '2027-01-01T00:00:00Z';

async function createExpiredFixture() {
  const fixture = await createAccountFixture();
  await fixture.signIn();
  await fixture.settingsStore.getState().updateSettings({ lastBackupAt: LAST_BACKUP_AT });
  fixture.accounts.emailsByToken.clear();
  await expect(fixture.accountClient.deleteAccount()).rejects.toThrow(SignInRequiredError);
  return fixture;
}

it('keeps the token out of the key-value storage', async () => {
  const { services, signIn } = await createAccountFixture();

  await signIn();

  const storedText = [...services.keyValueStorage.values.values()].join();
  expect(storedText).not.toContain(await services.tokenStore.readToken());
});

it('stays signed out if the token cannot be stored', async () => {
  const { services, settingsStore, signIn } = await createAccountFixture();
  jest.spyOn(services.tokenStore, 'writeToken').mockRejectedValue(new Error('Keychain failure'));

  await expect(signIn()).rejects.toThrow('Keychain failure');

  expect(settingsStore.getState().userId).toBeNull();
});

it('does not use a token that a previous installation left in the keychain', async () => {
  const { accounts, accountClient, services } = await createAccountFixture();
  accounts.emailsByToken.set('stale-token', EMAIL);
  await services.tokenStore.writeToken('stale-token');

  await expect(accountClient.deleteAccount()).rejects.toThrow(SignInRequiredError);
});

it('requires sign-in if the keychain cannot be read', async () => {
  const { accountClient, services, signIn } = await createAccountFixture();
  await signIn();
  jest.spyOn(services.tokenStore, 'readToken').mockRejectedValue(new Error('Keychain failure'));

  await expect(accountClient.deleteAccount()).rejects.toThrow(SignInRequiredError);
});

it('deletes a token that the server rejects', async () => {
  const { services } = await createExpiredFixture();

  expect(await services.tokenStore.readToken()).toBeNull();
});

it('stays signed in after a network failure', async () => {
  const { accountClient, settingsStore, setOnline, signIn } = await createAccountFixture();
  await signIn();
  setOnline(false);

  await expect(accountClient.deleteAccount()).rejects.toMatchObject({ kind: 'network' });

  expect(settingsStore.getState().userId).not.toBeNull();
});

it.each([
  [EMAIL, LAST_BACKUP_AT],
  ['other@example.com', null],
])('after an expired session, signing in as %s leaves lastBackupAt=%s', async (email, expected) => {
  const { settingsStore, signIn } = await createExpiredFixture();

  await signIn(email);

  expect(settingsStore.getState().lastBackupAt).toBe(expected);
});

it('deletes the token when signing out offline', async () => {
  const { accountClient, services, setOnline, signIn } = await createAccountFixture();
  await signIn();
  setOnline(false);

  await accountClient.signOut();

  expect(await services.tokenStore.readToken()).toBeNull();
});
