import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../../src/services/ServicesContext';
import { usePlayback } from '../../src/videos/use-playback';
import { VideosProvider } from '../../src/videos/VideosProvider';
import { changeAppState } from '../support/change-app-state';
import { createTestEnvironment } from '../support/create-test-environment';
import { advanceTime } from '../support/render-app';
import { buildVideo } from './build-videos';

function renderPlayback() {
  const { services } = createTestEnvironment();
  const queryClient = new QueryClient();
  const counter = { playCount: 0 };
  const playCounter = {
    recordPlay: () => counter.playCount++,
    revokePlay: () => counter.playCount--,
  };
  const { result } = renderHook(
    () =>
      usePlayback(
        { videos: [], status: 'success' },
        { initialVideo: buildVideo('a'), playCounter, isSuspended: false },
      ),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <VideosProvider>{children}</VideosProvider>
          </QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
  return { result, counter };
}

it.each([
  ['counts a video that plays for 5 s', ['ready'], 5_000, 1],
  ['does not count a shorter play', ['ready'], 4_999, 0],
  ['does not count a reload again', ['ready', 'loading', 'ready'], 5_000, 1],
  ['does not count a blocked video', ['unavailable'], 5_000, 0],
  ['does not count a video that is ready and then blocked', ['ready', 'unavailable'], 1_000, 0],
  ['takes back a play that is blocked later', ['ready', 'unavailable'], 30_000, 0],
] as const)('%s', async (_name, statuses, statusDurationMs, expectedCount) => {
  const { result, counter } = renderPlayback();

  for (const status of statuses) {
    await act(async () => result.current.handleStatusChange(status));
    await advanceTime(statusDurationMs);
  }

  expect(counter.playCount).toBe(expectedCount);
});

it('does not time out while the app is in the background', async () => {
  const { result } = renderPlayback();

  await changeAppState('background');
  await advanceTime(15_000);
  await changeAppState('active');

  expect(result.current.status).toBe('loading');
});
