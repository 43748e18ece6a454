import { act, renderHook } from '@testing-library/react-native';

import { usePlayback } from '../../src/videos/use-playback';
import { VideosContext } from '../../src/videos/videos-context';
import { createVideosStore } from '../../src/videos/videos-store';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { buildVideo } from './build-videos';

it.each([
  ['counts a video that starts', ['ready'], 1],
  ['does not count a reload again', ['ready', 'loading', 'ready'], 1],
  ['does not count a blocked video', ['unavailable'], 0],
] as const)('%s', async (_name, statuses, expectedCount) => {
  const onVideoStart = jest.fn();
  const store = createVideosStore(createFakeKeyValueStorage());
  const { result } = renderHook(() => usePlayback(buildVideo('a'), onVideoStart), {
    wrapper: ({ children }) => <VideosContext value={store}>{children}</VideosContext>,
  });

  for (const status of statuses) {
    await act(async () => result.current.handleStatusChange(status));
  }

  expect(onVideoStart).toHaveBeenCalledTimes(expectedCount);
});
