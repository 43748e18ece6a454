import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../fakes/fake-api';
import { addFakeVideoRoutes } from '../../fakes/fake-video-routes';
import {
  advanceTime,
  changeConnection,
  openSong,
  pressButton,
  renderApp,
} from '../../support/render-app';
import {
  createVideoEnvironment,
  getListedVideoIds,
  openSongDetail,
  toggleSavedVideo,
} from './video-screens';

describe('video list', () => {
  it('searches for the title, the artist and 노래방', async () => {
    const { api } = await openSongDetail();

    expect(api.requests).toContainEqual({
      method: 'GET',
      path: '/videos',
      query: { q: '밤편지 아이유 노래방' },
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
    const removeRoute = environment.api.addRoute('GET', '/videos', () =>
      createErrorResponse(429, 'rate_limited'),
    );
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

it("keeps a row's Folder Picker open when the connection drops", async () => {
  const environment = await openSongDetail();
  await toggleSavedVideo('c');

  await changeConnection(environment, false);

  expect(screen.getByText('Save to folders')).toBeOnTheScreen();
});

describe('Save with favorite', () => {
  beforeEach(async () => {
    await openSongDetail(createVideoEnvironment('abcdef'));
    await toggleSavedVideo('c');
    await pressButton('Save');
  });

  it('saves the video of an unstarred song through the Folder Picker', () => {
    expect(screen.getByHintText('Video c')).toBeChecked();
  });

  it('lists the saved video first', () => {
    expect(getListedVideoIds()).toBe('cabdef');
  });

  it('removes a saved video on the second press', async () => {
    await toggleSavedVideo('c');

    expect(screen.getByHintText('Video c')).not.toBeChecked();
  });

  it('refuses a sixth video', async () => {
    for (const videoId of 'abdef') {
      await toggleSavedVideo(videoId);
    }

    expect(screen.getByText(/Limit reached/)).toBeOnTheScreen();
    expect(screen.getByHintText('Video f')).not.toBeChecked();
  });
});
