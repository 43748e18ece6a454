import type { SongSnapshot, SavedSong } from '../songs/saved-song';
import type { SongSummary } from '../songs/song';
import { hasSameTitleOrArtist } from '../songs/song-identity';
import { type Favorite, groupFavorites } from './collection';

// Every song row reads the index, so it is built once for each immutable list of favorites.
const indexesByList = new WeakMap<Favorite[], Map<string, Favorite[]>>();

function listSongIds({ songId, songSnapshot }: SavedSong): string[] {
  return [songId, ...songSnapshot.equivalentSongs.map(equivalentSong => equivalentSong.songId)];
}

/** Lists each favorite under its own song ID and under those of its equivalent songs. */
export function indexFavoritesBySongId(favorites: Favorite[]): Map<string, Favorite[]> {
  const index = indexesByList.get(favorites) ?? groupFavorites(favorites, listSongIds);
  indexesByList.set(favorites, index);
  return index;
}

/** Returns the favorite saved for `song` itself, or else the one saved on another brand. */
export function findFavorite(favorites: Favorite[], song: SongSummary): Favorite | undefined {
  const matches = favorites.filter(favorite => isFavoriteOfSong(favorite, song));
  return matches.find(favorite => favorite.songId === song.id) ?? matches[0];
}

/** Compares the names too: a brand can give the number in `favorite.songId` to another song. */
export function isFavoriteOfSong(favorite: SavedSong, song: SongSummary): boolean {
  const { songId, songSnapshot } = favorite;
  if (songId === song.id) {
    return hasSameTitleOrArtist(songSnapshot, song);
  }
  return (
    isLinkedTo(songSnapshot, song.id) &&
    (isLinkedTo(song, songId) || hasSameTitleOrArtist(songSnapshot, song))
  );
}

function isLinkedTo(song: SongSnapshot, songId: string): boolean {
  return song.equivalentSongs.some(equivalentSong => equivalentSong.songId === songId);
}
