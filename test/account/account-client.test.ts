import { hasOtherAccountData, SignInRequiredError } from '../../src/account/account-client';
import { getBackupMeta } from '../../src/api/generated/sdk.gen';
import { readResponse } from '../../src/api/read-response';
import { createAccountFixture, EMAIL } from './create-account-fixture';

const LAST_BACKUP_AT = '2027-01-01T00:00:00Z';

function fetchBackupMeta(options: Parameters<typeof getBackupMeta<false>>[0]) {
  return readResponse(getBackupMeta(options));
}

async function createExpiredFixture() {
  const fixture = await createAccountFixture();
  await fixture.signIn();
  await fixture.settingsStore.getState().updateSettings({ lastBackupAt: LAST_BACKUP_AT });
  fixture.accounts.emailsByToken.clear();
  await expect(fixture.accountClient.sendAuthorized(fetchBackupMeta)).rejects.toThrow(
    SignInRequiredError,
  );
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

it('keeps the next session if a request of the previous one is rejected late', async () => {
  const { accountClient, api, settingsStore, signIn } = await createAccountFixture();
  await signIn();
  api.addRoute('GET', '/backup/meta', async (_request, callNextRoute) => {
    await accountClient.signOut();
    await signIn('other@example.com');
    return callNextRoute();
  });

  await expect(accountClient.sendAuthorized(fetchBackupMeta)).rejects.toThrow(SignInRequiredError);

  expect(settingsStore.getState().userId).not.toBeNull();
});

it.each([
  [[EMAIL], false],
  [[EMAIL, EMAIL], false],
  [['other@example.com', EMAIL], true],
  [[EMAIL, 'other@example.com', EMAIL], true],
])('after sessions of %j, hasOtherAccountData is %s', async (emails, expected) => {
  const { accountClient, settingsStore, signIn } = await createAccountFixture();

  for (const email of emails) {
    await accountClient.signOut();
    await signIn(email);
  }

  expect(hasOtherAccountData(settingsStore.getState())).toBe(expected);
});

describe('a token that was signed out offline', () => {
  async function signOutOffline() {
    const fixture = await createAccountFixture();
    await fixture.signIn();
    const token = await fixture.services.tokenStore.readToken();
    fixture.setOnline(false);
    await fixture.accountClient.signOut();
    await fixture.accountClient.revokeSignedOutTokens();
    fixture.setOnline(true);
    return { ...fixture, token };
  }

  it('stays out of the key-value storage', async () => {
    const { services, token } = await signOutOffline();

    expect([...services.keyValueStorage.values.values()].join()).not.toContain(token);
  });

  it('is revoked without the session that followed it', async () => {
    const { accountClient, accounts, services, signIn } = await signOutOffline();
    await signIn();

    await accountClient.revokeSignedOutTokens();

    expect([...accounts.emailsByToken.keys()]).toEqual([await services.tokenStore.readToken()]);
  });

  it('is deleted once the server no longer knows it', async () => {
    const { accountClient, accounts, services } = await signOutOffline();
    accounts.emailsByToken.clear();

    await accountClient.revokeSignedOutTokens();

    expect(await services.signedOutTokenStore.readToken()).toBeNull();
  });
});
