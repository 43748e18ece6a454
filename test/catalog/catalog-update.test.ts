import fc from 'fast-check';

import { CHART_TAGS } from '../../src/songs/song';
import { createJsonResponse } from '../fakes/fake-api';
import { addFakeCatalogRoutes } from '../fakes/fake-catalog-routes';
import { buildSong } from '../support/build-song';
import {
  buildSongs,
  createDownloadedFixture,
  listChartSongs,
  listDeltaQueries,
  listSongs,
  sortSongs,
} from './catalog-fixture';

const SONGS = buildSongs(5);
const OTHER_SONGS = buildSongs(5, '밤편지');

const catalogArbitrary = fc.uniqueArray(
  fc
    .record({
      brand: fc.constantFrom('TJ', 'KY'),
      number: fc.constantFrom('1', '2', '999', '1000', '1001', '48879', '999999999'),
      title: fc.constantFrom('밤편지', 'A|B "🎤"'),
      chartTags: fc.subarray([...CHART_TAGS], { maxLength: 1 }),
    })
    .map(buildSong),
  { selector: song => song.id },
);

describe('refreshing a complete catalog', () => {
  it('requests no delta when the version is unchanged', async () => {
    const { api, store } = await createDownloadedFixture(SONGS);

    await store.getState().refreshCatalog();

    expect(api.requests.map(({ path }) => path)).toEqual(['/catalog/meta']);
  });

  it('requests the changes since the stored version', async () => {
    const { api, server, store } = await createDownloadedFixture(SONGS);
    server.publishSongs(buildSongs(6));

    await store.getState().refreshCatalog();

    expect(listDeltaQueries(api)).toEqual([{ since: '1' }]);
  });

  it('does not write the songs of distant numbers again', async () => {
    const { server, storage, store } = await createDownloadedFixture(SONGS);
    const setMany = jest.spyOn(storage, 'setMany');
    server.publishSongs([...SONGS, buildSong({ number: '48879', title: '밤편지' })]);

    await store.getState().refreshCatalog();

    expect(JSON.stringify(setMany.mock.calls)).not.toContain('사랑했지만');
  });

  it('downloads everything from a server with another catalogId', async () => {
    const { api, store } = await createDownloadedFixture(SONGS);
    addFakeCatalogRoutes(api, { songs: OTHER_SONGS, catalogId: 'catalog-2' });

    await store.getState().refreshCatalog();

    expect(listSongs(store)).toEqual(OTHER_SONGS);
  });

  it('downloads everything when the stored version is ahead of the server', async () => {
    const { api, server, store } = await createDownloadedFixture(SONGS);
    server.publishSongs(OTHER_SONGS);
    await store.getState().refreshCatalog();
    addFakeCatalogRoutes(api, { songs: SONGS });

    await store.getState().refreshCatalog();

    expect(listSongs(store)).toEqual(SONGS);
  });

  it("downloads everything when the delta does not produce the server's song count", async () => {
    const { api, store } = await createDownloadedFixture(SONGS);
    const restoredServer = addFakeCatalogRoutes(api, { songs: buildSongs(2) });
    restoredServer.publishSongs(buildSongs(3));

    await store.getState().refreshCatalog();

    expect(listSongs(store)).toEqual(buildSongs(3));
  });

  it('takes the newer version when an import follows the meta request', async () => {
    const { api, server, store } = await createDownloadedFixture(SONGS);
    server.publishSongs(buildSongs(6));
    const removeRoute = api.addRoute('GET', '/catalog/meta', () => {
      removeRoute();
      const response = createJsonResponse(server.getMeta());
      server.publishSongs(buildSongs(7));
      return response;
    });

    await store.getState().refreshCatalog();

    expect(store.getState().catalog?.summary).toMatchObject({ version: 3, songCount: 7 });
  });

  it('stores the same songs and charts after any deltas as after a full download', async () => {
    const property = fc.asyncProperty(
      fc.array(catalogArbitrary, { maxLength: 3 }),
      catalogArbitrary,
      async (earlierCatalogs, finalSongs) => {
        const incremental = await createDownloadedFixture([], 4);
        for (const songs of [...earlierCatalogs, finalSongs]) {
          incremental.server.publishSongs(songs);
          await incremental.store.getState().refreshCatalog();
        }
        const store = await incremental.loadStore();
        const { store: expectedStore } = await createDownloadedFixture(finalSongs, 100);

        expect(listDeltaQueries(incremental.api)).not.toContainEqual({ since: '0' });
        expect(listSongs(store)).toEqual(listSongs(expectedStore));
        expect(listChartSongs(store)).toEqual(
          sortSongs(finalSongs.filter(song => song.chartTags.length > 0)),
        );
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
