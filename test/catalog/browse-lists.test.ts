import type { CatalogState } from '../../src/catalog/catalog-store';
import { isDownloadRequired } from '../../src/catalog/refresh-policy';
import { createErrorResponse, createJsonResponse } from '../fakes/fake-api';
import { buildBrowseList } from '../support/build-browse-list';
import { buildSong } from '../support/build-song';
import { createDownloadedFixture } from './catalog-fixture';

const FIRST_SONG = buildSong({ number: '1' });
const SECOND_SONG = buildSong({ number: '2' });
const SONGS = [FIRST_SONG, SECOND_SONG, buildSong({ brand: 'KY', number: '3' })];

function listNumbers({ catalog }: CatalogState, brand = 'TJ'): string[][] | undefined {
  return catalog?.listsByBrand.get(brand)?.lists.map(list => list.numbers);
}

/** Returns a fixture whose server has replaced the downloaded list of song 1 by one of songs 2, 1. */
async function createOutdatedFixture() {
  const fixture = await createDownloadedFixture(SONGS);
  fixture.server.publishSongs(SONGS, [buildBrowseList([FIRST_SONG])]);
  await fixture.store.getState().refreshCatalog();
  fixture.server.publishSongs(SONGS, [buildBrowseList([SECOND_SONG, FIRST_SONG])]);
  return fixture;
}

it('reads the lists from storage at launch', async () => {
  const { loadStore } = await createOutdatedFixture();

  expect(listNumbers((await loadStore()).getState())).toEqual([['1']]);
});

it('omits a list on a brand that it does not serve', async () => {
  const { store } = await createOutdatedFixture();

  expect(listNumbers(store.getState(), 'KY')).toEqual([]);
});

it('replaces the lists after an import that changed no song', async () => {
  const { store } = await createOutdatedFixture();

  await store.getState().refreshCatalog();

  expect(listNumbers(store.getState())).toEqual([['2', '1']]);
});

it('keeps the previous version when the lists fail to download', async () => {
  const { api, store } = await createOutdatedFixture();
  api.addRoute('GET', '/catalog/lists', () => createErrorResponse(500, 'internal_error'));

  await store.getState().refreshCatalog();

  expect(store.getState()).toMatchObject({
    failure: 'server',
    catalog: { summary: { version: 2 } },
  });
});

it('does not store lists of a later version than the songs', async () => {
  const { api, server, store } = await createOutdatedFixture();
  const removeRoute = api.addRoute('GET', '/catalog/lists', () => {
    removeRoute();
    server.publishSongs(SONGS, []);
    return createJsonResponse({ catalogId: 'catalog-1', version: 4, lists: [] });
  });

  await store.getState().refreshCatalog();

  expect(store.getState().catalog?.summary.version).toBe(4);
});

it('requires a download when the stored lists are damaged', async () => {
  const { storage, loadStore } = await createOutdatedFixture();
  const [key = ''] = [...storage.values].find(([, text]) => text.includes('Duets')) ?? [];
  storage.values.set(key, '[{"id":');

  expect(isDownloadRequired((await loadStore()).getState().catalog)).toBe(true);
});

it('learns of imported lyrics without a new version', async () => {
  const { server, store } = await createDownloadedFixture(SONGS);
  server.lyricsBySongId['tj-1'] = '아리랑 아리랑';

  await store.getState().refreshCatalog();

  expect(store.getState().catalog?.summary.hasLyrics).toBe(true);
});
