import {
  buildSongs,
  createCatalogFixture,
  createDownloadedFixture,
  listSongs,
  runAfterFirstPage,
} from './catalog-fixture';

const SONGS = buildSongs(5);

describe('clearCache', () => {
  it('removes every cache key and no other key', async () => {
    const { storage, store } = await createDownloadedFixture(SONGS);
    await storage.setMany({
      'cache/videos/tj-1': '{}',
      'pinned-lyrics/tj-1': '{}',
      settings: '{}',
    });

    await store.getState().clearCache();

    expect([...storage.values.keys()]).toEqual(['pinned-lyrics/tj-1', 'settings']);
  });

  it('removes the catalog from memory', async () => {
    const { store } = await createDownloadedFixture(SONGS);

    await store.getState().clearCache();

    expect(store.getState().catalog).toBeNull();
  });

  it('cancels a download without waiting for its response', async () => {
    const { api, storage, loadStore } = createCatalogFixture(SONGS);
    const store = await loadStore();
    const refresh = store.getState().refreshCatalog();
    await new Promise(reportRequest =>
      runAfterFirstPage(store, () =>
        api.addRoute('GET', '/catalog/delta', request => new Promise(() => reportRequest(request))),
      ),
    );

    await store.getState().clearCache();

    expect(await refresh).toEqual({ status: 'cancelled' });
    expect(storage.values.size).toBe(0);
  }, 10_000);

  it('lets the next refresh download everything after a cancelled one', async () => {
    const { loadStore } = createCatalogFixture(SONGS);
    const store = await loadStore();
    const { clearCache, refreshCatalog } = store.getState();
    runAfterFirstPage(store, clearCache);
    await refreshCatalog();

    await refreshCatalog();

    expect(listSongs(await loadStore())).toEqual(SONGS);
  });
});
