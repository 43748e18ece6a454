import { createErrorResponse } from '../fakes/fake-api';
import {
  buildSongs,
  createCatalogFixture,
  createDownloadedFixture,
  listChartSongs,
  listDeltaQueries,
  listSongs,
  runAfterFirstPage,
} from './catalog-fixture';

const SONGS = buildSongs(5);
const IMPORTED_SONGS = buildSongs(6, '밤편지');

async function createInterruptedFixture() {
  const fixture = createCatalogFixture(SONGS);
  const store = await fixture.loadStore();
  runAfterFirstPage(store, () => fixture.api.setReachable(false));
  await store.getState().refreshCatalog();
  fixture.api.setReachable(true);
  fixture.api.requests.length = 0;
  return { ...fixture, store: await fixture.loadStore() };
}

describe('the first download', () => {
  it('stores the songs of every page', async () => {
    const { loadStore } = await createDownloadedFixture(SONGS);

    expect(listSongs(await loadStore())).toEqual(SONGS);
  });

  it('provides the charts after the first page', async () => {
    const store = await createCatalogFixture(SONGS).loadStore();
    let chartSongIds: string[] | undefined;
    runAfterFirstPage(store, () => {
      chartSongIds = listChartSongs(store).map(song => song.id);
    });

    await store.getState().refreshCatalog();

    expect(chartSongIds).toEqual(['tj-200']);
  });

  it('reports its progress after each page', async () => {
    const store = await createCatalogFixture(SONGS).loadStore();
    const reports: unknown[] = [];
    store.subscribe(
      (state, previous) => state.progress !== previous.progress && reports.push(state.progress),
    );

    await store.getState().refreshCatalog();

    expect(reports).toEqual([
      { downloadedCount: 2, totalCount: 5 },
      { downloadedCount: 4, totalCount: 5 },
      null,
    ]);
  });

  it('is shared by concurrent refreshes', async () => {
    const { api, loadStore } = createCatalogFixture(buildSongs(1));
    const { refreshCatalog } = (await loadStore()).getState();

    await Promise.all([refreshCatalog(), refreshCatalog()]);

    expect(api.requests.map(({ path }) => path)).toEqual([
      '/catalog/meta',
      '/catalog/delta',
      '/catalog/lists',
    ]);
  });

  it('restarts when an import invalidates its cursor', async () => {
    const { server, loadStore } = createCatalogFixture(SONGS);
    const store = await loadStore();
    runAfterFirstPage(store, () => server.publishSongs(IMPORTED_SONGS));

    await store.getState().refreshCatalog();

    expect(listSongs(store)).toEqual(IMPORTED_SONGS);
  });

  it('succeeds for an empty catalog', async () => {
    const store = await createCatalogFixture([]).loadStore();

    expect(await store.getState().refreshCatalog()).toEqual({ status: 'succeeded' });
  });
});

describe('an interrupted first download', () => {
  it('requests only the remaining pages after a restart', async () => {
    const { api, store } = await createInterruptedFixture();

    await store.getState().refreshCatalog();

    expect(listDeltaQueries(api).map(({ cursor }) => cursor)).toEqual(['1:2', '1:4']);
    expect(listSongs(store)).toEqual(SONGS);
  });

  it('counts the stored songs in its progress', async () => {
    const { store } = await createInterruptedFixture();
    let firstProgress: unknown;
    runAfterFirstPage(store, () => {
      firstProgress = store.getState().progress;
    });

    await store.getState().refreshCatalog();

    expect(firstProgress).toEqual({ downloadedCount: 4, totalCount: 5 });
  });

  it('starts again when the server has a new version', async () => {
    const { server, store } = await createInterruptedFixture();
    server.publishSongs(IMPORTED_SONGS);

    await store.getState().refreshCatalog();

    expect(listSongs(store)).toEqual(IMPORTED_SONGS);
  });

  it.each([409, 422])('starts again when its cursor is rejected with status %i', async status => {
    const { api, store } = await createInterruptedFixture();
    const removeRoute = api.addRoute('GET', '/catalog/delta', () => {
      removeRoute();
      return createErrorResponse(status, 'invalid_cursor');
    });

    await store.getState().refreshCatalog();

    expect(listDeltaQueries(api).map(({ cursor }) => cursor)).toEqual([
      '1:2',
      undefined,
      '1:2',
      '1:4',
    ]);
  });
});
