import { isCatalogComplete } from '../../src/catalog/catalog';
import { addFakeCatalogRoutes } from '../fakes/fake-catalog-routes';
import releasedStorage from '../fixtures/release-1.0.0/phone-storage.json';
import {
  buildSongs,
  createCatalogFixture,
  listChartSongs,
  listDeltaQueries,
  listSongs,
  runAfterFirstPage,
} from './catalog-fixture';

const RELEASED_SONG_COUNT = 25;
const SERVER_SONGS = buildSongs(5);

async function createUpdatedFixture() {
  const fixture = createCatalogFixture(SERVER_SONGS);
  await fixture.storage.setMany(releasedStorage);
  return fixture;
}

describe('the catalog that release 1.0.0 stored', () => {
  it('opens complete', async () => {
    const store = await (await createUpdatedFixture()).loadStore();

    expect(isCatalogComplete(store.getState().catalog)).toBe(true);
    expect(listSongs(store)).toHaveLength(RELEASED_SONG_COUNT);
  });

  it('keeps every field of a song', async () => {
    const { loadStore } = await createUpdatedFixture();
    await loadStore();

    expect(listSongs(await loadStore()).find(song => song.id === 'tj-48879')).toMatchObject({
      title: '밤편지',
      artist: 'IU',
      artistAliases: ['아이유'],
      equivalentSongs: [{ songId: 'ky-49492', brand: 'KY', number: '49492' }],
      releaseDate: '2017-03-29',
      artworkUrl: 'https://example.com/artwork/48879.png',
      chartTags: ['new', 'popular'],
      newRank: 3,
      popularRank: 3,
      updatedAt: '2027-01-10T00:31:59Z',
    });
  });

  it('keeps its charts', async () => {
    const store = await (await createUpdatedFixture()).loadStore();

    expect(listChartSongs(store)).toEqual(
      listSongs(store).filter(song => song.chartTags.length > 0),
    );
  });

  it.each([0, 1, 2, 3, 4])('survives a kill after %i writes of its migration', async writeCount => {
    const { storage, loadStore } = await createUpdatedFixture();
    storage.killAfterWrites(writeCount);
    await loadStore();
    storage.restoreWrites();

    expect(listSongs(await loadStore())).toHaveLength(RELEASED_SONG_COUNT);
  });

  it('opens when the disk has no space for its migration', async () => {
    const { storage, loadStore } = await createUpdatedFixture();
    storage.failWrites();

    expect(listSongs(await loadStore())).toHaveLength(RELEASED_SONG_COUNT);
  });

  it('is downloaded in full from the same server, because it lacks fields', async () => {
    const { api, loadStore } = await createUpdatedFixture();
    const store = await loadStore();
    const { catalogId, version } = store.getState().catalog!.summary;
    const server = addFakeCatalogRoutes(api, { songs: SERVER_SONGS, catalogId });
    Array.from({ length: version }, () => server.publishSongs(SERVER_SONGS));

    await store.getState().refreshCatalog();

    expect(listDeltaQueries(api)).toEqual([{ since: '0' }]);
  });

  describe('when that download is interrupted', () => {
    async function interruptDownload() {
      const fixture = await createUpdatedFixture();
      const store = await fixture.loadStore();
      runAfterFirstPage(store, () => fixture.api.setReachable(false));
      await store.getState().refreshCatalog();
      fixture.api.setReachable(true);
      fixture.api.requests.length = 0;
      return { ...fixture, store };
    }

    it('stays in use', async () => {
      const { loadStore } = await interruptDownload();

      expect(listSongs(await loadStore())).toHaveLength(RELEASED_SONG_COUNT);
    });

    it('needs only the remaining pages', async () => {
      const { api, store } = await interruptDownload();

      await store.getState().refreshCatalog();

      expect(listDeltaQueries(api).map(({ cursor }) => cursor)).toEqual(['1:2', '1:4']);
    });
  });
});
