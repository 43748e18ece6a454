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
const CONFIRMATION_TITLE = 'Replace local favorites (5 songs, 1 folder)?';

async function startRestore({
  isSignedIn = true,
  backupVersion = 1,
  favoriteCount = LOCAL_FAVORITE_COUNT,
} = {}) {
  const environment = await renderAccountSection({
    isSignedIn,
    favoriteCount,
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

it("confirms with the phone's counts", async () => {
  await startRestore();

  expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
});

it("shows the backup's date", async () => {
  await startRestore();

  expect(screen.getByText('Backed up today, 9:12 PM')).toBeOnTheScreen();
});

it('counts no songs in the title on an empty phone', async () => {
  await startRestore({ favoriteCount: 0 });

  expect(screen.getByText('Replace local favorites (0 songs, 1 folder)?')).toBeOnTheScreen();
});

it('does not offer Keep both on an empty phone', async () => {
  await startRestore({ favoriteCount: 0 });

  expect(screen.queryByRole('button', { name: /^Keep both/ })).toBeNull();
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
