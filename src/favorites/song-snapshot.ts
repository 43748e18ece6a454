import type { SongSnapshot, SavedSong } from '../songs/saved-song';
import type { SongSummary } from '../songs/song';
import type { Favorite, FavoritesCollection } from './collection';
import { indexFavoritesBySongId, isFavoriteOfSong } from './favorite-lookup';

/** Looks a song up in a complete catalog. */
export type FindSong = (songId: string) => SongSummary | undefined;

/** Copies the fields in a fixed order, so that equal snapshots serialize identically. */
export function createSongSnapshot(song: SongSnapshot): SongSnapshot {
  return {
    brand: song.brand,
    number: song.number,
    title: song.title,
    artist: song.artist,
    equivalentSongs: song.equivalentSongs.map(({ songId, brand, number }) => ({
      songId,
      brand,
      number,
    })),
    artworkUrl: song.artworkUrl ?? null,
  };
}

/**
 * Maps the song IDs of `favorites`, on every brand, to their snapshots. Two favorites share an ID
 * after a brand gave the number to another song; the one with the later `addedAt` is that song.
 */
export function indexSnapshotsBySongId(favorites: Favorite[]): Map<string, SongSnapshot> {
  const snapshots = new Map<string, SongSnapshot>();
  indexFavoritesBySongId(favorites).forEach((candidates, songId) => {
    const latestFavorite = candidates.reduce((left, right) =>
      right.addedAt > left.addedAt ? right : left,
    );
    snapshots.set(songId, latestFavorite.songSnapshot);
  });
  return snapshots;
}

/**
 * Updates each snapshot whose song is still in the catalog. Returns `collection` itself if no
 * snapshot changed.
 */
export function refreshSnapshots(
  collection: FavoritesCollection,
  findSong: FindSong,
): FavoritesCollection {
  const favorites = collection.favorites.map(favorite => refreshSnapshot(favorite, findSong));
  const hasChanged = favorites.some((favorite, index) => favorite !== collection.favorites[index]);
  return hasChanged ? { ...collection, favorites } : collection;
}

function refreshSnapshot(favorite: Favorite, findSong: FindSong): Favorite {
  const song = findSong(favorite.songId);
  if (!song || !isFavoriteOfSong(favorite, song)) {
    return favorite;
  }
  const songSnapshot = createSongSnapshot(song);
  const isCurrent =
    JSON.stringify(songSnapshot) === JSON.stringify(createSongSnapshot(favorite.songSnapshot));
  return isCurrent ? favorite : { ...favorite, songSnapshot };
}

/** Returns the song of `favorite` as numbered by `brand`, or as saved if that brand has no link. */
export function getSongForBrand(favorite: Favorite, brand: string | null): SongSummary {
  const { songId, songSnapshot } = favorite;
  const linkedSong = songSnapshot.equivalentSongs.find(song => song.brand === brand);
  const savedSong = {
    ...songSnapshot,
    id: songId,
    artworkUrl: songSnapshot.artworkUrl ?? undefined,
  };
  if (!linkedSong) {
    return savedSong;
  }
  return {
    ...savedSong,
    id: linkedSong.songId,
    brand: linkedSong.brand,
    number: linkedSong.number,
    equivalentSongs: [
      { songId, brand: songSnapshot.brand, number: songSnapshot.number },
      ...songSnapshot.equivalentSongs.filter(song => song !== linkedSong),
    ],
  };
}

/** `findSong` is null until the catalog is complete; until then no song counts as removed. */
export function isRemovedFromCatalog(
  favorite: SavedSong,
  songId: string,
  findSong: FindSong | null,
): boolean {
  if (!findSong) {
    return false;
  }
  const song = findSong(songId);
  return !song || !isFavoriteOfSong(favorite, song);
}
