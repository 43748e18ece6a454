import { memoizeByIdentity } from '../services/memoize-by-identity';
import { getSourceSong } from '../songs/saved-song';
import { indexBySong, isLinkedTo, isSameNumber, type SongIdentity } from '../songs/song-identity';
import { findSongMatches, type SongMatch } from '../songs/song-matches';
import type { Favorite } from './collection';

// Every song row reads the index, so it is built once for each immutable list of favorites.
const getSongIndex = memoizeByIdentity((favorites: Favorite[]) =>
  indexBySong(favorites, favorite => favorite.songSnapshot),
);

/** Returns the favorites of `song` on every brand and under every number. */
export function listSongFavorites(favorites: Favorite[], song: SongIdentity): Favorite[] {
  return getSongIndex(favorites)(song);
}

/** A duplicate on the same brand has a star of its own, so that the user can save either number. */
function findListingFavorite(favorites: Favorite[], song: SongIdentity): Favorite | undefined {
  const candidates = listSongFavorites(favorites, song);
  return (
    candidates.find(({ songSnapshot }) => isSameNumber(song, songSnapshot)) ??
    candidates.find(({ songSnapshot }) => isLinkedTo(song, songSnapshot)) ??
    candidates.find(({ songSnapshot }) => song.brand !== songSnapshot.brand)
  );
}

/** Returns the favorite saved for `song`, or for its counterpart on another brand. */
export function findFavorite(
  favorites: Favorite[],
  song: SongIdentity,
  matches: readonly SongMatch[] = [],
): Favorite | undefined {
  const { outgoing, incoming } = findSongMatches(matches, song);
  const songs = new Set([
    getSourceSong(song),
    song,
    ...incoming.map(match => match.song),
    ...outgoing.map(match => match.matchedSong),
  ]);
  return Array.from(songs, other => findListingFavorite(favorites, other)).find(Boolean);
}
