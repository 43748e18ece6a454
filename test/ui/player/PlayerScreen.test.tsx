import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import type { TestEnvironment } from '../../support/create-test-environment';
import {
  advanceTime,
  changeConnection,
  openSong,
  openTab,
  pressButton,
} from '../../support/render-app';
import {
  createFavoriteEnvironment,
  getListedVideoIds,
  getPlayingVideoId,
  listSearches,
  openSongDetail,
  reportPlayerStatus,
  selectVideo,
} from './video-screens';

const BLOCKED_TEXT = "This video can't play here";

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await openSongDetail(await createFavoriteEnvironment({ keyOffset: -2 }));
  await selectVideo('b');
});

it('plays the selected video', () => {
  expect(getPlayingVideoId()).toBe('b');
});

it('lists the other videos', () => {
  expect(getListedVideoIds()).toBe('ac');
});

it('labels the number with its brand', () => {
  expect(screen.getByText('TJ')).toBeOnTheScreen();
});

it("shows the user's key", () => {
  expect(screen.getByText(/Key −2/)).toBeOnTheScreen();
});

it('names the video platform', () => {
  expect(screen.getByText('노래방 반주 · Test Video')).toBeOnTheScreen();
});

describe('Listen to the original', () => {
  beforeEach(() => pressButton('Listen to the original'));

  it('searches without 노래방', () => {
    expect(listSearches(environment).at(-1)).toEqual({ q: '밤편지 아이유' });
  });

  it('plays the first result', () => {
    expect(getPlayingVideoId()).toBe('a');
  });

  it('offers no saving, so that a saved video is always a karaoke track', () => {
    expect(screen.queryByLabelText('Save with favorite')).toBeNull();
  });

  it('returns to the karaoke videos', async () => {
    await pressButton('Play karaoke video');

    expect(screen.getByHintText('Video a')).toBeOnTheScreen();
  });
});

describe('when the connection drops', () => {
  it('keeps a playing video', async () => {
    await reportPlayerStatus('ready');

    await changeConnection(environment, false);

    expect(getPlayingVideoId()).toBe('b');
  });

  it('says at once that a loading video will play later', async () => {
    await changeConnection(environment, false);

    expect(screen.getByText("This one will play when you're back online.")).toBeOnTheScreen();
  });

  it('offers no Retry, which could do nothing', async () => {
    await reportPlayerStatus('failed');

    await changeConnection(environment, false);

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('loads a failed video again on reconnection', async () => {
    await reportPlayerStatus('failed');
    await changeConnection(environment, false);

    await changeConnection(environment, true);

    expect(getPlayingVideoId()).toBe('b');
  });
});

it('switches to another listed video', async () => {
  await selectVideo('c');

  expect(getPlayingVideoId()).toBe('c');
});

it('returns to Song Detail with one Back after switching videos', async () => {
  await selectVideo('c');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Play karaoke video' })).toBeOnTheScreen();
});

it('unmounts the video on Back', async () => {
  await pressButton('Back');

  expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
});

it('shows a loading indicator at first', () => {
  expect(screen.getByLabelText('Loading video')).toBeOnTheScreen();
});

it('hides the loading indicator once the player is ready', async () => {
  await reportPlayerStatus('ready');

  expect(screen.queryByLabelText('Loading video')).toBeNull();
});

it('reports a load failure when the player is silent for 15 s', async () => {
  await advanceTime(15_000);

  expect(screen.getByText("Couldn't load this video")).toBeOnTheScreen();
});

it('does not time out once the player is ready', async () => {
  await reportPlayerStatus('ready');

  await advanceTime(15_000);

  expect(getPlayingVideoId()).toBe('b');
});

describe('after a load failure', () => {
  beforeEach(() => reportPlayerStatus('failed'));

  it('loads the video again on Retry', async () => {
    await pressButton('Retry');

    expect(getPlayingVideoId()).toBe('b');
  });

  it('offers the next video', async () => {
    await pressButton('Next video');

    expect(getPlayingVideoId()).toBe('c');
  });

  it('does not mark the row', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Video b, 노래방 반주' })).toBeOnTheScreen();
  });
});

describe('when the video is blocked', () => {
  beforeEach(() => reportPlayerStatus('unavailable'));

  it('announces the error to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(BLOCKED_TEXT);
  });

  it('replaces the video with an explanation', () => {
    expect(screen.getByText(BLOCKED_TEXT)).toBeOnTheScreen();
    expect(getPlayingVideoId()).toBeUndefined();
  });

  it('marks its row on Song Detail', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: `Video b, ${BLOCKED_TEXT}` })).toBeOnTheScreen();
  });

  it('loses its mark on Clear cache', async () => {
    await pressButton('Back');
    await pressButton('Back');
    await openTab('Settings');

    await pressButton(/^Clear cache/);
    await pressButton('Clear cache');
    await openTab('Charts');
    await openSong('밤편지');

    expect(screen.getByRole('button', { name: 'Video b, 노래방 반주' })).toBeOnTheScreen();
  });

  it('removes the mark when the video plays later', async () => {
    await pressButton('Back');
    await selectVideo('b');

    await reportPlayerStatus('ready');
    await pressButton('Back');

    expect(screen.queryByText(BLOCKED_TEXT)).toBeNull();
  });

  it('offers the next video', async () => {
    await pressButton('Next video');

    expect(getPlayingVideoId()).toBe('c');
  });

  it('offers to open it outside the app', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

    await pressButton('Open outside the app');

    expect(Linking.openURL).toHaveBeenLastCalledWith('http://api.test/videos/b/watch');
  });

  it('says when no other app can open it', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

    await pressButton('Open outside the app');

    expect(screen.getByText("Couldn't open the link")).toBeOnTheScreen();
  });
});
