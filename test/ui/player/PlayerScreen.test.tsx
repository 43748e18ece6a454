import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { advanceTime, pressButton } from '../../support/render-app';
import {
  getListedVideoIds,
  getPlayingVideoId,
  openSongDetail,
  reportPlayerStatus,
  selectVideo,
} from './video-screens';

const BLOCKED_TEXT = "This video can't play here";

beforeEach(async () => {
  await openSongDetail();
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

it('reports a connection problem when the player is silent for 15 s', async () => {
  await advanceTime(15_000);

  expect(screen.getByText('Videos need a connection')).toBeOnTheScreen();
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

    expect(screen.getByText("Couldn't open the video")).toBeOnTheScreen();
  });
});
