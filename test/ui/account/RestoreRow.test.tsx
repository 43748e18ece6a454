import { screen } from '@testing-library/react-native';

import { EMAIL } from '../../account/create-account-fixture';
import { buildCollectionOfSize } from '../../backup/create-backup-fixture';
import { buildCollection, buildFavorites, buildFolders } from '../../favorites/build-collection';
import { readStoredCollection } from '../../support/read-stored-collection';
import { pressButton } from '../../support/render-app';
import { completeSignIn, renderAccountSection } from './render-account-section';

const LOCAL_FAVORITE_COUNT = 5;
const CLOUD_COLLECTION = buildCollection({
  folders: buildFolders(1),
  favorites: buildFavorites(3),
});
const CONFIRMATION_TITLE = 'Replace local favorites (3 songs, 2 folders)?';

async function startRestore({ isSignedIn = true, backupVersion = 1 } = {}) {
  const environment = await renderAccountSection({
    isSignedIn,
    favoriteCount: LOCAL_FAVORITE_COUNT,
  });
  environment.accounts.storeBackup(EMAIL, CLOUD_COLLECTION, backupVersion);
  await pressButton('Restore');
  return environment;
}

it('shows "No backup found" without a backup', async () => {
  await renderAccountSection();

  await pressButton('Restore');

  expect(screen.getByText('No backup found')).toBeOnTheScreen();
});

it("confirms with the backup's counts", async () => {
  await startRestore();

  expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
});

it("shows the backup's date", async () => {
  await startRestore();

  expect(screen.getByText('Backed up today, 9:12 PM')).toBeOnTheScreen();
});

it('shows the counts on this phone', async () => {
  await startRestore();

  expect(screen.getByTestId('phone-summary')).toHaveTextContent(/On this phone.*5 songs.*1 folder/);
});

it('continues after the sign-in that it asked for', async () => {
  await completeSignIn(await startRestore({ isSignedIn: false }));

  expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
});

it('replaces the favorites once confirmed', async () => {
  const environment = await startRestore();

  await pressButton('Replace');

  expect(await readStoredCollection(environment)).toEqual(CLOUD_COLLECTION);
});

it('keeps the favorites if cancelled', async () => {
  const environment = await startRestore();

  await pressButton('Cancel');

  expect(await readStoredCollection(environment)).toEqual(
    buildCollectionOfSize(LOCAL_FAVORITE_COUNT),
  );
});

it('returns to the previous favorites on Undo', async () => {
  const environment = await startRestore();
  await pressButton('Replace');

  await pressButton('Undo');

  expect(await readStoredCollection(environment)).toEqual(
    buildCollectionOfSize(LOCAL_FAVORITE_COUNT),
  );
});

it('confirms before overwriting a backup whose restore was undone', async () => {
  await startRestore();
  await pressButton('Replace');
  await pressButton('Undo');

  await pressButton(/^Back up now/);

  expect(screen.getByText('Replace your backup?')).toBeOnTheScreen();
});

it('refuses a backup of a newer version', async () => {
  await startRestore({ backupVersion: 2 });

  expect(screen.getByText(/Update the app to restore it/)).toBeOnTheScreen();
});

it('reports a full disk', async () => {
  const { services } = await startRestore();
  services.keyValueStorage.failWrites();

  await pressButton('Replace');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
});
