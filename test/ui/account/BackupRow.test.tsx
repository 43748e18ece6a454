import { screen } from '@testing-library/react-native';

import { FOLDERS_KEY } from '../../../src/favorites/favorites-format';
import { EMAIL } from '../../account/create-account-fixture';
import { buildCollectionOfSize } from '../../backup/create-backup-fixture';
import { createErrorResponse } from '../../fakes/fake-api';
import { buildCollection, buildFavorites, buildFolders } from '../../favorites/build-collection';
import { changeConnection, pressButton } from '../../support/render-app';
import {
  BACKUP_BUTTON,
  completeSignIn,
  getBackupRow,
  renderAccountSection,
  restartAccountSection,
  setFavorites,
} from './render-account-section';

async function openOverwriteConfirmation() {
  const environment = await renderAccountSection({ favoriteCount: 2 });
  environment.accounts.storeBackup(EMAIL, buildCollectionOfSize(41));
  await pressButton(BACKUP_BUTTON);
  return environment;
}

it('shows the time of the last backup', async () => {
  await renderAccountSection();

  await pressButton(BACKUP_BUTTON);

  expect(getBackupRow()).toHaveTextContent(/Backed up today, 9:12 PM/);
});

it('explains that a backup needs a favorite', async () => {
  await renderAccountSection({ favoriteCount: 0 });

  await pressButton(BACKUP_BUTTON);

  expect(screen.getByText('Nothing to back up yet. Star a song first.')).toBeOnTheScreen();
});

it('continues after the sign-in that it asked for', async () => {
  const environment = await renderAccountSection({ isSignedIn: false });
  await pressButton(BACKUP_BUTTON);

  await completeSignIn(environment);

  expect(environment.accounts.backupsByEmail.get(EMAIL)).toEqual(
    expect.objectContaining(buildCollectionOfSize(2)),
  );
});

it('does not continue after a cancelled sign-in', async () => {
  const environment = await renderAccountSection({ isSignedIn: false });
  await pressButton(BACKUP_BUTTON);
  await pressButton('Close');
  await pressButton(/^Sign in/);

  await completeSignIn(environment);

  expect(environment.accounts.backupsByEmail.size).toBe(0);
});

it('asks for sign-in again after a 401', async () => {
  const { accounts } = await renderAccountSection();
  accounts.emailsByToken.clear();

  await pressButton(BACKUP_BUTTON);

  expect(
    screen.getByText('Your sign-in has expired. Sign in again to continue.'),
  ).toBeOnTheScreen();
});

it('backs up through "Try again" after a network failure', async () => {
  const environment = await renderAccountSection();
  await changeConnection(environment, false);
  await pressButton(BACKUP_BUTTON);
  await changeConnection(environment, true);

  await pressButton('Try again');

  expect(environment.accounts.backupsByEmail.size).toBe(1);
});

it('starts no restore during the upload', async () => {
  const { api } = await renderAccountSection();
  api.addRoute('PUT', '/backup', () => new Promise(() => {}));
  await pressButton(BACKUP_BUTTON);

  await pressButton('Restore');

  expect(api.requests.at(-1)).toMatchObject({ method: 'PUT', path: '/backup' });
});

it.each([
  ['Cancel', 41],
  ['Replace backup', 2],
])('after "%s" the backup has %i favorites', async (buttonName, expectedCount) => {
  const { accounts } = await openOverwriteConfirmation();

  await pressButton(buttonName);

  expect(accounts.backupsByEmail.get(EMAIL)?.favorites).toHaveLength(expectedCount);
});

it('explains a backup that is too large', async () => {
  const { api } = await renderAccountSection();
  api.addRoute('PUT', '/backup', () => createErrorResponse(413, 'body_too_large'));

  await pressButton(BACKUP_BUTTON);

  expect(screen.getByText(/^Couldn't back up. The backup is too large/)).toBeOnTheScreen();
});

it('opens the sheet if another phone uploads during the upload', async () => {
  const { accounts, api } = await renderAccountSection();
  await pressButton(BACKUP_BUTTON);
  api.addRoute('PUT', '/backup', (_request, callNextRoute) => {
    accounts.storeBackup(EMAIL, buildCollectionOfSize(41));
    return callNextRoute();
  });

  await pressButton(BACKUP_BUTTON);

  expect(screen.getByText('It was made on another phone, today, 9:12 PM.')).toBeOnTheScreen();
});

it('asks before a damaged folder list replaces 50 folders', async () => {
  const environment = await renderAccountSection();
  await setFavorites(buildCollection({ folders: buildFolders(49), favorites: buildFavorites(2) }));
  await pressButton(BACKUP_BUTTON);
  environment.services.keyValueStorage.values.set(FOLDERS_KEY, '{"schemaVer');
  await restartAccountSection(environment);

  await pressButton(BACKUP_BUTTON);

  expect(screen.getByRole('button', { name: /^Only in the backup/ })).toHaveTextContent(
    /49 folders/,
  );
});

describe('after another person was signed in', () => {
  const OTHER_EMAIL = 'other@example.com';

  async function startBackupAsOtherPerson() {
    const environment = await renderAccountSection();
    await pressButton(/^Sign out/);
    await pressButton(BACKUP_BUTTON);
    await completeSignIn(environment, OTHER_EMAIL);
    return environment;
  }

  it.each([
    ['Cancel', false],
    ['Back up to my account', true],
  ])('asks, and after "%s" the backup exists: %s', async (buttonName, hasBackup) => {
    const { accounts } = await startBackupAsOtherPerson();

    await pressButton(buttonName);

    expect(accounts.backupsByEmail.has(OTHER_EMAIL)).toBe(hasBackup);
  });

  it('does not ask once their data was replaced by a restore', async () => {
    const { accounts } = await startBackupAsOtherPerson();
    await pressButton('Cancel');
    accounts.storeBackup(OTHER_EMAIL, buildCollectionOfSize(1));
    await pressButton('Restore');
    await pressButton('Replace');

    await pressButton(BACKUP_BUTTON);

    expect(screen.queryByText('Are these your favorites?')).toBeNull();
  });
});

describe('the status', () => {
  async function renderWithBackup() {
    const environment = await renderAccountSection();
    await pressButton(BACKUP_BUTTON);
    return environment;
  }

  it('says that everything is backed up, also after a restart', async () => {
    await restartAccountSection(await renderWithBackup());

    expect(getBackupRow()).toHaveTextContent(/Everything is backed up/);
  });

  it('says that a change is not backed up', async () => {
    await renderWithBackup();

    await setFavorites(buildCollectionOfSize(3));

    expect(getBackupRow()).toHaveTextContent(/Some changes aren't backed up yet/);
  });

  it("has the time of another phone's backup", async () => {
    const environment = await renderWithBackup();
    jest.setSystemTime(new Date(2027, 0, 9, 22, 30));
    environment.accounts.storeBackup(EMAIL, buildCollectionOfSize(9));

    await restartAccountSection(environment);

    expect(getBackupRow()).toHaveTextContent(/today, 10:30 PM.*It may differ from this phone/);
  });

  it('returns after signing out and in', async () => {
    const environment = await renderWithBackup();
    await pressButton(/^Sign out/);
    await pressButton(/^Sign in/);

    await completeSignIn(environment);

    expect(getBackupRow()).toHaveTextContent(/Backed up today, 9:12 PM/);
  });

  it('has no backup after the account was deleted on another phone', async () => {
    const environment = await renderWithBackup();
    environment.accounts.emailsByToken.clear();
    environment.accounts.backupsByEmail.clear();
    await restartAccountSection(environment);
    await pressButton(/^Sign in/);

    await completeSignIn(environment);

    expect(getBackupRow()).toHaveTextContent(/No backup yet/);
  });

  it.each([
    ['online', true],
    ['offline', false],
  ])('claims no backup after a lost deletion response, %s', async (_name, isOnline) => {
    const { api, setOnline } = await renderWithBackup();
    api.addRoute('DELETE', '/account', async (_request, callNextRoute) => {
      await callNextRoute();
      setOnline(isOnline);
      throw new TypeError('Network request failed');
    });
    await pressButton('Delete account');

    await pressButton('Delete account');

    expect(getBackupRow()).not.toHaveTextContent(/Backed up/);
  });
});
