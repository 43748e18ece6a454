import type { Steps } from '../services/time-slice';
import { refreshSavedSong } from '../songs/resolve-saved-song';
import { getSongId, type SavedSong } from '../songs/saved-song';
import type { SongLookup } from '../songs/song';
import { isLinkedTo, isSameNumber } from '../songs/song-identity';
import {
  compareFavorites,
  getSortOrderInFolder,
  type Favorite,
  type FavoritesCollection,
} from './collection';
import { listSongFavorites } from './favorite-lookup';
import { mergeFavorite } from './merge-favorite';

/** Maps each snapshot of `favorites` that the catalog has changed to its replacement. */
export function* findSnapshotUpdates(
  favorites: Favorite[],
  catalog: SongLookup,
): Steps<Map<SavedSong, SavedSong>> {
  const updates = new Map<SavedSong, SavedSong>();
  for (const { songSnapshot } of favorites) {
    const currentSnapshot = refreshSavedSong(songSnapshot, catalog);
    if (currentSnapshot !== songSnapshot) {
      updates.set(songSnapshot, currentSnapshot);
    }
    yield;
  }
  return updates;
}

/** Returns undefined if one favorite cannot hold the numbers, memos and videos of both. */
function mergePair(older: Favorite, newer: Favorite): Favorite | undefined {
  // The remaining song must resolve to the other's number, so that neither saved number changes.
  const source = [older, newer].find(({ songSnapshot }) =>
    [older, newer].every(
      other =>
        isSameNumber(songSnapshot, other.songSnapshot) ||
        isLinkedTo(songSnapshot, other.songSnapshot),
    ),
  );
  const { favorite, omittedMemos, omittedVideos } = mergeFavorite(older, newer, folderId =>
    getSortOrderInFolder(newer, folderId),
  );
  if (!source || omittedMemos.length > 0 || omittedVideos.length > 0) {
    return undefined;
  }
  return { ...favorite, songId: source.songId, songSnapshot: source.songSnapshot };
}

function mergeLinkedFavorites(favorites: Favorite[]): Favorite[] {
  const favoritesById = new Map(favorites.map(favorite => [favorite.id, favorite]));
  for (const { id, songSnapshot } of favorites) {
    for (const other of listSongFavorites(favorites, songSnapshot)) {
      const older = favoritesById.get(id);
      const newer = favoritesById.get(other.id);
      const isPair = older && newer && older !== newer && compareFavorites(older, newer) < 0;
      const merged = isPair && mergePair(older, newer);
      if (merged) {
        favoritesById.set(id, merged);
        favoritesById.delete(other.id);
      }
    }
  }
  return favoritesById.size === favorites.length ? favorites : [...favoritesById.values()];
}

/**
 * Applies the result of `findSnapshotUpdates`, and joins the favorites that have become one song.
 * Returns `collection` itself if nothing changed.
 */
export function refreshFavorites(
  collection: FavoritesCollection,
  updates: ReadonlyMap<SavedSong, SavedSong>,
): FavoritesCollection {
  function updateSnapshot(favorite: Favorite): Favorite {
    const songSnapshot = updates.get(favorite.songSnapshot);
    return songSnapshot ? { ...favorite, songId: getSongId(songSnapshot), songSnapshot } : favorite;
  }

  const favorites = mergeLinkedFavorites(
    updates.size > 0 ? collection.favorites.map(updateSnapshot) : collection.favorites,
  );
  return favorites === collection.favorites ? collection : { ...collection, favorites };
}
