import type { StoreApi } from 'zustand/vanilla';

import { createCatalogStore, type CatalogState } from '../../src/catalog/catalog-store';
import type { Song } from '../../src/api/generated/types.gen';
import { decodeShard } from '../../src/catalog/shard';
import type { Song as StoredSong } from '../../src/songs/song';
import { createFakeApi, type FakeApi } from '../fakes/fake-api';
import { addFakeCatalogRoutes, type FakeCatalog } from '../fakes/fake-catalog-routes';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from '../fakes/fake-key-value-storage';
import { buildSong } from '../support/build-song';

type CatalogStore = StoreApi<CatalogState>;

interface CatalogFixture {
  api: FakeApi;
  server: FakeCatalog;
  storage: FakeKeyValueStorage;
  /** Returns a new store that has read `storage`, as after an app launch. */
  loadStore(): Promise<CatalogStore>;
}

/** Returns songs numbered 200, 400, 600 and so on, which span several shards. The first is in a chart. */
export function buildSongs(songCount: number, title = '사랑했지만'): Song[] {
  return Array.from({ length: songCount }, (_, index) =>
    buildSong({ number: String((index + 1) * 200), title, chartTags: index === 0 ? ['new'] : [] }),
  );
}

export function createCatalogFixture(songs: Song[], pageSize = 2): CatalogFixture {
  const api = createFakeApi();
  const server = addFakeCatalogRoutes(api, { songs, pageSize });
  const storage = createFakeKeyValueStorage();

  async function loadStore(): Promise<CatalogStore> {
    const store = createCatalogStore({ apiClient: api.client, keyValueStorage: storage });
    await store.getState().loadCatalog(null);
    return store;
  }

  return { api, server, storage, loadStore };
}

/** Returns a fixture whose `store` has downloaded `songs`, with an empty request log. */
export async function createDownloadedFixture(
  songs: Song[],
  pageSize?: number,
): Promise<CatalogFixture & { store: CatalogStore }> {
  const fixture = createCatalogFixture(songs, pageSize);
  const store = await fixture.loadStore();
  await store.getState().refreshCatalog();
  fixture.api.requests.length = 0;
  return { ...fixture, store };
}

export function sortSongs(songs: readonly StoredSong[]): StoredSong[] {
  return [...songs].sort((left, right) => left.id.localeCompare(right.id, 'en', { numeric: true }));
}

export function listChartSongs(store: CatalogStore): StoredSong[] {
  return sortSongs(
    [...(store.getState().catalog?.chartsByBrand.values() ?? [])].flatMap(decodeShard),
  );
}

export function listSongs(store: CatalogStore): StoredSong[] {
  const brandShards = [...(store.getState().catalog?.shardsByBrand.values() ?? [])];
  return sortSongs(brandShards.flatMap(shards => [...shards.values()].flatMap(decodeShard)));
}

export function listDeltaQueries(api: FakeApi): Record<string, string>[] {
  return api.requests.filter(({ path }) => path === '/catalog/delta').map(({ query }) => query);
}

/** Calls `action` once, between the first and the second page of the next download. */
export function runAfterFirstPage(store: CatalogStore, action: () => void): void {
  const unsubscribe = store.subscribe(({ progress }) => {
    if (progress !== null) {
      unsubscribe();
      action();
    }
  });
}
