import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { VideoRef } from '../services/video-search';
import {
  type Favorite,
  type FavoritesCollection,
  getSortOrderInFolder,
  listFolderFavorites,
  MAX_KEY_OFFSET,
  MAX_MEMO_LENGTH,
  MAX_SAVED_VIDEO_COUNT,
} from './collection';
import { assertWithinLimit } from './favorites-error';
import { assignFolders, getEndSortOrder, repairFolderReferences } from './folder-membership';
import { computeSortOrdersAfterMove } from './sort-order';

/** Identifies one row of one folder. */
export interface FolderEntry {
  favoriteId: string;
  folderId: string;
}

/** Applies `update` to one favorite, and removes the favorite if the result has no folder. */
function updateFavorite(
  collection: FavoritesCollection,
  favoriteId: string,
  update: (favorite: Favorite) => Favorite,
): FavoritesCollection {
  const favorites = collection.favorites
    .map(favorite => (favorite.id === favoriteId ? update(favorite) : favorite))
    .filter(favorite => favorite.folderIds.length > 0);
  return { ...collection, favorites };
}

/** The song is appended to each folder that it enters. An empty result removes the favorite. */
export function updateFolderIds(
  collection: FavoritesCollection,
  favoriteId: string,
  getFolderIds: (currentFolderIds: string[]) => string[],
): FavoritesCollection {
  return repairFolderReferences(
    updateFavorite(collection, favoriteId, favorite =>
      assignFolders(favorite, getFolderIds(favorite.folderIds), folderId =>
        getEndSortOrder(collection.favorites, folderId),
      ),
    ),
  );
}

export function removeFromFolder(
  collection: FavoritesCollection,
  { favoriteId, folderId }: FolderEntry,
): FavoritesCollection {
  return updateFolderIds(collection, favoriteId, ids => ids.filter(id => id !== folderId));
}

export function moveToFolder(
  collection: FavoritesCollection,
  { favoriteId, folderId }: FolderEntry,
  targetFolderId: string,
): FavoritesCollection {
  return updateFolderIds(collection, favoriteId, ids =>
    ids.map(id => (id === folderId ? targetFolderId : id)),
  );
}

export function reorderFavorite(
  collection: FavoritesCollection,
  { favoriteId, folderId }: FolderEntry,
  targetIndex: number,
): FavoritesCollection {
  const sortedRecords = listFolderFavorites(collection.favorites, folderId).map(favorite => ({
    id: favorite.id,
    sortOrder: getSortOrderInFolder(favorite, folderId),
  }));
  const sortOrdersById = computeSortOrdersAfterMove(sortedRecords, favoriteId, targetIndex);
  const favorites = collection.favorites.map(favorite => {
    const sortOrder = sortOrdersById.get(favorite.id);
    if (sortOrder === undefined || sortOrder === getSortOrderInFolder(favorite, folderId)) {
      return favorite;
    }
    const folderSortOrders = { ...favorite.folderSortOrders, [folderId]: sortOrder };
    return { ...favorite, folderSortOrders };
  });
  return { ...collection, favorites };
}

export function saveVideo(
  collection: FavoritesCollection,
  favoriteId: string,
  video: VideoRef,
): FavoritesCollection {
  return updateFavorite(collection, favoriteId, favorite => {
    if (hasSavedVideo(favorite, video.videoId)) {
      return favorite;
    }
    const savedVideos = [...favorite.savedVideos, video];
    assertWithinLimit('savedVideoCount', savedVideos.length, MAX_SAVED_VIDEO_COUNT);
    return { ...favorite, savedVideos };
  });
}

export function removeSavedVideo(
  collection: FavoritesCollection,
  favoriteId: string,
  videoId: string,
): FavoritesCollection {
  return updateFavorite(collection, favoriteId, favorite => ({
    ...favorite,
    savedVideos: favorite.savedVideos.filter(video => video.videoId !== videoId),
  }));
}

/** Replaces each saved video that is among `currentVideos`, in its position. */
export function updateSavedVideos(
  collection: FavoritesCollection,
  favoriteId: string,
  currentVideos: VideoRef[],
): FavoritesCollection {
  return updateFavorite(collection, favoriteId, favorite => ({
    ...favorite,
    savedVideos: favorite.savedVideos.map(
      video => currentVideos.find(({ videoId }) => videoId === video.videoId) ?? video,
    ),
  }));
}

export function hasSavedVideo(favorite: Favorite, videoId: string): boolean {
  return favorite.savedVideos.some(video => video.videoId === videoId);
}

/** Adds `semitoneCount` to the key offset and clamps the sum to ±`MAX_KEY_OFFSET`. */
export function shiftKeyOffset(
  collection: FavoritesCollection,
  favoriteId: string,
  semitoneCount: number,
): FavoritesCollection {
  return updateFavorite(collection, favoriteId, favorite => {
    const sum = favorite.keyOffset + semitoneCount;
    return { ...favorite, keyOffset: Math.max(-MAX_KEY_OFFSET, Math.min(sum, MAX_KEY_OFFSET)) };
  });
}

/** Stores the longest run of whole grapheme clusters of `input` that fits `MAX_MEMO_LENGTH`. */
export function setMemo(
  collection: FavoritesCollection,
  favoriteId: string,
  input: string,
): FavoritesCollection {
  let memo = '';
  for (const grapheme of splitGraphemes(input.trim())) {
    if (memo.length + grapheme.length > MAX_MEMO_LENGTH) {
      break;
    }
    memo += grapheme;
  }
  return updateFavorite(collection, favoriteId, favorite => ({ ...favorite, memo }));
}
