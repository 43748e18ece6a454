import { UNSORTED_FOLDER } from '../../src/favorites/collection';
import { FOLDERS_KEY } from '../../src/favorites/favorites-format';
import { createFavoritesStore } from '../../src/favorites/favorites-store';
import { readDamagedData } from '../../src/storage/damaged-data';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from '../fakes/fake-key-value-storage';
import { buildCollection, buildFavorites } from './build-collection';
import { BALLADS, listFolderNames, listTitles, SAMPLE_COLLECTION } from './sample-collection';
import { readCollection, serializeCollection } from './seed-favorites';

function createDamagedStorage(
  intactText: string,
  damagedText: string,
  collection = SAMPLE_COLLECTION,
): FakeKeyValueStorage {
  const entries = Object.entries(serializeCollection(collection));
  return createFakeKeyValueStorage(
    Object.fromEntries(entries.map(([key, text]) => [key, text.replace(intactText, damagedText)])),
  );
}

it('has only Unsorted on a fresh install', async () => {
  expect(await readCollection(createFakeKeyValueStorage())).toEqual(buildCollection());
});

it.each([
  ['a field of another type', '7'],
  ['invalid JSON', '"Song 1000'],
])('loses only the one of 2,000 favorites that has %s', async (_description, damagedText) => {
  const collection = buildCollection({ favorites: buildFavorites(2_000) });

  const { favorites } = await readCollection(
    createDamagedStorage('"Song 1000"', damagedText, collection),
  );

  expect(favorites).toEqual(collection.favorites.filter((_, index) => index !== 999));
});

it('loses only the folder that is damaged', async () => {
  const collection = await readCollection(createDamagedStorage('"Ballads"', '7'));

  expect(listFolderNames(collection)).toEqual(['Unsorted', 'Duets']);
});

it('moves the songs of a damaged folder to Unsorted', async () => {
  const collection = await readCollection(createDamagedStorage('"Ballads"', '7'));

  expect(listTitles(collection, UNSORTED_FOLDER)).toEqual(['체념', '밤편지', '좋니']);
});

it('keeps a copy of which songs a damaged folder held', async () => {
  const storage = createDamagedStorage('"Ballads"', '7');

  await readCollection(storage);

  expect((await readDamagedData(storage))[0]).toContain(`"folderIds":["${BALLADS.id}"]`);
});

it('replaces a damaged default folder', async () => {
  expect(await readCollection(createDamagedStorage('"Unsorted"', '7'))).toEqual(SAMPLE_COLLECTION);
});

it('keeps one of two default folders', async () => {
  const { folders } = await readCollection(
    createDamagedStorage('"isDefault":false', '"isDefault":true'),
  );

  expect(folders.filter(folder => folder.isDefault)).toEqual([UNSORTED_FOLDER]);
});

it('moves every song to Unsorted when no folder is readable', async () => {
  const values = { ...serializeCollection(SAMPLE_COLLECTION), [FOLDERS_KEY]: '{' };

  const collection = await readCollection(createFakeKeyValueStorage(values));

  expect(listTitles(collection, UNSORTED_FOLDER)).toEqual(['체념', '밤편지', '잔소리', '좋니']);
});

it('stores the previous collection when its replacement is undone', async () => {
  const storage = createFakeKeyValueStorage(serializeCollection(SAMPLE_COLLECTION));
  const { loadCollection, applyEdit } = createFavoritesStore(storage).getState();
  await loadCollection();
  const result = await applyEdit(() => buildCollection({ favorites: buildFavorites(300) }));

  await (result.status === 'saved' && result.undo());

  expect(await readCollection(storage)).toEqual(SAMPLE_COLLECTION);
});
