import { EMAIL } from '../account/create-account-fixture';
import { createErrorResponse } from '../fakes/fake-api';
import {
  buildCollection,
  buildFavorite,
  buildFavorites,
  buildFolder,
} from '../favorites/build-collection';
import { buildHistory } from '../history/build-history';
import { MR_SONG, TJ_SONG } from '../songs/saved-song-samples';
import { readStoredCollection } from '../support/read-stored-collection';
import { buildCollectionOfSize, createBackupFixture, getReview } from './create-backup-fixture';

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
  fixture.accounts.storeBackup(EMAIL, CLOUD_COLLECTION);
  return fixture;
}

it('stores folders, orders, videos, keys and memos exactly', async () => {
  const fixture = await createRestoreFixture();

  await fixture.confirmRestore('replace');

  expect(await readStoredCollection(fixture)).toEqual(CLOUD_COLLECTION);
});

it('replaces the favorites in one storage transaction', async () => {
  const fixture = await createRestoreFixture();
  fixture.services.keyValueStorage.killAfterWrites(1);

  await fixture.confirmRestore('replace');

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

  await expect(fixture.restoreBackup()).rejects.toMatchObject({ name: 'ApiError' });

  expect(await readStoredCollection(fixture)).toEqual(LOCAL_COLLECTION);
});

it('does not record a restore that could not be stored', async () => {
  const { confirmRestore, services, settingsStore } = await createRestoreFixture();
  services.keyValueStorage.failWrites();

  await confirmRestore('replace');

  expect(settingsStore.getState().lastBackupAt).toBeNull();
});

it('reviews the backup that replaced another just before the download', async () => {
  const { accounts, api, restoreBackup } = await createRestoreFixture();
  const removeRoute = api.addRoute('GET', '/backup', (_request, callNextRoute) => {
    removeRoute();
    accounts.storeBackup(EMAIL, buildCollectionOfSize(9));
    return callNextRoute();
  });

  expect(getReview(await restoreBackup()).backup.meta.favorites).toBe(9);
});

it('asks again if the backup changed after the review', async () => {
  const { accounts, restoreBackup } = await createRestoreFixture();
  const review = getReview(await restoreBackup());
  accounts.storeBackup(EMAIL, buildCollectionOfSize(9));

  const result = await restoreBackup({ review, choice: 'replace' });

  expect(getReview(result).backup.meta.favorites).toBe(9);
});

it('shows a song that was starred during the download as only on the phone', async () => {
  const { api, restoreBackup, setFavorites } = await createRestoreFixture();
  api.addRoute('GET', '/backup', async (_request, callNextRoute) => {
    await setFavorites(buildCollectionOfSize(4));
    return callNextRoute();
  });

  expect(getReview(await restoreBackup()).onlyOnPhone.favorites).toEqual(buildFavorites(4));
});

it.each(['replace', 'keepBoth'] as const)(
  'asks again if a song is starred while choice=%s waits for the server',
  async choice => {
    const { api, restoreBackup, setFavorites } = await createRestoreFixture();
    const review = getReview(await restoreBackup());
    api.addRoute('GET', '/backup/meta', async (_request, callNextRoute) => {
      await setFavorites(buildCollectionOfSize(4));
      return callNextRoute();
    });

    const result = await restoreBackup({ review, choice });

    expect(getReview(result).onlyOnPhone.favorites).toEqual(buildFavorites(4));
  },
);

it('keeps both on the phone without an upload', async () => {
  const { api, confirmRestore } = await createRestoreFixture();

  await confirmRestore('keepBoth');

  expect(api.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
});

describe('the history and the highest note', () => {
  const PHONE_VALUES = { history: buildHistory([MR_SONG, 7]), highestNote: 71 };
  const BACKUP_VALUES = { history: buildHistory([TJ_SONG, 1], [TJ_SONG, 2]), highestNote: 69 };

  async function createHistoryFixture() {
    const fixture = await createBackupFixture(LOCAL_COLLECTION);
    const { historyStore, settingsStore } = fixture;

    async function setValues({ history, highestNote }: typeof PHONE_VALUES): Promise<void> {
      await historyStore.getState().applyEdit(() => history);
      await settingsStore.getState().updateSettings({ highestNote });
    }

    await setValues(BACKUP_VALUES);
    await fixture.uploadBackup();
    // A new ETag makes the client download the backup instead of using its own copy.
    fixture.accounts.storeBackup(EMAIL, fixture.accounts.backupsByEmail.get(EMAIL)!);
    await setValues(PHONE_VALUES);
    const getValues = () => ({
      history: historyStore.getState().collection,
      highestNote: settingsStore.getState().highestNote,
    });
    return { ...fixture, getValues };
  }

  it("are replaced with the backup's", async () => {
    const { confirmRestore, getValues } = await createHistoryFixture();

    await confirmRestore('replace');

    expect(getValues()).toEqual(BACKUP_VALUES);
  });

  it('return on Undo', async () => {
    const { confirmRestore, getValues } = await createHistoryFixture();
    const result = await confirmRestore('replace');

    await (result.status === 'saved' && result.undo());

    expect(getValues()).toEqual(PHONE_VALUES);
  });

  it('stay as they are with a backup of release 1.0.0', async () => {
    const { accounts, confirmRestore, getValues } = await createHistoryFixture();
    accounts.storeBackup(EMAIL, CLOUD_COLLECTION);

    await confirmRestore('replace');

    expect(getValues()).toEqual(PHONE_VALUES);
  });

  it('are not shown as a loss with a backup of release 1.0.0', async () => {
    const { accounts, restoreBackup } = await createHistoryFixture();
    accounts.storeBackup(EMAIL, CLOUD_COLLECTION);

    expect(getReview(await restoreBackup()).onlyOnPhone).toMatchObject({
      history: { songs: [] },
      highestNote: null,
    });
  });
});
