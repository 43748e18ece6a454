import { UNSORTED_FOLDER, type FavoritesCollection } from '../../src/favorites/collection';
import { createFavoritesStore } from '../../src/favorites/favorites-store';
import { repairFolderReferences } from '../../src/favorites/folder-membership';
import { restoreRecoveryCopies } from '../../src/favorites/restore-recovery-copies';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from '../fakes/fake-key-value-storage';
import {
  buildCollection,
  buildFavorite,
  buildFavorites,
  buildFolder,
  buildUuid,
} from './build-collection';
import {
  BALLAD_SONG,
  BALLADS,
  DUETS,
  listFolderNames,
  listTitles,
  SAMPLE_COLLECTION,
} from './sample-collection';
import { readCollection, serializeCollection } from './seed-favorites';

const BUCKET_COPY_KEY = 'recovery/2027-01-10T00:00:00.000Z/favorites/shards/7';
const FOLDERS_COPY_KEY = 'recovery/2027-01-10T00:00:00.000Z/favorites/folders';
const DAMAGED_RECORD = { id: 7 };
const LOST_FAVORITE = buildFavorite({ song: BALLAD_SONG, keyOffset: -2, memo: '1절만' });

function serializeCopy(records: unknown[], schemaVersion = 1): string {
  return JSON.stringify({ schemaVersion, value: records });
}

function createStorage(
  collection = buildCollection(),
  copies: Record<string, string> = {
    [BUCKET_COPY_KEY]: serializeCopy([DAMAGED_RECORD, LOST_FAVORITE]),
  },
): FakeKeyValueStorage {
  return createFakeKeyValueStorage({ ...serializeCollection(collection), ...copies });
}

async function launchStore(storage: FakeKeyValueStorage) {
  const { loadCollection, applyEdit } = createFavoritesStore(storage).getState();
  await loadCollection();
  await restoreRecoveryCopies(storage, applyEdit);
  return { applyEdit };
}

async function readAfterLaunch(storage: FakeKeyValueStorage): Promise<FavoritesCollection> {
  await launchStore(storage);
  return readCollection(storage);
}

describe('a readable favorite beside a damaged one', () => {
  it('comes back', async () => {
    expect((await readAfterLaunch(createStorage())).favorites).toEqual([LOST_FAVORITE]);
  });

  it('stays removed once the user removes it', async () => {
    const storage = createStorage();
    const { applyEdit } = await launchStore(storage);

    await applyEdit(() => buildCollection());

    expect((await readAfterLaunch(storage)).favorites).toEqual([]);
  });

  it.each([0, 1])('comes back once after a kill at writeCount=%d', async writeCount => {
    const storage = createStorage();
    storage.killAfterWrites(writeCount);
    await launchStore(storage).catch(() => undefined);
    storage.restoreWrites();

    expect((await readAfterLaunch(storage)).favorites).toEqual([LOST_FAVORITE]);
  });

  it('gives the song that was starred again the fields that are not set', async () => {
    const favorite = buildFavorite({ song: BALLAD_SONG, id: buildUuid('again'), keyOffset: 3 });

    const { favorites } = await readAfterLaunch(
      createStorage(buildCollection({ favorites: [favorite] })),
    );

    expect(favorites).toEqual([{ ...favorite, memo: '1절만' }]);
  });

  it('does not exceed the limit of 2,000 favorites', async () => {
    const storage = createStorage(buildCollection({ favorites: buildFavorites(2_000) }));

    expect((await readAfterLaunch(storage)).favorites).toHaveLength(2_000);
  });

  it('leaves the copy unchanged', async () => {
    const storage = createStorage();

    await launchStore(storage);

    expect(storage.values.get(BUCKET_COPY_KEY)).toBe(
      serializeCopy([DAMAGED_RECORD, LOST_FAVORITE]),
    );
  });
});

describe('readable folders beside a damaged one', () => {
  // Release 1.0.0 moved every song to Unsorted, and copied each document that this changed.
  const { folders, favorites } = SAMPLE_COLLECTION;
  const unsortedCollection = repairFolderReferences(buildCollection({ favorites }));
  const copies = {
    [FOLDERS_COPY_KEY]: serializeCopy([...folders, DAMAGED_RECORD]),
    [BUCKET_COPY_KEY]: serializeCopy(favorites),
  };

  it('come back with their songs in order', async () => {
    expect(await readAfterLaunch(createStorage(unsortedCollection, copies))).toEqual(
      SAMPLE_COLLECTION,
    );
  });

  describe('after the user created one of them again', () => {
    const newBallads = buildFolder({ name: 'ballads', id: buildUuid('again') });
    const collection = { ...unsortedCollection, folders: [UNSORTED_FOLDER, newBallads] };

    it('do not repeat its name', async () => {
      const restoredCollection = await readAfterLaunch(createStorage(collection, copies));

      expect(listFolderNames(restoredCollection)).toEqual(['Unsorted', 'ballads', DUETS.name]);
    });

    it('give it their songs', async () => {
      const restoredCollection = await readAfterLaunch(createStorage(collection, copies));

      expect(listTitles(restoredCollection, newBallads)).toEqual(
        listTitles(SAMPLE_COLLECTION, BALLADS),
      );
    });
  });
});

it('leaves a copy from a later release for that release', async () => {
  const storage = createStorage(buildCollection(), {
    [FOLDERS_COPY_KEY]: serializeCopy([DUETS]),
    [BUCKET_COPY_KEY]: serializeCopy([LOST_FAVORITE], 99),
  });
  await launchStore(storage);

  await storage.setItem(BUCKET_COPY_KEY, serializeCopy([LOST_FAVORITE]));

  expect((await readAfterLaunch(storage)).favorites).toEqual([LOST_FAVORITE]);
});
