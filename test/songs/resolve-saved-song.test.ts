import { refreshSavedSong, resolveSavedSong } from '../../src/songs/resolve-saved-song';
import { createSavedSong, type SavedSong } from '../../src/songs/saved-song';
import type { Song } from '../../src/songs/song';
import { createSongMatch, type SongMatch } from '../../src/songs/song-matches';
import { buildSong } from '../support/build-song';
import {
  buildCatalog,
  KY_SONG,
  linkSong,
  MR_SONG,
  OTHER_KY_SONG,
  REASSIGNED_SONGS,
  relistSong,
  saveWithoutWorkId,
  TJ_SONG,
  unlinkSong,
} from './saved-song-samples';

const SAVED_SONG = createSavedSong(TJ_SONG);
const MOVED_SONG = relistSong(TJ_SONG, '90001');

/** Returns the status and the song ID, such as `available ky-58259`. */
function describeResult(
  savedSong: SavedSong,
  brand: string,
  songs: Song[] | null,
  matches?: SongMatch[],
): string {
  const { status, song } = resolveSavedSong(
    savedSong,
    brand,
    songs && buildCatalog(songs),
    matches,
  );
  return `${status} ${song.id}`;
}

describe.each([
  ['a saved song', SAVED_SONG],
  ['a song that release 1.0.0 saved', saveWithoutWorkId(TJ_SONG)],
])('%s', (_description, savedSong) => {
  it('is available on its own brand', () => {
    expect(describeResult(savedSong, 'TJ', [TJ_SONG, KY_SONG])).toBe('available tj-33962');
  });

  it('is available on a brand that spells it differently', () => {
    expect(describeResult(savedSong, 'KY', [TJ_SONG, KY_SONG])).toBe('available ky-58259');
  });

  it('is unmatched once the catalog withdraws its link', () => {
    const songs = [unlinkSong(TJ_SONG), unlinkSong(KY_SONG)];

    expect(describeResult(savedSong, 'KY', songs)).toBe('unmatched tj-33962');
  });

  it('is removed on a brand that dropped it', () => {
    expect(describeResult(savedSong, 'TJ', [unlinkSong(KY_SONG)])).toBe('removed tj-33962');
  });

  it('stays available on the brand that kept it', () => {
    expect(describeResult(savedSong, 'KY', [unlinkSong(KY_SONG)])).toBe('available ky-58259');
  });

  it('shows the last known number when both brands dropped it', () => {
    expect(describeResult(savedSong, 'KY', [])).toBe('removed ky-58259');
  });

  it('follows a move to a new number', () => {
    const songs = [MOVED_SONG, linkSong(KY_SONG, MOVED_SONG)];

    expect(describeResult(savedSong, 'TJ', songs)).toBe('available tj-90001');
  });

  it('is not replaced by its MR', () => {
    expect(describeResult(savedSong, 'TJ', [MR_SONG, KY_SONG])).toBe('removed tj-33962');
  });

  it('is not replaced by a recording with a guest', () => {
    const performers = [...TJ_SONG.performers, { id: '성시경', name: '성시경', isGuest: true }];
    const songs = [{ ...MOVED_SONG, performers }, KY_SONG];

    expect(describeResult(savedSong, 'TJ', songs)).toBe('removed tj-33962');
  });

  it('follows a move that also shortens its title', () => {
    const songs = [{ ...MOVED_SONG, title: '내 손을 잡아' }, linkSong(KY_SONG, MOVED_SONG)];

    expect(describeResult(savedSong, 'TJ', songs)).toBe('available tj-90001');
  });

  it.each([
    ['TJ', 'removed tj-33962'],
    ['KY', 'available ky-58259'],
  ])('is not replaced on %s by an unlabeled other recording', (brand, expectedResult) => {
    const songs = [{ ...MOVED_SONG, title: '내손을잡아(Original)' }, linkSong(KY_SONG, MOVED_SONG)];

    expect(describeResult(savedSong, brand, songs)).toBe(expectedResult);
  });

  it('stays at its number under names that only the server can relate', () => {
    const songs = [{ ...TJ_SONG, title: 'Hold My Hand', mainTitle: undefined }, KY_SONG];

    expect(describeResult(savedSong, 'TJ', songs)).toBe('available tj-33962');
  });

  it('keeps its number beside a more popular duplicate', () => {
    const songs = [TJ_SONG, { ...MOVED_SONG, popularity: 900 }];

    expect(describeResult(savedSong, 'TJ', songs)).toBe('available tj-33962');
  });

  it('has the number of each brand without a catalog', () => {
    expect(describeResult(savedSong, 'KY', null)).toBe('unverified ky-58259');
  });

  describe.each(REASSIGNED_SONGS)('whose number now has %s', (_songDescription, newSong) => {
    const songs = [newSong, unlinkSong(KY_SONG)];

    it('stays the saved song, marked as removed', () => {
      expect(resolveSavedSong(savedSong, 'TJ', buildCatalog(songs))).toMatchObject({
        status: 'removed',
        song: { title: TJ_SONG.title, artist: 'IU' },
      });
    });

    it('is available on the other brand', () => {
      expect(describeResult(savedSong, 'KY', songs)).toBe('available ky-58259');
    });

    it('keeps its names in a refresh', () => {
      expect(refreshSavedSong(savedSong, buildCatalog(songs))).toMatchObject({
        title: TJ_SONG.title,
        artist: 'IU',
        workId: 'myhand',
      });
    });
  });
});

describe('resolveSavedSong', () => {
  it('follows a work whose ID changed', () => {
    const song = { ...TJ_SONG, title: 'Hold My Hand', workId: 'new', formerWorkIds: ['myhand'] };

    expect(describeResult(SAVED_SONG, 'TJ', [song])).toBe('available tj-33962');
  });

  it('follows the move of a song that has no link', () => {
    const savedSong = createSavedSong(unlinkSong(TJ_SONG));

    expect(describeResult(savedSong, 'TJ', [MOVED_SONG])).toBe('available tj-90001');
  });

  it('does not offer the original on a brand that lacks the saved MR', () => {
    const songs = [MR_SONG, TJ_SONG, KY_SONG];

    expect(describeResult(createSavedSong(MR_SONG), 'KY', songs)).toBe('unmatched tj-62100');
  });

  it('returns to the saved duplicate from its result on another brand', () => {
    const catalog = buildCatalog([TJ_SONG, MOVED_SONG, KY_SONG]);
    const { song } = resolveSavedSong(createSavedSong(MOVED_SONG), 'KY', catalog);

    expect(resolveSavedSong(createSavedSong(song), 'TJ', catalog).song.id).toBe('tj-90001');
  });
});

describe('names without a work ID', () => {
  it.each([
    [['파스타(Pasta)', 'GRU(그루)'], ['Pasta', 'GRU'], 'available'],
    [['Pasta', 'GRU'], ['파스타(Pasta)', 'GRU(그루)'], 'available'],
    [['잔소리', '아이유,임슬옹'], ['잔 소리', '임슬옹 & 아이유'], 'available'],
    [['진정한 사랑', ''], ['진정한 사랑', '김세화'], 'available'],
    [['두근거려', '백현(EXO)'], ['두근거려', '첸(EXO)'], 'removed'],
    [['편지', '아이유'], ['밤편지', '아이유'], 'removed'],
  ])('%j relisted as %j is %s', ([oldTitle, oldArtist], [title, artist], expectedStatus) => {
    const savedSong = saveWithoutWorkId(buildSong({ title: oldTitle, artist: oldArtist }));

    const catalog = buildCatalog([buildSong({ title, artist })]);

    expect(resolveSavedSong(savedSong, 'TJ', catalog).status).toBe(expectedStatus);
  });

  it('follow a link in the catalog of release 1.0.0', () => {
    const songs = [TJ_SONG, KY_SONG].map(song => ({ ...song, workId: undefined, performers: [] }));

    expect(describeResult(SAVED_SONG, 'KY', songs)).toBe('available ky-58259');
  });
});

describe("the user's match", () => {
  const savedSong = createSavedSong(unlinkSong(TJ_SONG));
  const matches = [createSongMatch(savedSong, OTHER_KY_SONG)];
  const songs = [unlinkSong(TJ_SONG), OTHER_KY_SONG];

  it('gives the number on its brand', () => {
    expect(resolveSavedSong(savedSong, 'KY', buildCatalog(songs), matches)).toMatchObject({
      status: 'available',
      song: { id: 'ky-7001' },
      isUserMatch: true,
    });
  });

  it('applies without a catalog', () => {
    expect(describeResult(savedSong, 'KY', null, matches)).toBe('unverified ky-7001');
  });

  it('applies in reverse', () => {
    expect(describeResult(OTHER_KY_SONG, 'TJ', songs, matches)).toBe('available tj-33962');
  });

  it("yields in reverse to the chosen song's own link", () => {
    const ownSong = buildSong({ number: '5', workId: OTHER_KY_SONG.workId });
    const linkedSongs = [unlinkSong(TJ_SONG), linkSong(OTHER_KY_SONG, ownSong), ownSong];

    expect(describeResult(OTHER_KY_SONG, 'TJ', linkedSongs, matches)).toBe('available tj-5');
  });

  it('precedes a link that a later import adds', () => {
    const laterSongs = [TJ_SONG, KY_SONG, OTHER_KY_SONG];

    expect(describeResult(savedSong, 'KY', laterSongs, matches)).toBe('available ky-7001');
  });

  it('does not apply to another version', () => {
    expect(describeResult(MR_SONG, 'KY', [...songs, MR_SONG], matches)).toBe('unmatched tj-62100');
  });

  it('lapses when its number goes to another song', () => {
    const laterSongs = [unlinkSong(TJ_SONG), { ...OTHER_KY_SONG, workId: 'another' }];

    expect(describeResult(savedSong, 'KY', laterSongs, matches)).toBe('unmatched tj-33962');
  });
});

describe('refreshSavedSong', () => {
  it.each([
    ['is unchanged', [TJ_SONG]],
    ['left the catalog', [KY_SONG]],
    ['is in the catalog of release 1.0.0', [{ ...TJ_SONG, workId: undefined }]],
  ])('returns the same object when the song %s', (_description, songs) => {
    expect(refreshSavedSong(SAVED_SONG, buildCatalog(songs))).toBe(SAVED_SONG);
  });

  it.each([
    ['a corrected artist', { ...TJ_SONG, artist: '아이유' }],
    ['a withdrawn link', unlinkSong(TJ_SONG)],
    ['a new number', MOVED_SONG],
  ])('takes %s', (_description, song) => {
    expect(refreshSavedSong(SAVED_SONG, buildCatalog([song]))).toEqual(createSavedSong(song));
  });

  it('gives a song of release 1.0.0 its work ID and title parts', () => {
    const savedSong = saveWithoutWorkId(TJ_SONG);

    expect(refreshSavedSong(savedSong, buildCatalog([TJ_SONG]))).toEqual(SAVED_SONG);
  });
});
