import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorResponse, createJsonResponse } from '../../fakes/fake-api';
import { addFakeVideoRoutes } from '../../fakes/fake-video-routes';
import {
  advanceTime,
  changeConnection,
  openSong,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../support/render-app';
import { buildVideo, buildVideos } from '../../videos/build-videos';
import {
  createVideoEnvironment,
  failSearches,
  getListedVideoIds,
  getPlayingVideoId,
  listSearches,
  openSongDetail,
} from './video-screens';

describe('video list', () => {
  it('searches for the title, the artist and 노래방', async () => {
    const { api } = await openSongDetail();

    expect(api.requests).toContainEqual({
      method: 'GET',
      path: '/videos',
      query: { q: '밤편지 아이유 노래방', automatic: 'true' },
    });
  });

  it('lists the results', async () => {
    await openSongDetail();

    expect(getListedVideoIds()).toBe('abc');
  });

  it('says when the search found nothing', async () => {
    await openSongDetail(createVideoEnvironment(''));

    expect(screen.getByText('No videos found')).toBeOnTheScreen();
  });

  it('shows a skeleton during the search', async () => {
    const environment = createVideoEnvironment();
    addFakeVideoRoutes(environment.api, new Promise(() => {}));
    await openSongDetail(environment);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the connection notice after 15 s without a response', async () => {
    const environment = createVideoEnvironment();
    addFakeVideoRoutes(environment.api, new Promise(() => {}));
    await openSongDetail(environment);

    await advanceTime(15_000);

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen();
  });

  it('lists the videos when a refused search is retried', async () => {
    const environment = createVideoEnvironment();
    const removeRoute = failSearches(environment, 429, 'rate_limited');
    await openSongDetail(environment);
    removeRoute();

    await pressButton('Retry');

    expect(getListedVideoIds()).toBe('abc');
  });

  it('replaces cached results with the connection notice while offline', async () => {
    const environment = await openSongDetail();

    await changeConnection(environment, false);

    expect(screen.getByText('Videos need a connection')).toBeOnTheScreen();
    expect(getListedVideoIds()).toBe('');
  });

  it('searches when the connection returns', async () => {
    const environment = await renderApp(createVideoEnvironment());
    await changeConnection(environment, false);
    await openSong('밤편지');

    await changeConnection(environment, true);

    expect(getListedVideoIds()).toBe('abc');
  });
});

it('shows the endings in which long titles differ in full', async () => {
  const environment = createVideoEnvironment();
  const videos = ['남자키', '여자키'].map((key, index) => ({
    ...buildVideo(String(index)),
    title: `${'아주 긴 제목 '.repeat(10)}${key}`,
  }));
  addFakeVideoRoutes(environment.api, videos);

  await openSongDetail(environment);

  expect(screen.getByText('여자키')).not.toHaveProp('numberOfLines');
});

it("links to the platform's terms", async () => {
  await openSongDetail();

  await pressButton('Terms of service');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://platform.test/terms');
});

it('plays the original at once', async () => {
  const environment = await openSongDetail();

  await pressButton('Listen to the original');

  expect([listSearches(environment).at(-1)?.q, getPlayingVideoId()]).toEqual([
    '밤편지 아이유',
    'a',
  ]);
});

describe('a search that the server refuses', () => {
  async function openWithFailure(status: number, code: string): Promise<void> {
    const environment = createVideoEnvironment();
    failSearches(environment, status, code);
    await openSongDetail(environment);
  }

  it.each([
    [429, 'rate_limited', 'Video search is at its limit'],
    [429, 'video_budget_exhausted', 'Video search is at its limit'],
    [502, 'video_provider_refused', 'Video search is down'],
    [503, 'service_unavailable', 'Video search is down'],
  ])('with %d %s says "%s"', async (status, code, expectedText) => {
    await openWithFailure(status, code);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([429, 502])('with %d still says that videos need a connection', async status => {
    await openWithFailure(status, 'any');

    expect(screen.getByText(/^Videos need a connection/)).toBeOnTheScreen();
  });

  it("links to the platform's own search page", async () => {
    await openWithFailure(429, 'video_budget_exhausted');

    await pressButton('Search on Test Video');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      `https://platform.test/results?q=${encodeURIComponent('밤편지 아이유 노래방')}`,
    );
  });
});

describe('a low daily budget', () => {
  const RESPONSE_DELAY_MS = 5_000;

  async function openWithLowBudget(): Promise<void> {
    const environment = createVideoEnvironment();
    environment.api.addRoute('GET', '/videos', async ({ query }) => {
      await new Promise(resolve => setTimeout(resolve, query.automatic ? RESPONSE_DELAY_MS : 0));
      return query.automatic
        ? createErrorResponse(429, 'video_budget_low')
        : createJsonResponse({ videos: buildVideos('ab') });
    });
    await openSongDetail(environment);
  }

  it('lists the videos on a tap', async () => {
    await openWithLowBudget();
    await advanceTime(RESPONSE_DELAY_MS);

    await pressButton('Find videos');

    expect(getListedVideoIds()).toBe('ab');
  });

  it.each([
    ['after', RESPONSE_DELAY_MS],
    ['before', 0],
  ])('does not stop Play %s the automatic search is refused', async (_name, elapsedMs) => {
    await openWithLowBudget();
    await advanceTime(elapsedMs);

    await pressButton('Play karaoke video');
    await advanceTime(RESPONSE_DELAY_MS);
    await waitUntilIdle();

    expect(getPlayingVideoId()).toBe('a');
  });
});
