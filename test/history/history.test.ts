import fc from 'fast-check';

import {
  addPerformances,
  createSungSong,
  removePerformances,
  revertHistoryEdit,
  type History,
} from '../../src/history/history';
import type { SavedSong } from '../../src/songs/saved-song';
import { KY_SONG, MR_SONG, OTHER_KY_SONG, TJ_SONG } from '../songs/saved-song-samples';
import { buildHistory } from './build-history';

function singSong(history: History, song: SavedSong, sungAt: number): History {
  return addPerformances(history, [createSungSong(song, sungAt)]);
}

/** Returns the times of each song, by its number. */
function describeHistory({ songs }: History): Record<string, number[]> {
  return Object.fromEntries(
    songs.map(({ song, performances }) => [song.number, performances.map(item => item.sungAt)]),
  );
}

describe('addPerformances', () => {
  it('stores a song once for both brands, under its last listing', () => {
    const history = buildHistory([TJ_SONG, 1], [KY_SONG, 2]);

    expect(describeHistory(history)).toEqual({ '58259': [1, 2] });
  });

  it('counts an MR apart from its original', () => {
    const history = buildHistory([TJ_SONG, 1], [MR_SONG, 2]);

    expect(describeHistory(history)).toEqual({ '33962': [1], '62100': [2] });
  });

  it('counts no performance twice when two records have become one song', () => {
    const history = { songs: [createSungSong(TJ_SONG, 1), createSungSong(KY_SONG, 2)] };

    const nextHistory = addPerformances(history, history.songs);

    expect(describeHistory(nextHistory)).toEqual({ '33962': [1], '58259': [2] });
  });

  it('joins two histories that share a part into the history of all performances', () => {
    const songs = fc.array(fc.constantFrom(TJ_SONG, KY_SONG, MR_SONG, OTHER_KY_SONG));
    fc.assert(
      fc.property(songs, fc.nat(5), fc.nat(5), (sungSongs, start, sharedCount) => {
        const performances = sungSongs.map((song, time): [SavedSong, number] => [song, time]);
        const first = buildHistory(...performances.slice(0, start + sharedCount));
        const second = buildHistory(...performances.slice(start));
        expect(describeHistory(addPerformances(second, first.songs))).toEqual(
          describeHistory(buildHistory(...performances)),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('removePerformances', () => {
  const history = buildHistory([TJ_SONG, 1], [TJ_SONG, 2], [MR_SONG, 2]);

  it('removes only the given performance', () => {
    const nextHistory = removePerformances(history, [createSungSong(TJ_SONG, 2)]);

    expect(describeHistory(nextHistory)).toEqual({ '33962': [1], '62100': [2] });
  });

  it('removes a song with its last performance', () => {
    const nextHistory = removePerformances(history, [createSungSong(MR_SONG, 2)]);

    expect(describeHistory(nextHistory)).toEqual({ '33962': [1, 2] });
  });
});

describe('revertHistoryEdit', () => {
  it('keeps a later performance of the song that the edit added', () => {
    const after = buildHistory([TJ_SONG, 1]);

    const history = revertHistoryEdit({
      before: buildHistory(),
      after,
      current: singSong(after, TJ_SONG, 2),
    });

    expect(describeHistory(history)).toEqual({ '33962': [2] });
  });

  it('joins a removed song with a later performance of it', () => {
    const history = revertHistoryEdit({
      before: buildHistory([TJ_SONG, 1]),
      after: buildHistory(),
      current: buildHistory([TJ_SONG, 2]),
    });

    expect(describeHistory(history)).toEqual({ '33962': [1, 2] });
  });
});
