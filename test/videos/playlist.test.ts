import {
  canSkipSong,
  createPlaylistState,
  cycleRepeatMode,
  finishVideo,
  getAdjacentIndex,
  listOtherIndexes,
  moveToAdjacentSong,
  selectSong,
  skipSong,
  type PlaylistState,
  type RepeatMode,
} from '../../src/videos/playlist';
import { buildVideo } from './build-videos';

function buildState(songCount: number, index = 0, repeatMode: RepeatMode = 'off'): PlaylistState {
  const state = createPlaylistState(songCount);
  return { ...state, repeatMode, current: { ...state.current, index } };
}

/** Returns the index of each song that starts if none has a playable video. */
function listSkippedIndexes(state: PlaylistState): number[] {
  return [state.current.index, ...(canSkipSong(state) ? listSkippedIndexes(skipSong(state)) : [])];
}

it.each([
  ['off', 1, 1, 2],
  ['off', 1, -1, 0],
  ['off', 2, 1, undefined],
  ['off', 0, -1, undefined],
  ['all', 2, 1, 0],
  ['all', 0, -1, 2],
  ['one', 1, 1, 2],
] as const)(
  'with repeat %s, song %d of 3 and direction %d give %s',
  (mode, index, direction, expected) => {
    expect(getAdjacentIndex(buildState(3, index, mode), direction)).toBe(expected);
  },
);

it('cycles through the repeat modes', () => {
  const modes = (['off', 'all', 'one'] as const).map(
    mode => cycleRepeatMode(buildState(3, 0, mode)).repeatMode,
  );

  expect(modes).toEqual(['all', 'one', 'off']);
});

it('lists the later songs before the earlier ones', () => {
  expect(listOtherIndexes(buildState(5, 2))).toEqual([3, 4, 0, 1]);
});

describe('at the end of a video', () => {
  it('starts the next song as automatic', () => {
    expect(finishVideo(buildState(3), buildVideo('a')).current).toMatchObject({
      index: 1,
      isAutomatic: true,
    });
  });

  it('finishes after the last song', () => {
    expect(finishVideo(buildState(3, 2), buildVideo('a')).isFinished).toBe(true);
  });

  it('keeps the video of a repeated song', () => {
    expect(finishVideo(buildState(3, 1, 'one'), buildVideo('b')).current).toMatchObject({
      index: 1,
      video: { videoId: 'b' },
    });
  });
});

describe('without a playable video', () => {
  it('stops after three skipped songs', () => {
    expect(listSkippedIndexes(buildState(2_000))).toEqual([0, 1, 2, 3]);
  });

  it('stops at the last song', () => {
    expect(listSkippedIndexes(buildState(5, 3))).toEqual([3, 4]);
  });

  it('tries each song of a repeating list once', () => {
    expect(listSkippedIndexes(buildState(2, 1, 'all'))).toEqual([1, 0]);
  });

  it('skips backward after Previous', () => {
    expect(listSkippedIndexes(moveToAdjacentSong(buildState(5, 3), -1))).toEqual([2, 1, 0]);
  });

  it('stays on a song that the user selected', () => {
    expect(listSkippedIndexes(selectSong(buildState(5), 2))).toEqual([2]);
  });

  it('counts skipped songs from zero after a video has played', () => {
    const stateAfterSkips = skipSong(skipSong(skipSong(buildState(10))));

    expect(listSkippedIndexes(finishVideo(stateAfterSkips, buildVideo('a')))).toEqual([4, 5, 6, 7]);
  });
});
