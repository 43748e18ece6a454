import { getRowSong } from '../../src/search/brand-index';
import { createIndexStore } from '../../src/search/index-store';
import { createBrandSearch, searchSongs } from '../../src/search/search-songs';
import {
  buildSongs,
  createCatalogFixture,
  createDownloadedFixture,
} from '../catalog/catalog-fixture';
import releasedStorage from '../fixtures/release-1.0.0/phone-storage.json';

type Fixture = ReturnType<typeof createCatalogFixture>;

/** Launches the app without a connection, and returns the numbers that `query` finds on TJ. */
async function launchAndSearch(
  { api, storage, loadStore }: Fixture,
  query: string,
): Promise<string[]> {
  api.setReachable(false);
  const indexStore = createIndexStore(storage, await loadStore());
  await indexStore.getState().updateIndexes(null);
  api.setReachable(true);
  const search = createBrandSearch(indexStore.getState().indexesByBrand.get('TJ')!);
  return searchSongs(search, query).results.map(({ row }) => getRowSong(search, row).number);
}

async function createIndexedFixture() {
  const fixture = await createDownloadedFixture(buildSongs(1));
  await launchAndSearch(fixture, '');
  return fixture;
}

function editIndexValues({ storage }: Fixture, editValue: (value: string) => string): void {
  for (const [key, value] of storage.values) {
    if (key.startsWith('cache/search/')) {
      storage.values.set(key, editValue(value));
    }
  }
}

it('searches the catalog of release 1.0.0 without a connection', async () => {
  const fixture = createCatalogFixture([]);
  await fixture.storage.setMany(releasedStorage);

  expect(await launchAndSearch(fixture, 'iu ㅂㅍㅈ')).toEqual(['48879']);
});

it('writes nothing at a launch with a stored index', async () => {
  const fixture = await createIndexedFixture();
  const writeCount = fixture.storage.getWriteCount();

  await launchAndSearch(fixture, '');

  expect(fixture.storage.getWriteCount()).toBe(writeCount);
});

it('rebuilds an index that another version of the app stored', async () => {
  const fixture = await createIndexedFixture();
  editIndexValues(fixture, value =>
    value.replace('"fingerprint":"', '"fingerprint":"0').replace('사랑', '미움'),
  );

  expect(await launchAndSearch(fixture, '사랑')).toEqual(['200']);
});

it('rebuilds a damaged index', async () => {
  const fixture = await createIndexedFixture();
  editIndexValues(fixture, value => value.replace('사랑', ''));

  expect(await launchAndSearch(fixture, '사랑')).toEqual(['200']);
});

it('rebuilds the index after a catalog update', async () => {
  const fixture = await createIndexedFixture();
  fixture.server.publishSongs(buildSongs(2, '밤편지'));
  await fixture.store.getState().refreshCatalog();

  expect(await launchAndSearch(fixture, '밤편지')).toEqual(['200', '400']);
});

it('searches when the disk has no space for the index', async () => {
  const fixture = await createDownloadedFixture(buildSongs(1));
  fixture.storage.failWrites();

  expect(await launchAndSearch(fixture, '사랑')).toEqual(['200']);
});
