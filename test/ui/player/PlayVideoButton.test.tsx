import { screen } from '@testing-library/react-native';

import { addFakeVideoRoutes } from '../../fakes/fake-video-routes';
import { advanceTime, changeConnection, pressButton } from '../../support/render-app';
import { buildVideos } from '../../videos/build-videos';
import {
  createVideoEnvironment,
  getPlayingVideoId,
  openSongDetail,
  reportPlayerStatus,
  selectVideo,
  toggleSavedVideo,
} from './video-screens';

const SEARCH_DURATION_MS = 5_000;

async function openSongDetailWithSlowSearch(): Promise<void> {
  const environment = createVideoEnvironment();
  addFakeVideoRoutes(
    environment.api,
    new Promise(resolve => setTimeout(() => resolve(buildVideos('ab')), SEARCH_DURATION_MS)),
  );
  await openSongDetail(environment);
}

it('plays the first result', async () => {
  await openSongDetail();

  await pressButton('Play karaoke video');

  expect(getPlayingVideoId()).toBe('a');
});

it('prefers a saved video', async () => {
  await openSongDetail();
  await toggleSavedVideo('c');
  await pressButton('Save');

  await pressButton('Play karaoke video');

  expect(getPlayingVideoId()).toBe('c');
});

it('skips a blocked video', async () => {
  await openSongDetail();
  await selectVideo('a');
  await reportPlayerStatus('unavailable');
  await pressButton('Back');

  await pressButton('Play karaoke video');

  expect(getPlayingVideoId()).toBe('b');
});

it('plays as soon as a pending search completes', async () => {
  await openSongDetailWithSlowSearch();

  await pressButton('Play karaoke video');
  await advanceTime(SEARCH_DURATION_MS);

  expect(getPlayingVideoId()).toBe('a');
});

it('does not play after the user left during the search', async () => {
  await openSongDetailWithSlowSearch();

  await pressButton('Play karaoke video');
  await pressButton('Back');
  await advanceTime(SEARCH_DURATION_MS);

  expect(getPlayingVideoId()).toBeUndefined();
});

it('moves on when the first result turns out to be blocked', async () => {
  await openSongDetail();
  await pressButton('Play karaoke video');

  await reportPlayerStatus('unavailable');

  expect(getPlayingVideoId()).toBe('b');
});

it('stops at the last video when all are blocked', async () => {
  await openSongDetail(createVideoEnvironment('ab'));
  await pressButton('Play karaoke video');

  await reportPlayerStatus('unavailable');
  await reportPlayerStatus('unavailable');

  expect(screen.getByRole('alert')).toHaveTextContent("This video can't play here");
});

it('says when the song has no video', async () => {
  await openSongDetail(createVideoEnvironment(''));

  await pressButton('Play karaoke video');

  expect(screen.getByRole('alert')).toHaveTextContent('No videos found');
});

describe('offline', () => {
  it('says that videos need a connection', async () => {
    await changeConnection(await openSongDetail(), false);

    await pressButton('Play karaoke video');

    expect(screen.getByRole('alert')).toHaveTextContent('Videos need a connection');
  });

  it('plays when the connection returns', async () => {
    const environment = await openSongDetail();
    await changeConnection(environment, false);
    await pressButton('Play karaoke video');

    await changeConnection(environment, true);

    expect(getPlayingVideoId()).toBe('a');
  });
});
