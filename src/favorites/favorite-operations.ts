import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { VideoRef } from '../services/video-search';
import {
  type Favorite,
  type FavoritesCollection,
  getSortOrderInFolder,
  listFolderFavorites,
  MAX_KEY_OFFSET,
  MAX_MEMO_LENGTH,
} from './collection';
import { assertWithinLimit } from './favorites-error';
import {
  assignFolders,
  createEndSortOrderLookup,
  repairFolderReferences,
} from './folder-membership';
import { computeSortOrdersAfterMove } from './sort-order';

/** Identifies one row of one folder. */
export interface FolderEntry {
  favoriteId: string;
  folderId: string;
}

/** Identifies several rows of one folder, or of All songs without `folderId`. */
export interface FolderEntries {
  favoriteIds: string[];
  folderId?: string;
}

function updateFavorite(
  collection: FavoritesCollection,
  favoriteId: string,
  update: (favorite: Favorite) => Favorite,
): FavoritesCollection {
  const favorites = collection.favorites.map(favorite =>
    favorite.id === favoriteId ? update(favorite) : favorite,
  );
  return { ...collection, favorites };
}

/**
 * The songs are appended to each folder that they enter, in the order of `favoriteIds`. An empty
 * result of `getFolderIds` removes the favorite.
 */
export function updateFolderIds(
  collection: FavoritesCollection,
  favoriteIds: string[],
  getFolderIds: (currentFolderIds: string[]) => string[],
): FavoritesCollection {
  const offsetsById = new Map(favoriteIds.map((id, offset) => [id, offset]));
  const getEndSortOrder = createEndSortOrderLookup(collection.favorites);
  const favorites = collection.favorites
    .map(favorite => {
      const offset = offsetsById.get(favorite.id);
      return offset === undefined
        ? favorite
        : assignFolders(
            favorite,
            getFolderIds(favorite.folderIds),
            folderId => getEndSortOrder(folderId) + offset,
          );
    })
    .filter(favorite => favorite.folderIds.length > 0);
  return repairFolderReferences({ ...collection, favorites });
}

export function removeFromFolder(
  collection: FavoritesCollection,
  { favoriteIds, folderId }: FolderEntries,
): FavoritesCollection {
  return updateFolderIds(collection, favoriteIds, ids =>
    folderId === undefined ? [] : ids.filter(id => id !== folderId),
  );
}

export function moveToFolder(
  collection: FavoritesCollection,
  { favoriteIds, folderId }: FolderEntries,
  targetFolderId: string,
): FavoritesCollection {
  return updateFolderIds(collection, favoriteIds, ids =>
    ids.map(id => (folderId === undefined || id === folderId ? targetFolderId : id)),
  );
}

export function copyToFolder(
  collection: FavoritesCollection,
  favoriteIds: string[],
  targetFolderId: string,
): FavoritesCollection {
  return updateFolderIds(collection, favoriteIds, ids => [...ids, targetFolderId]);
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
    assertWithinLimit('savedVideoCount', savedVideos.length);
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

/** Returns the longest run of whole grapheme clusters of `input` that fits `MAX_MEMO_LENGTH`. */
export function truncateMemo(input: string): string {
  let memo = '';
  for (const grapheme of splitGraphemes(input.trim())) {
    if (memo.length + grapheme.length > MAX_MEMO_LENGTH) {
      break;
    }
    memo += grapheme;
  }
  return memo;
}

export function setMemo(
  collection: FavoritesCollection,
  favoriteId: string,
  input: string,
): FavoritesCollection {
  const memo = truncateMemo(input);
  return updateFavorite(collection, favoriteId, favorite => ({ ...favorite, memo }));
}
