import type { LyricsDependencies } from '../../src/lyrics/load-lyrics';
import { DAY_MS } from '../../src/storage/cache-expiry';
import { createFakeApi, type FakeApi } from '../fakes/fake-api';
import { addFakeCatalogRoutes } from '../fakes/fake-catalog-routes';
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from '../fakes/fake-key-value-storage';
import { buildSong } from '../support/build-song';

export const ARIRANG = buildSong({
  number: '1',
  title: '아리랑',
  artist: '민요',
  updatedAt: '2020-01-01T00:00:00Z',
});

export interface LyricsFixture extends LyricsDependencies {
  api: FakeApi;
  keyValueStorage: FakeKeyValueStorage;
  lyricsBySongId: Record<string, string>;
}

export function createLyricsFixture(lyricsBySongId: Record<string, string>): LyricsFixture {
  const api = createFakeApi();
  addFakeCatalogRoutes(api, { songs: [], lyricsBySongId });
  return {
    api,
    apiClient: api.client,
    keyValueStorage: createFakeKeyValueStorage(),
    lyricsBySongId,
  };
}

/** Requires fake timers. */
export function advanceDays(dayCount: number): void {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}
