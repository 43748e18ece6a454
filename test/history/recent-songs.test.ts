import { addRecentSong, type RecentSongs } from '../../src/history/recent-songs';
import type { SavedSong } from '../../src/songs/saved-song';
import { KY_SONG, MR_SONG, TJ_SONG } from '../songs/saved-song-samples';
import { buildSong } from '../support/build-song';

function listRecentIds(songs: SavedSong[]): string[] {
  return songs.reduce<RecentSongs>(addRecentSong, { songs: [] }).songs.map(({ id }) => id);
}

it('moves a song to the front when it is looked up on another brand', () => {
  expect(listRecentIds([TJ_SONG, MR_SONG, KY_SONG])).toEqual(['ky-58259', 'tj-62100']);
});

it('keeps the last ten songs', () => {
  const songs = Array.from({ length: 11 }, (_, index) => buildSong({ number: String(index) }));

  expect(listRecentIds(songs).slice(-2)).toEqual(['tj-2', 'tj-1']);
});
