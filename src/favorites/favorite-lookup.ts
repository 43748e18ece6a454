import type { Favorite, SongSnapshot } from '../api/generated/types.gen';
import type { SongSummary } from '../songs/song';
import { hasSameTitleOrArtist } from '../songs/song-identity';
import { groupFavorites } from './collection';

export type SavedSong = Pick<Favorite, 'songId' | 'songSnapshot'>;

/** Lists each favorite under its own song ID and under those of its equivalent songs. */
export function indexFavoritesBySongId(favorites: Favorite[]): Map<string, Favorite[]> {
  return groupFavorites(favorites, ({ songId, songSnapshot }) => [
    songId,
    ...songSnapshot.equivalentSongs.map(equivalentSong => equivalentSong.songId),
  ]);
}

/** Returns the favorite saved for `song` itself, or else the one saved on another brand. */
export function findFavorite(favorites: Favorite[], song: SongSummary): Favorite | undefined {
  const matches = favorites.filter(favorite => isFavoriteOfSong(favorite, song));
  return matches.find(favorite => favorite.songId === song.id) ?? matches[0];
}

/** An equal song ID is not sufficient, because a brand can give a number to another song. */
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
