import { EMAIL } from '../account/create-account-fixture';
import { buildCollection, buildFavorites, buildFolders } from '../favorites/build-collection';
import { buildLongHistory } from './build-content';
import { buildCollectionOfSize, createBackupFixture, getReview } from './create-backup-fixture';

it('replaces a backup that this phone made without confirmation', async () => {
  const { uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  await uploadBackup();

  expect(await uploadBackup()).toMatchObject({ status: 'uploaded' });
});

it('replaces a backup that this phone restored without confirmation', async () => {
  const { accounts, confirmRestore, uploadBackup } = await createBackupFixture(
    buildCollectionOfSize(0),
  );
  accounts.storeBackup(EMAIL, buildCollectionOfSize(2));
  await confirmRestore('replace');

  expect(await uploadBackup()).toMatchObject({ status: 'uploaded' });
});

it('requires confirmation for a smaller backup from another phone', async () => {
  const { accounts, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  const backup = accounts.storeBackup(EMAIL, buildCollectionOfSize(1));

  expect(getReview(await uploadBackup()).backup.meta).toEqual(backup);
});

it('requires confirmation for its own backup that has more favorites', async () => {
  const { favoritesStore, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  await uploadBackup();
  await favoritesStore.getState().applyEdit(() => buildCollectionOfSize(1));

  expect(await uploadBackup()).toMatchObject({ status: 'review_required' });
});

it('requires another confirmation if the backup changed after the first', async () => {
  const { accounts, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  accounts.storeBackup(EMAIL, buildCollectionOfSize(1));
  const review = getReview(await uploadBackup());
  const backup = accounts.storeBackup(EMAIL, buildCollectionOfSize(9));

  const result = await uploadBackup({ review, choice: 'replace' });

  expect(getReview(result).backup.meta).toEqual(backup);
});

it('does not take the 404 of a proxy for a missing backup', async () => {
  const { api, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  api.addRoute('GET', '/backup/meta', () => new Response('Not Found', { status: 404 }));

  await expect(uploadBackup()).rejects.toMatchObject({ status: 404 });
});

it('records no backup time after a failed upload', async () => {
  const { api, settingsStore, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  api.addRoute('PUT', '/backup', () => new Response('<html>Wi-Fi login</html>'));

  await expect(uploadBackup()).rejects.toMatchObject({ kind: 'invalid_response' });

  expect(settingsStore.getState().lastBackupAt).toBeNull();
});

it('replaces an equal backup from another phone without confirmation', async () => {
  const { accounts, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  accounts.storeBackup(EMAIL, buildCollectionOfSize(2));

  expect(await uploadBackup()).toMatchObject({ status: 'uploaded' });
});

it.each([
  ['the first upload', 0],
  ['a later upload', 1],
])('reviews the backup that another phone makes during %s', async (_name, earlierUploadCount) => {
  const { accounts, api, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  await (earlierUploadCount > 0 && uploadBackup());
  api.addRoute('PUT', '/backup', (_request, callNextRoute) => {
    accounts.storeBackup(EMAIL, buildCollectionOfSize(9));
    return callNextRoute();
  });

  expect(getReview(await uploadBackup()).backup.meta.favorites).toBe(9);
});

it('gives up if the precondition always fails', async () => {
  const { api, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  api.addRoute('PUT', '/backup', () => new Response('', { status: 412 }));

  await expect(uploadBackup()).rejects.toThrow('attemptCount=3');
});

it('recognizes its own upload after a lost response', async () => {
  const { api, setFavorites, uploadBackup } = await createBackupFixture(buildCollectionOfSize(2));
  const removeRoute = api.addRoute('PUT', '/backup', async (_request, callNextRoute) => {
    removeRoute();
    await callNextRoute();
    throw new TypeError('Network request failed');
  });
  await expect(uploadBackup()).rejects.toMatchObject({ kind: 'network' });
  await setFavorites(buildCollectionOfSize(3));

  expect(await uploadBackup()).toMatchObject({ status: 'uploaded' });
});

it('recognizes its own backup after signing out and in', async () => {
  const fixture = await createBackupFixture(buildCollectionOfSize(2));
  await fixture.uploadBackup();
  await fixture.setFavorites(buildCollectionOfSize(3));
  await fixture.accountClient.signOut();
  await fixture.signIn();

  expect(await fixture.uploadBackup()).toMatchObject({ status: 'uploaded' });
});

it('uploads the result of Keep both', async () => {
  const favorites = buildFavorites(5);
  const { accounts, confirmUpload } = await createBackupFixture(
    buildCollection({ favorites: favorites.slice(0, 3) }),
  );
  accounts.storeBackup(EMAIL, buildCollection({ favorites: favorites.slice(2) }));

  await confirmUpload('keepBoth');

  expect(accounts.backupsByEmail.get(EMAIL)?.favorites.map(({ id }) => id)).toEqual(
    favorites.map(({ id }) => id),
  );
});

it('asks again if a song is starred between the review and Keep both', async () => {
  const { setFavorites, uploadBackup } = await createBackupFixture(buildCollectionOfSize(20));
  await uploadBackup();
  await setFavorites(buildCollection({ favorites: buildFavorites(20).slice(1) }));
  const review = getReview(await uploadBackup());
  await setFavorites(buildCollection({ favorites: buildFavorites(21).slice(1) }));

  expect(await uploadBackup({ review, choice: 'keepBoth' })).toMatchObject({
    status: 'review_required',
  });
});

it('uploads the latest 25,000 performances', async () => {
  const fixture = await createBackupFixture(buildCollectionOfSize(1));
  await fixture.historyStore.getState().applyEdit(() => buildLongHistory(26, 1000));

  await fixture.uploadBackup();

  expect(fixture.accounts.backupsByEmail.get(EMAIL)?.history).toHaveLength(25);
});

it('uploads nothing while the history is unreadable', async () => {
  const { historyStore, uploadBackup } = await createBackupFixture(buildCollectionOfSize(1));
  historyStore.setState({ loadStatus: 'failed', loadCollection: async () => {} });

  expect(await uploadBackup()).toEqual({ status: 'unreadable' });
});

describe('uploadChanges', () => {
  function buildSizedCollection(favoriteCount: number, folderCount: number) {
    return buildCollection({
      favorites: buildFavorites(favoriteCount),
      folders: buildFolders(folderCount),
    });
  }

  async function createAutomaticFixture(collection = buildSizedCollection(40, 8)) {
    const fixture = await createBackupFixture(collection);
    await fixture.historyStore.getState().applyEdit(() => buildLongHistory(200));
    await fixture.uploadBackup();
    await fixture.settingsStore.getState().updateSettings({ automaticBackup: 'on' });
    return fixture;
  }

  it('sends no request without a change', async () => {
    const { api, uploadChanges } = await createAutomaticFixture();
    api.requests.length = 0;

    await uploadChanges();

    expect(api.requests).toEqual([]);
  });

  it.each([
    [31, 8, 'uploaded'],
    [30, 8, 'review_required'],
    [0, 8, 'review_required'],
    [40, 6, 'uploaded'],
    [40, 5, 'review_required'],
  ])('with %i of 40 songs and %i of 8 folders is %s', async (songCount, folderCount, status) => {
    const { setFavorites, uploadChanges } = await createAutomaticFixture();
    await setFavorites(buildSizedCollection(songCount, folderCount));

    expect(await uploadChanges()).toMatchObject({ status });
  });

  it('asks if most of a few songs would disappear', async () => {
    const { setFavorites, uploadChanges } = await createAutomaticFixture(buildCollectionOfSize(4));
    await setFavorites(buildCollectionOfSize(1));

    expect(await uploadChanges()).toMatchObject({ status: 'review_required' });
  });

  it('asks if many songs gave way to as many others', async () => {
    const { setFavorites, uploadChanges } = await createAutomaticFixture(buildCollectionOfSize(40));
    await setFavorites(buildCollection({ favorites: buildFavorites(60).slice(20) }));

    expect(await uploadChanges()).toMatchObject({ status: 'review_required' });
  });

  it('asks if much of the history would disappear', async () => {
    const { historyStore, uploadChanges } = await createAutomaticFixture();
    await historyStore.getState().applyEdit(() => buildLongHistory(150));

    expect(await uploadChanges()).toMatchObject({ status: 'review_required' });
  });

  it('asks for a single missing song after damage', async () => {
    const { favoritesStore, setFavorites, uploadChanges } = await createAutomaticFixture();
    await setFavorites(buildSizedCollection(39, 8));
    favoritesStore.setState({ hasDamageNotice: true });

    expect(await uploadChanges()).toMatchObject({ status: 'review_required' });
  });

  it('takes no renamed folder for a deleted one', async () => {
    const { setFavorites, uploadChanges } = await createAutomaticFixture();
    const folders = buildFolders(8).map(folder => ({ ...folder, name: `My ${folder.name}` }));
    await setFavorites(buildCollection({ favorites: buildFavorites(40), folders }));

    expect(await uploadChanges()).toMatchObject({ status: 'uploaded' });
  });

  it('does not bring back the backup of a deleted account', async () => {
    const { accounts, setFavorites, uploadChanges } = await createAutomaticFixture();
    accounts.backupsByEmail.clear();
    await setFavorites(buildSizedCollection(41, 8));

    await uploadChanges();

    expect(accounts.backupsByEmail.size).toBe(0);
  });
});
