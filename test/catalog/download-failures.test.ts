import type { CatalogDelta } from '../../src/api/generated/types.gen';
import { createErrorResponse, createJsonResponse } from '../fakes/fake-api';
import { addFakeCatalogRoutes } from '../fakes/fake-catalog-routes';
import {
  buildSongs,
  createDownloadedFixture,
  listSongs,
  runAfterFirstPage,
} from './catalog-fixture';

const OLD_SONGS = buildSongs(5);
const NEW_SONGS = buildSongs(6, '밤편지');
const PAGE: CatalogDelta = {
  version: 2,
  songs: NEW_SONGS,
  removedSongIds: [],
  totalCount: 6,
  nextCursor: null,
};

async function createOutdatedFixture() {
  const fixture = await createDownloadedFixture(OLD_SONGS);
  fixture.server.publishSongs(NEW_SONGS);
  return { ...fixture, oldValues: new Map(fixture.storage.values) };
}

afterEach(() => jest.useRealTimers());

describe('a failed update', () => {
  describe.each([
    ['status 500', () => createErrorResponse(500, 'internal_error')],
    ['status 409 on every attempt', () => createErrorResponse(409, 'catalog_version_changed')],
    ['truncated JSON', () => new Response(JSON.stringify(PAGE).slice(0, -20))],
    ['an empty body', () => new Response('')],
    ["a captive portal's HTML", () => new Response('<html>Sign in to Wi-Fi</html>')],
    ['an invalid song', () => createJsonResponse({ ...PAGE, songs: [{ id: 'tj-1' }] })],
    ['too few songs', () => createJsonResponse({ ...PAGE, songs: NEW_SONGS.slice(0, 2) })],
    ['pages without an end', () => createJsonResponse({ ...PAGE, nextCursor: '2:0' })],
  ])('after %s', (_description, createResponse) => {
    async function failUpdate() {
      const fixture = await createOutdatedFixture();
      fixture.api.addRoute('GET', '/catalog/delta', createResponse);
      return { ...fixture, result: await fixture.store.getState().refreshCatalog() };
    }

    it('reports a server failure', async () => {
      const { result } = await failUpdate();

      expect(result).toEqual({ status: 'failed', failure: 'server' });
    });

    it('keeps the old catalog', async () => {
      const { storage, store, oldValues } = await failUpdate();

      expect(listSongs(store)).toEqual(OLD_SONGS);
      expect(storage.values).toEqual(oldValues);
    });
  });

  it('keeps the old catalog when the connection is lost between two pages', async () => {
    const { api, store, loadStore } = await createOutdatedFixture();
    runAfterFirstPage(store, () => api.setReachable(false));

    const result = await store.getState().refreshCatalog();

    expect(result).toEqual({ status: 'failed', failure: 'network' });
    expect(listSongs(await loadStore())).toEqual(OLD_SONGS);
  });

  it('keeps the old catalog when the download of another catalogId is interrupted', async () => {
    const { api, store, loadStore } = await createDownloadedFixture(OLD_SONGS);
    addFakeCatalogRoutes(api, { songs: NEW_SONGS, catalogId: 'catalog-2', pageSize: 2 });
    runAfterFirstPage(store, () => api.setReachable(false));

    await store.getState().refreshCatalog();

    expect(listSongs(await loadStore())).toEqual(OLD_SONGS);
  });

  it('keeps the old catalog when a page takes 15 seconds', async () => {
    const { api, store } = await createOutdatedFixture();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    api.addRoute('GET', '/catalog/delta', () => {
      setImmediate(() => jest.advanceTimersByTime(15_000));
      return new Promise(() => {});
    });

    const result = await store.getState().refreshCatalog();

    expect(result).toEqual({ status: 'failed', failure: 'network' });
    expect(listSongs(store)).toEqual(OLD_SONGS);
  });

  it.each([0, 1])(
    'leaves storage as it was when the disk is full after %i writes',
    async writeCount => {
      const { storage, store, oldValues } = await createOutdatedFixture();
      storage.failWrites(writeCount);

      const result = await store.getState().refreshCatalog();

      expect(result).toEqual({ status: 'failed', failure: 'storage' });
      expect(storage.values).toEqual(oldValues);
    },
  );

  it('is reported until a refresh succeeds', async () => {
    const { storage, store } = await createOutdatedFixture();
    storage.failWrites();
    await store.getState().refreshCatalog();
    expect(store.getState().failure).toBe('storage');
    storage.restoreWrites();

    await store.getState().refreshCatalog();

    expect(store.getState().failure).toBeNull();
  });
});
