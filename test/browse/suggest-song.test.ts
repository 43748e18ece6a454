import type { SongPick } from '../../src/browse/random-pick';
import { suggestSong, type SuggestionSources } from '../../src/browse/suggest-song';
import { findSungSongs, type History } from '../../src/history/history';
import type { Song } from '../../src/songs/song';
import { DAY_MS } from '../../src/storage/cache-expiry';
import { buildFavorite } from '../favorites/build-collection';
import { buildHistory } from '../history/build-history';
import { buildIndex } from '../search/build-index';
import { buildSong } from '../support/build-song';

const NOW_MS = new Date(2027, 2, 1, 20).getTime();
const OWN_SONG = buildSong({ number: '1', title: '밤편지', artist: '아이유', popularity: 900 });
const ARTIST_HIT = buildSong({ number: '2', title: '좋은 날', artist: '아이유', popularity: 800 });
const OTHER_HIT = buildSong({ number: '3', title: '응급실', artist: 'izi', popularity: 700 });

interface Options extends Partial<Pick<SuggestionSources, 'isPlayable'>> {
  favoriteSongs?: Song[];
  history?: History;
}

/** Returns every pick of one night, in order. */
function listPicks(songs: Song[], options: Options = {}): SongPick[] {
  const { favoriteSongs = [], history = buildHistory(), isPlayable = () => true } = options;
  const picks: SongPick[] = [];
  const sources: SuggestionSources = {
    brandIndex: buildIndex(songs),
    favorites: favoriteSongs.map(song => buildFavorite({ song })),
    sungSongs: history.songs,
    nowMs: NOW_MS,
    isPlayable,
    isFavorite: song => favoriteSongs.some(({ workId }) => workId === song.workId),
    isRepeat: song => picks.some(pick => pick.song.number === song.number),
    getLastPerformance: song => findSungSongs(history, song)[0]?.performances.at(-1),
  };
  for (let pick = suggestSong(sources); pick; pick = suggestSong(sources)) {
    picks.push(pick);
  }
  return picks;
}

function getReasonsByTitle(songs: Song[], options?: Options) {
  return Object.fromEntries(listPicks(songs, options).map(pick => [pick.song.title, pick.reason]));
}

it('suggests popular songs to a new user', () => {
  expect(getReasonsByTitle([OTHER_HIT])).toEqual({ 응급실: { kind: 'popular' } });
});

it('suggests a favorite that was last sung 30 days ago, with that night', () => {
  const history = buildHistory([OWN_SONG, NOW_MS - 30 * DAY_MS]);

  expect(getReasonsByTitle([OWN_SONG], { favoriteSongs: [OWN_SONG], history })).toEqual({
    밤편지: { kind: 'favorite', lastNight: '2027-01-30' },
  });
});

it('does not suggest a favorite that was sung 29 days ago', () => {
  const history = buildHistory([OWN_SONG, NOW_MS - 29 * DAY_MS]);

  expect(listPicks([OWN_SONG], { favoriteSongs: [OWN_SONG], history })).toEqual([]);
});

it('does not suggest a favorite that the brand lacks', () => {
  expect(listPicks([], { favoriteSongs: [OWN_SONG], isPlayable: () => false })).toEqual([]);
});

it('suggests a hit by an artist in the history', () => {
  const history = buildHistory([OWN_SONG, NOW_MS - DAY_MS]);

  expect(getReasonsByTitle([OWN_SONG, ARTIST_HIT], { history })).toEqual({
    '좋은 날': { kind: 'sungArtist', artist: '아이유' },
  });
});

it('does not claim that the user sings an artist who is only in the favorites', () => {
  const reasons = getReasonsByTitle([OWN_SONG, ARTIST_HIT], { favoriteSongs: [OWN_SONG] });

  expect(reasons['좋은 날']).toEqual({ kind: 'favoriteArtist', artist: '아이유' });
});

it('does not credit a hit to its guest', () => {
  const performers = [...OTHER_HIT.performers, { id: '아이유', name: '아이유', isGuest: true }];

  const reasons = getReasonsByTitle([{ ...OTHER_HIT, performers }], { favoriteSongs: [OWN_SONG] });

  expect(reasons.응급실).toEqual({ kind: 'popular' });
});

it("suggests a popular song only after the user's own songs and artists", () => {
  const picks = listPicks([OWN_SONG, ARTIST_HIT, OTHER_HIT], { favoriteSongs: [OWN_SONG] });

  expect(picks.map(pick => pick.reason?.kind).indexOf('popular')).toBe(2);
});

it.each<[string, Partial<Song>]>([
  ['a little-known song', { popularity: 100 }],
  ['an MR', { versionLabel: 'MR' }],
  ['a duplicate listing', { workId: OWN_SONG.workId }],
])('does not suggest %s', (_description, overrides) => {
  const reasons = getReasonsByTitle([OWN_SONG, { ...ARTIST_HIT, ...overrides }]);

  expect(Object.keys(reasons)).toEqual(['밤편지']);
});

it('uses up the 100 best-known songs before the next', () => {
  const songs = Array.from({ length: 130 }, (_, index) =>
    buildSong({ number: String(index + 1), popularity: 900 - index }),
  );

  const isTop100 = listPicks(songs).map(({ song }) => Number(song.number) <= 100);

  expect(isTop100).toEqual([...Array(100).fill(true), ...Array(30).fill(false)]);
});
