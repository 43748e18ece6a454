import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../../src/services/ServicesContext';
import { usePlayback } from '../../src/videos/use-playback';
import { VideosProvider } from '../../src/videos/VideosProvider';
import { changeAppState } from '../support/change-app-state';
import { createTestEnvironment } from '../support/create-test-environment';
import { advanceTime } from '../support/render-app';
import { buildVideo } from './build-videos';

function renderPlayback(onVideoStart = jest.fn()) {
  const { services } = createTestEnvironment();
  return renderHook(() => usePlayback(buildVideo('a'), onVideoStart), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <VideosProvider>{children}</VideosProvider>
      </ServicesContext>
    ),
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
