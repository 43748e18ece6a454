import { act, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { BackHandler, Dimensions } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { showToast } from '../../../src/ui/components/show-toast';
import { PlayerScreen } from '../../../src/ui/player/PlayerScreen';
import { buildSong } from '../../support/build-song';
import { advanceTime, pressButton, waitUntilIdle } from '../../support/render-app';
import { buildVideo } from '../../videos/build-videos';
import {
  getPlayingVideoId,
  openSongDetail,
  reportPlayerStatus,
  selectVideo,
  toggleSavedVideo,
} from './video-screens';

const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };

async function resizeWindow(window: typeof PORTRAIT): Promise<void> {
  act(() => Dimensions.set({ window }));
  await waitUntilIdle();
}

async function pressHardwareBack(): Promise<void> {
  const [, handleBackPress] = jest.mocked(BackHandler.addEventListener).mock.lastCall!;
  await act(async () => handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));
  await waitUntilIdle();
}

function getNativeScreenProps() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!.props;
}

function isFullScreen(): boolean {
  return screen.queryByRole('button', { name: 'Exit full screen' }) !== null;
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  Dimensions.set({ window: PORTRAIT });
  await openSongDetail();
  await selectVideo('a');
  await reportPlayerStatus('ready');
});

it('lets the Player rotate', () => {
  expect(getNativeScreenProps().screenOrientation).toBe('default');
});

it('locks the screen below the Player to portrait', async () => {
  await pressButton('Back');

  expect(getNativeScreenProps().screenOrientation).toBe('portrait_up');
});

it('enters full screen in landscape', async () => {
  await resizeWindow(LANDSCAPE);

  expect(isFullScreen()).toBe(true);
});

it('leaves full screen in portrait', async () => {
  await resizeWindow(LANDSCAPE);

  await resizeWindow(PORTRAIT);

  expect(isFullScreen()).toBe(false);
});

it('requests landscape and hides the system bars on Full screen', async () => {
  await pressButton('Full screen');

  expect(getNativeScreenProps()).toMatchObject({
    screenOrientation: 'landscape',
    statusBarHidden: true,
    navigationBarHidden: true,
    homeIndicatorHidden: true,
  });
});

it('keeps the same video player mounted across a rotation', async () => {
  const player = screen.getByTestId('video-player');

  await resizeWindow(LANDSCAPE);

  expect(screen.getByTestId('video-player')).toBe(player);
});

describe('after Exit full screen on a phone that is held sideways', () => {
  beforeEach(async () => {
    await resizeWindow(LANDSCAPE);
    await pressButton('Exit full screen');
  });

  it('stays out of full screen', async () => {
    await advanceTime(60_000);

    expect(isFullScreen()).toBe(false);
  });

  it('forces no rotation, which the phone would later reverse', () => {
    expect(getNativeScreenProps().screenOrientation).toBe('default');
  });

  it('enters full screen on the next rotation', async () => {
    await resizeWindow(PORTRAIT);
    await resizeWindow(LANDSCAPE);

    expect(isFullScreen()).toBe(true);
  });
});

it('hides a toast, which would cover the player', async () => {
  await toggleSavedVideo('a');
  await pressButton('Save');

  await resizeWindow(LANDSCAPE);

  expect(screen.queryByText('Video saved')).toBeNull();
});

it('leaves room beside the video for a later toast, until that hides', async () => {
  await resizeWindow(LANDSCAPE);

  act(() => showToast({ icon: Check, message: 'Ads removed' }));
  await waitUntilIdle();
  const isFullScreenDuringToast = isFullScreen();
  await advanceTime(5_000);

  expect([isFullScreenDuringToast, isFullScreen()]).toEqual([false, true]);
});

it('stays in full screen when the song changes', async () => {
  await pressButton('Full screen');
  const { navigation } = screen.UNSAFE_getByType(PlayerScreen).props;

  act(() => navigation.replaceParams({ source: { song: buildSong() }, video: buildVideo('z') }));
  await waitUntilIdle();

  expect([isFullScreen(), getPlayingVideoId()]).toEqual([true, 'z']);
});

it('leaves only full screen on the first hardware Back', async () => {
  await resizeWindow(LANDSCAPE);

  await pressHardwareBack();

  expect(isFullScreen()).toBe(false);
  expect(getPlayingVideoId()).toBe('a');
});

it('returns to Song Detail on the second hardware Back', async () => {
  await resizeWindow(LANDSCAPE);

  await pressHardwareBack();
  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Play karaoke video' })).toBeOnTheScreen();
});
