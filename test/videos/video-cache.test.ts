import { DAY_MS } from '../../src/storage/cache-expiry';
import { removeExpiredVideoCaches, loadSongVideos } from '../../src/videos/video-cache';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { buildSong } from '../support/build-song';
import { buildVideos } from './build-videos';

const SONG = buildSong({ number: '1' });

/** The first search returns `firstVideoIds`, and every later one returns video `b`. */
function createServices(firstVideoIds = 'a') {
  const search = jest
    .fn()
    .mockResolvedValueOnce(buildVideos(firstVideoIds))
    .mockResolvedValue(buildVideos('b'));
  return { keyValueStorage: createFakeKeyValueStorage(), videoSearch: { search } };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['serves the cache until it is 7 days old', 7 * DAY_MS - 1, 'a'],
  ['searches again after 7 days', 7 * DAY_MS, 'b'],
  ['searches again after the clock moved back a year', -365 * DAY_MS, 'b'],
])('%s', async (_name, elapsedMs, expectedVideoIds) => {
  const services = createServices();
  await loadSongVideos(services, SONG);

  jest.setSystemTime(Date.now() + elapsedMs);

  expect(await loadSongVideos(services, SONG)).toEqual(buildVideos(expectedVideoIds));
});

it('does not cache an empty result', async () => {
  const services = createServices('');
  await loadSongVideos(services, SONG);

  expect(await loadSongVideos(services, SONG)).toEqual(buildVideos('b'));
});

it('searches when the cache entry is corrupt', async () => {
  const services = createServices();
  services.keyValueStorage.values.set('cache/videos/tj-1', '{"schemaVersion":1,"val');

  expect(await loadSongVideos(services, SONG)).toEqual(buildVideos('a'));
});

it('returns the results when the disk is full', async () => {
  const services = createServices();
  services.keyValueStorage.failWrites();

  expect(await loadSongVideos(services, SONG)).toEqual(buildVideos('a'));
});

it('removes only expired video caches', async () => {
  const services = createServices();
  services.keyValueStorage.values.set('settings', '{}');
  await loadSongVideos(services, SONG);
  jest.advanceTimersByTime(7 * DAY_MS);
  await loadSongVideos(services, buildSong({ number: '2' }));

  await removeExpiredVideoCaches(services.keyValueStorage);

  expect(await services.keyValueStorage.getAllKeys()).toEqual(['settings', 'cache/videos/tj-2']);
});
