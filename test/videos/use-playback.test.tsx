import { act, renderHook } from '@testing-library/react-native';

import { usePlayback } from '../../src/videos/use-playback';
import { VideosContext } from '../../src/videos/videos-context';
import { createVideosStore } from '../../src/videos/videos-store';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { changeAppState } from '../support/change-app-state';
import { advanceTime } from '../support/render-app';
import { buildVideo } from './build-videos';

function renderPlayback(onVideoStart = jest.fn()) {
  const store = createVideosStore(createFakeKeyValueStorage());
  return renderHook(() => usePlayback(buildVideo('a'), onVideoStart), {
    wrapper: ({ children }) => <VideosContext value={store}>{children}</VideosContext>,
  });
}

it.each([
  ['counts a video that starts', ['ready'], 1],
  ['does not count a reload again', ['ready', 'loading', 'ready'], 1],
  ['does not count a blocked video', ['unavailable'], 0],
] as const)('%s', async (_name, statuses, expectedCount) => {
  const onVideoStart = jest.fn();
  const { result } = renderPlayback(onVideoStart);

  for (const status of statuses) {
    await act(async () => result.current.handleStatusChange(status));
  }

  expect(onVideoStart).toHaveBeenCalledTimes(expectedCount);
});

it('does not time out while the app is in the background', async () => {
  const { result } = renderPlayback();

  await changeAppState('background');
  await advanceTime(15_000);
  await changeAppState('active');

  expect(result.current.status).toBe('loading');
});
