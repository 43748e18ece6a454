import { haveSameNames } from '../../songs/name-fallback';
import type { SavedSong } from '../../songs/saved-song';
import { buildSongId, type SongLookup } from '../../songs/song';
import { formatSongName, SONG_NAME_SEPARATOR } from '../../songs/song-display';
import { isLinkedTo, isSameWork } from '../../songs/song-identity';
import { createSongMatch, type SongMatch } from '../../songs/song-matches';
import type { SharedSong } from '../list-entry';

export interface SharedSongMatch {
  song: SavedSong;
  /** The sender's own matches of `song` on other brands. */
  songMatches: SongMatch[];
}

/** Returns the song as the text describes it, for one that the catalog no longer has. */
export function createSnapshot({ name, numbers: [first, ...others] }: SharedSong): SavedSong {
  const artistIndex = name.lastIndexOf(SONG_NAME_SEPARATOR);
  return {
    brand: first.brand,
    number: first.number,
    title: artistIndex === -1 ? name : name.slice(0, artistIndex),
    artist: artistIndex === -1 ? '' : name.slice(artistIndex + SONG_NAME_SEPARATOR.length),
    equivalentSongs: others.map(({ brand, number }) => ({
      songId: buildSongId(brand, number),
      brand,
      number,
    })),
  };
}

/** Returns the song of a shared line, or `undefined` if its first number was reassigned since. */
export function matchSharedSong(
  sharedSong: SharedSong,
  catalog: SongLookup,
): SharedSongMatch | undefined {
  const { name, numbers } = sharedSong;
  const snapshot = createSnapshot(sharedSong);
  const [song, ...otherSongs] = numbers.map(({ brand, number }) =>
    catalog.findSong(buildSongId(brand, number)),
  );
  if (!song || !(formatSongName(song) === name || haveSameNames(snapshot, song))) {
    return numbers[0].note === 'removed' ? { song: snapshot, songMatches: [] } : undefined;
  }
  const unlinkedSongs = otherSongs.flatMap(other =>
    other && !isLinkedTo(song, other) ? other : [],
  );
  if (numbers.some(({ note }) => note === 'userMatch')) {
    return { song, songMatches: unlinkedSongs.map(other => createSongMatch(song, other)) };
  }
  // Links are not symmetric, so only the listing that was saved gives both numbers again.
  const savedSong = unlinkedSongs.find(other => isLinkedTo(other, song) && isSameWork(other, song));
  return { song: savedSong ?? song, songMatches: [] };
}
