import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { writePlayCount } from '../../../src/ads/play-count-storage';
import type { Favorite } from '../../../src/favorites/collection';
import { createErrorResponse, createJsonResponse } from '../../fakes/fake-api';
import { addFakeVideoRoutes, TEST_PLATFORM } from '../../fakes/fake-video-routes';
import {
  BALLAD_SONG,
  LINKED_FAVORITE,
  LINKED_TJ_SONG,
  SAMPLE_COLLECTION,
} from '../../favorites/sample-collection';
import type { TestEnvironment } from '../../support/create-test-environment';
import {
  advanceTime,
  changeConnection,
  openSong,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitUntilIdle,
} from '../../support/render-app';
import { buildVideos } from '../../videos/build-videos';
import {
  createFavoritesEnvironment,
  getSongTitles,
  openFolder,
} from '../favorites/render-favorites';
import { renderQueue } from '../queue/render-evening';
import {
  failSearches,
  getPlayingVideoId,
  listSearches,
  reportPlayerStatus,
  selectVideo,
} from './video-screens';

const AD_HEADLINE = 'Sing without ads';
const SKIP_TIMEOUT_MS = 2_000;
// The songs of Ballads, in order.
const VIDEO_IDS_BY_TITLE = { 밤편지: 'ab', 잔소리: 'cd', 좋니: 'ef' };

interface FolderOptions {
  videoIdsByTitle?: Partial<typeof VIDEO_IDS_BY_TITLE>;
  firstFavorite?: Partial<Favorite>;
  playCount?: number;
  isBudgetLow?: boolean;
  reportsEnd?: boolean;
}

async function openBallads(options: FolderOptions = {}): Promise<TestEnvironment> {
  const favorites = SAMPLE_COLLECTION.favorites.map(favorite =>
    favorite === LINKED_FAVORITE ? { ...favorite, ...options.firstFavorite } : favorite,
  );
  const environment = await createFavoritesEnvironment({
    collection: { ...SAMPLE_COLLECTION, favorites },
  });
  const videoIds = new Map(Object.entries({ ...VIDEO_IDS_BY_TITLE, ...options.videoIdsByTitle }));
  environment.api.addRoute('GET', '/videos/platform', () =>
    createJsonResponse({ ...TEST_PLATFORM, reportsEnd: options.reportsEnd ?? true }),
  );
  environment.api.addRoute('GET', '/videos', ({ query: { q = '', automatic } }) =>
    options.isBudgetLow && automatic
      ? createErrorResponse(429, 'video_budget_low')
      : createJsonResponse({ videos: buildVideos(videoIds.get(q.replace(/ .*/, '')) ?? '') }),
  );
  await writePlayCount(environment.services.keyValueStorage, options.playCount ?? 0);
  await renderApp(environment);
  await openTab('Favorites');
  await openFolder('Ballads');
  return environment;
}

async function practiceBallads(options?: FolderOptions): Promise<TestEnvironment> {
  const environment = await openBallads(options);
  await pressButton('Practice');
  return environment;
}

async function changeSong(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await waitUntilIdle();
}

async function endVideo(): Promise<void> {
  fireEvent(screen.getByTestId('video-player'), 'ended');
  await waitUntilIdle();
  await waitUntilIdle();
}

async function playForFiveSeconds(): Promise<void> {
  await reportPlayerStatus('ready');
  await advanceTime(5_000);
}

async function waitForSkip(): Promise<void> {
  await advanceTime(SKIP_TIMEOUT_MS);
  await waitUntilIdle();
  await waitUntilIdle();
}

beforeEach(() => {
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));
});

describe('a folder', () => {
  it("starts with the first song's best result", async () => {
    await practiceBallads();

    expect(getPlayingVideoId()).toBe('a');
  });

  it('shows the position and the later songs', async () => {
    await practiceBallads();

    expect(screen.getByRole('radio', { name: 'Ballads · 1 of 3' })).toBeChecked();
    expect(getSongTitles()).toEqual(['잔소리', '좋니']);
  });

  it('plays only the songs that match its filter', async () => {
    await openBallads();
    await typeText('Filter songs', '좋니');

    await pressButton('Practice');

    expect(getPlayingVideoId()).toBe('e');
  });

  it("shows the selected brand's number", async () => {
    await openBallads();
    await pressControl('radio', 'KY');

    await pressButton('Practice');

    expect(screen.getByText('49492')).toBeOnTheScreen();
  });

  it("shows the user's key", async () => {
    await practiceBallads({ firstFavorite: { keyOffset: -2 } });

    expect(screen.getByText(/Key −2/)).toBeOnTheScreen();
  });
});

it('returns to karaoke videos for the song after an original', async () => {
  const environment = await practiceBallads();
  await pressControl('radio', 'More videos');
  await pressButton('Listen to the original');

  await endVideo();

  expect(
    listSearches(environment)
      .slice(1)
      .map(({ q }) => q),
  ).toEqual(['밤편지 IU', '잔소리 아이유, 임슬옹 노래방']);
});

describe('the queue', () => {
  it('plays in its order, with the name of another singer', async () => {
    const { api } = await renderQueue({ queuedSongs: [[BALLAD_SONG, '민지'], LINKED_TJ_SONG] });
    addFakeVideoRoutes(api, buildVideos('a'));

    await pressButton('Queue options');
    await pressButton('Practice');

    expect(screen.getByRole('heading', { name: '좋니' })).toBeOnTheScreen();
    expect(screen.getByText(/· 민지/)).toBeOnTheScreen();
  });
});

describe('the controls', () => {
  beforeEach(() => practiceBallads());

  it('play the next song', async () => {
    await changeSong('Next song');

    expect(getPlayingVideoId()).toBe('c');
  });

  it('play a song of the list', async () => {
    await openSong('좋니');
    await waitUntilIdle();

    expect(getPlayingVideoId()).toBe('e');
  });

  it('disable Previous on the first song', () => {
    expect(screen.getByRole('button', { name: 'Previous song' })).toBeDisabled();
  });

  it('wrap to the last song while all songs repeat', async () => {
    await pressButton('Repeat: off');

    await changeSong('Previous song');

    expect(getPlayingVideoId()).toBe('e');
  });

  it('repeat the video that the user selected in a new player', async () => {
    await pressButton('Repeat: off');
    await pressButton('Repeat: all songs');
    await pressControl('radio', 'More videos');
    await selectVideo('b');
    const player = screen.getByTestId('video-player');

    await endVideo();

    expect(getPlayingVideoId()).toBe('b');
    expect(screen.getByTestId('video-player') === player).toBe(false);
  });
});

describe('at the end of a video', () => {
  beforeEach(() => practiceBallads());

  it('plays the next song in full screen', async () => {
    await pressButton('Full screen');

    await endVideo();

    expect(getPlayingVideoId()).toBe('c');
    expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
  });

  it('offers to start over after the last song', async () => {
    await endVideo();
    await endVideo();
    await endVideo();

    await changeSong('Start over');

    expect(getPlayingVideoId()).toBe('a');
  });

  it('plays another video of the last song', async () => {
    await openSong('좋니');
    await waitUntilIdle();
    await endVideo();

    await pressControl('radio', 'More videos');
    await selectVideo('f');

    expect(getPlayingVideoId()).toBe('f');
  });

  it('waits until an open sheet is closed', async () => {
    await pressButton('Actions for 좋니');
    await endVideo();
    const videoIdUnderSheet = getPlayingVideoId();

    await changeSong('Close');

    expect([videoIdUnderSheet, getPlayingVideoId()]).toEqual(['a', 'c']);
  });
});

describe('a song that cannot play', () => {
  it('is skipped if the search finds nothing', async () => {
    await practiceBallads({ videoIdsByTitle: { 밤편지: '' } });
    expect(screen.getByText('Skipping this song…')).toBeOnTheScreen();

    await waitForSkip();

    expect(getPlayingVideoId()).toBe('c');
  });

  it('is skipped once all of its videos are blocked', async () => {
    await practiceBallads();
    await reportPlayerStatus('unavailable');
    await reportPlayerStatus('unavailable');

    await waitForSkip();

    expect(getPlayingVideoId()).toBe('c');
  });

  it('stops a repeating list in which no song can play', async () => {
    const environment = await practiceBallads({
      videoIdsByTitle: { 밤편지: '', 잔소리: '', 좋니: '' },
    });
    await pressButton('Repeat: off');

    for (let attempt = 0; attempt < 5; attempt++) {
      await waitForSkip();
    }

    expect(screen.getByText('No videos found')).toBeOnTheScreen();
    expect(listSearches(environment)).toHaveLength(3);
  });

  it('stays while search is at its limit', async () => {
    failSearches(await openBallads(), 429, 'video_budget_exhausted');
    await pressButton('Practice');

    await waitForSkip();

    expect(screen.getByText('Video search is at its limit')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '밤편지' })).toBeOnTheScreen();
  });

  it('stays while offline, and plays on reconnection', async () => {
    const environment = await openBallads();
    await changeConnection(environment, false);
    await pressButton('Practice');
    await waitForSkip();

    await changeConnection(environment, true);

    expect(getPlayingVideoId()).toBe('a');
  });
});

describe('the search budget', () => {
  const firstFavorite = { savedVideos: buildVideos('z') };

  it('is not used for a song with a saved video', async () => {
    const environment = await practiceBallads({ firstFavorite });

    expect([getPlayingVideoId(), listSearches(environment)]).toEqual(['z', []]);
  });

  it('is used once the saved video is blocked', async () => {
    await practiceBallads({ firstFavorite });

    await reportPlayerStatus('unavailable');

    expect(getPlayingVideoId()).toBe('a');
  });

  it('is used on Retry after a blocked saved video and a failed search', async () => {
    const restoreSearch = failSearches(await openBallads({ firstFavorite }), 502, 'down');
    await pressButton('Practice');
    await reportPlayerStatus('unavailable');
    restoreSearch();

    await pressButton('Retry');

    expect(getPlayingVideoId()).toBe('a');
  });

  it('is not used for a song that quick taps pass', async () => {
    const environment = await practiceBallads({ firstFavorite });

    fireEvent.press(screen.getByRole('button', { name: 'Next song' }));
    await advanceTime(200);
    await changeSong('Next song');

    expect(listSearches(environment)).toEqual([{ q: '좋니 윤종신 노래방' }]);
  });

  it('waits for a tap after an automatic advance while it is low', async () => {
    await practiceBallads({ isBudgetLow: true });
    await endVideo();

    await pressButton('Find videos');

    expect(getPlayingVideoId()).toBe('c');
  });
});

describe('the interstitial', () => {
  it('does not interrupt the fifth play', async () => {
    await practiceBallads({ playCount: 4 });

    await playForFiveSeconds();

    expect(screen.queryByText(AD_HEADLINE)).toBeNull();
  });

  it('follows the fifth play, with no video behind it', async () => {
    await practiceBallads({ playCount: 4 });
    await playForFiveSeconds();

    await endVideo();

    expect(screen.getByText(AD_HEADLINE)).toBeOnTheScreen();
    expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
  });

  it('is followed by the next song, however long it was open', async () => {
    await practiceBallads({ playCount: 4 });
    await playForFiveSeconds();
    await endVideo();
    await advanceTime(60_000);

    await pressButton('Close ad');

    expect(getPlayingVideoId()).toBe('c');
  });

  it('does not count a song that the user left at once', async () => {
    await practiceBallads({ playCount: 4 });
    await reportPlayerStatus('ready');

    await changeSong('Next song');

    expect(screen.queryByText(AD_HEADLINE)).toBeNull();
  });
});

it('offers no Repeat if the player does not report the end of a video', async () => {
  await practiceBallads({ reportsEnd: false });

  expect(screen.queryByRole('button', { name: 'Repeat: off' })).toBeNull();
});
