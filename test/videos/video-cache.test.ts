import { DAY_MS } from '../../src/storage/cache-expiry';
import { removeExpiredVideoCaches, loadSongVideos } from '../../src/videos/video-cache';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { TEST_PLATFORM } from '../fakes/fake-video-routes';
import { buildVideos } from './build-videos';

/** The first search returns `firstVideoIds`, and every later one returns video `b`. */
function createCache(firstVideoIds = 'a') {
  const storage = createFakeKeyValueStorage();
  const searchVideos = jest
    .fn()
    .mockResolvedValueOnce(buildVideos(firstVideoIds))
    .mockResolvedValue(buildVideos('b'));
  const loadVideos = (overrides: Partial<Parameters<typeof loadSongVideos>[1]> = {}) =>
    loadSongVideos(storage, { songId: 'tj-1', query: '밤편지', searchVideos, ...overrides });
  return { storage, loadVideos };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['serves the cache until it is 7 days old', 7 * DAY_MS - 1, 'a'],
  ['searches again after 7 days', 7 * DAY_MS, 'b'],
  ['searches again after the clock moved back a year', -365 * DAY_MS, 'b'],
])('%s', async (_name, elapsedMs, expectedVideoIds) => {
  const { loadVideos } = createCache();
  await loadVideos();

  jest.setSystemTime(Date.now() + elapsedMs);

  expect(await loadVideos()).toEqual(buildVideos(expectedVideoIds));
});

it("searches again when the videos exceed the platform's maximum age", async () => {
  jest.setSystemTime(new Date('2027-01-03T00:00:00Z'));
  const { loadVideos } = createCache();
  await loadVideos();

  expect(await loadVideos({ platform: { ...TEST_PLATFORM, maxAgeDays: 2 } })).toEqual(
    buildVideos('b'),
  );
});

it("searches again when the song's query changed", async () => {
  const { loadVideos } = createCache();
  await loadVideos();

  expect(await loadVideos({ query: '다른 곡' })).toEqual(buildVideos('b'));
});

it('does not cache an empty result', async () => {
  const { loadVideos } = createCache('');
  await loadVideos();

  expect(await loadVideos()).toEqual(buildVideos('b'));
});

it('searches when the cache entry is corrupt', async () => {
  const { storage, loadVideos } = createCache();
  storage.values.set('cache/videos/tj-1', '{"schemaVersion":1,"val');

  expect(await loadVideos()).toEqual(buildVideos('a'));
});

it('returns the results when the disk is full', async () => {
  const { storage, loadVideos } = createCache();
  storage.failWrites();

  expect(await loadVideos()).toEqual(buildVideos('a'));
});

it('removes only expired video caches', async () => {
  const { storage, loadVideos } = createCache();
  storage.values.set('settings', '{}');
  await loadVideos();
  jest.advanceTimersByTime(7 * DAY_MS);
  await loadVideos({ songId: 'tj-2' });

  await removeExpiredVideoCaches(storage);

  expect(await storage.getAllKeys()).toEqual(['settings', 'cache/videos/tj-2']);
});
