import { DAY_MS } from '../../src/storage/cache-expiry';
import { createVideosStore } from '../../src/videos/videos-store';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';

it.each([
  ['keeps a mark across a restart', 6, true],
  ['expires a mark after 7 days', 7, false],
])('%s', async (_name, elapsedDays, isBlocked) => {
  jest.useFakeTimers();
  const storage = createFakeKeyValueStorage();
  await createVideosStore(storage).getState().setVideoBlocked('a', true);
  jest.advanceTimersByTime(elapsedDays * DAY_MS);

  const restartedStore = createVideosStore(storage);
  await restartedStore.getState().loadBlockedVideos();

  expect(restartedStore.getState().blockedVideos.has('a')).toBe(isBlocked);
});

it('marks a video in memory when the disk is full', async () => {
  const storage = createFakeKeyValueStorage();
  storage.failWrites();
  const store = createVideosStore(storage);

  await store.getState().setVideoBlocked('a', true);

  expect(store.getState().blockedVideos.has('a')).toBe(true);
});
