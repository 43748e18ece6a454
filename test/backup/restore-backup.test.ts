import { EMAIL } from '../account/create-account-fixture';
import { createErrorResponse } from '../fakes/fake-api';
import { buildCollection, buildFavorite, buildFolder } from '../favorites/build-collection';
import { readStoredCollection } from '../support/read-stored-collection';
import { buildCollectionOfSize, createBackupFixture } from './create-backup-fixture';

const LOCAL_COLLECTION = buildCollectionOfSize(3);
const DUETS = buildFolder({ name: 'Duets', sortOrder: 2 });
const PARTY_FOLDER = buildFolder({ name: '회식 필승곡', sortOrder: 1 });
const CLOUD_COLLECTION = buildCollection({
  folders: [DUETS, PARTY_FOLDER],
  favorites: [
    buildFavorite({
      folderIds: [DUETS.id, PARTY_FOLDER.id],
      folderSortOrders: { [DUETS.id]: 4, [PARTY_FOLDER.id]: 7 },
      savedVideos: [
        {
          videoId: 'video-1',
          title: '밤편지 노래방',
          channel: 'Karaoke',
          thumbnailUrl: '',
          fetchedAt: '2026-12-24T12:00:00Z',
        },
      ],
      keyOffset: -2,
      memo: '2절부터 🎤',
    }),
  ],
});

async function createRestoreFixture() {
  const fixture = await createBackupFixture(LOCAL_COLLECTION);
  return { ...fixture, backup: fixture.accounts.storeBackup(EMAIL, CLOUD_COLLECTION) };
}

it('stores folders, orders, videos, keys and memos exactly', async () => {
  const fixture = await createRestoreFixture();

  await fixture.restoreBackup(fixture.backup);

  expect(await readStoredCollection(fixture)).toEqual(CLOUD_COLLECTION);
});

it('replaces the favorites in one storage transaction', async () => {
  const fixture = await createRestoreFixture();
  fixture.services.keyValueStorage.killAfterWrites(1);

  await fixture.restoreBackup(fixture.backup);

  expect(await readStoredCollection(fixture)).toEqual(CLOUD_COLLECTION);
});

it.each([
  ['truncated', (json: string) => new Response(json.slice(0, -40))],
  ['empty', () => new Response('')],
  ['invalid', (json: string) => new Response(json.replace('"keyOffset":-2', '"keyOffset":99'))],
  ['failed', () => createErrorResponse(500, 'internal_error')],
])('leaves local data untouched if the download is %s', async (_description, createResponse) => {
  const fixture = await createRestoreFixture();
  const json = JSON.stringify(fixture.accounts.backupsByEmail.get(EMAIL));
  fixture.api.addRoute('GET', '/backup', () => createResponse(json));

  await expect(fixture.restoreBackup(fixture.backup)).rejects.toMatchObject({ name: 'ApiError' });

  expect(await readStoredCollection(fixture)).toEqual(LOCAL_COLLECTION);
});

it('does not record a restore that could not be stored', async () => {
  const { backup, restoreBackup, services, settingsStore } = await createRestoreFixture();
  services.keyValueStorage.failWrites();

  await restoreBackup(backup);

  expect(settingsStore.getState().lastBackupAt).toBeNull();
});

it('requires another confirmation if the backup is replaced just before the download', async () => {
  const { accounts, api, backup, restoreBackup } = await createRestoreFixture();
  api.addRoute('GET', '/backup', () => {
    accounts.storeBackup(EMAIL, buildCollectionOfSize(9));
    return Response.json(accounts.backupsByEmail.get(EMAIL));
  });

  expect(await restoreBackup(backup)).toMatchObject({
    status: 'confirmation_required',
    backup: { favorites: 9 },
  });
});
