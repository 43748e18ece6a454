import type { Steps } from '../services/time-slice';
import { refreshSavedSong } from '../songs/resolve-saved-song';
import { getSongId, type SavedSong } from '../songs/saved-song';
import type { SongLookup } from '../songs/song';
import { isLinkedTo, isSameNumber } from '../songs/song-identity';
import {
  compareFavorites,
  getSortOrderInFolder,
  MAX_MEMO_LENGTH,
  MAX_SAVED_VIDEO_COUNT,
  type Favorite,
  type FavoritesCollection,
} from './collection';
import { listSongFavorites } from './favorite-lookup';
import { hasSavedVideo } from './favorite-operations';
import { assignFolders } from './folder-membership';

const MEMO_SEPARATOR = ' / ';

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

/** A second key has no field, so it goes into the memo, such as `KY +1`. */
function joinMemos(older: Favorite, newer: Favorite): string {
  const { keyOffset, songSnapshot } = newer;
  const hasSecondKey = older.keyOffset !== 0 && keyOffset !== 0 && keyOffset !== older.keyOffset;
  const keyText = hasSecondKey && `${songSnapshot.brand} ${keyOffset > 0 ? '+' : ''}${keyOffset}`;
  return [...new Set([older.memo, newer.memo, keyText])].filter(Boolean).join(MEMO_SEPARATOR);
}

/** Returns undefined if one favorite cannot hold the numbers, memos and videos of both. */
function mergeFavorites(older: Favorite, newer: Favorite): Favorite | undefined {
  // The remaining song must resolve to the other's number, so that neither saved number changes.
  const source = [older, newer].find(({ songSnapshot }) =>
    [older, newer].every(
      other =>
        isSameNumber(songSnapshot, other.songSnapshot) ||
        isLinkedTo(songSnapshot, other.songSnapshot),
    ),
  );
  const memo = joinMemos(older, newer);
  const savedVideos = older.savedVideos.concat(
    newer.savedVideos.filter(video => !hasSavedVideo(older, video.videoId)),
  );
  if (!source || memo.length > MAX_MEMO_LENGTH || savedVideos.length > MAX_SAVED_VIDEO_COUNT) {
    return undefined;
  }
  return {
    ...assignFolders(older, [...older.folderIds, ...newer.folderIds], folderId =>
      getSortOrderInFolder(newer, folderId),
    ),
    songId: source.songId,
    songSnapshot: source.songSnapshot,
    keyOffset: older.keyOffset || newer.keyOffset,
    memo,
    savedVideos,
  };
}

function mergeLinkedFavorites(favorites: Favorite[]): Favorite[] {
  const favoritesById = new Map(favorites.map(favorite => [favorite.id, favorite]));
  for (const { id, songSnapshot } of favorites) {
    for (const other of listSongFavorites(favorites, songSnapshot)) {
      const older = favoritesById.get(id);
      const newer = favoritesById.get(other.id);
      const isPair = older && newer && older !== newer && compareFavorites(older, newer) < 0;
      const merged = isPair && mergeFavorites(older, newer);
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
