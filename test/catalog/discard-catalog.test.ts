import {
  buildSongs,
  createCatalogFixture,
  createDownloadedFixture,
  listSongs,
  runAfterFirstPage,
} from './catalog-fixture';

const SONGS = buildSongs(5);

describe('discardCatalog', () => {
  it('leaves no catalog for the next launch', async () => {
    const { store, loadStore } = await createDownloadedFixture(SONGS);

    await store.getState().discardCatalog();

    expect((await loadStore()).getState().catalog).toBeNull();
  });

  it('removes the catalog from memory', async () => {
    const { store } = await createDownloadedFixture(SONGS);

    await store.getState().discardCatalog();

    expect(store.getState().catalog).toBeNull();
  });

  it('cancels a download without waiting for its response', async () => {
    const { api, loadStore } = createCatalogFixture(SONGS);
    const store = await loadStore();
    const refresh = store.getState().refreshCatalog();
    await new Promise(reportRequest =>
      runAfterFirstPage(store, () =>
        api.addRoute('GET', '/catalog/delta', request => new Promise(() => reportRequest(request))),
      ),
    );

    await store.getState().discardCatalog();

    expect(await refresh).toEqual({ status: 'cancelled' });
  }, 10_000);

  it('lets the next refresh download everything after a cancelled one', async () => {
    const { loadStore } = createCatalogFixture(SONGS);
    const store = await loadStore();
    const { discardCatalog, refreshCatalog } = store.getState();
    runAfterFirstPage(store, discardCatalog);
    await refreshCatalog();

    await refreshCatalog();

    expect(listSongs(await loadStore())).toEqual(SONGS);
  });
});
