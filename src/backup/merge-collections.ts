import {
  compareFavorites,
  getDefaultFolderId,
  getSortOrderInFolder,
  listFolderFavorites,
  MAX_FAVORITE_COUNT,
  sortFolders,
  type Favorite,
  type FavoritesCollection,
  type Folder,
} from '../favorites/collection';
import { findFavorite } from '../favorites/favorite-lookup';
import { getEndSortOrder } from '../favorites/folder-membership';
import { haveDifferentKeys, mergeFavorite } from '../favorites/merge-favorite';
import { mergeFolders } from '../favorites/merge-folders';
import { getNextSortOrder } from '../favorites/sort-order';
import type { VideoRef } from '../services/video-search';
import { indexById } from '../storage/revert-records';

/** What the limits keep out of a merge, and the songs whose second key goes into the memo. */
export interface CollectionConflicts {
  folders: Folder[];
  favorites: Favorite[];
  memos: { favorite: Favorite; text: string }[];
  videos: { favorite: Favorite; video: VideoRef }[];
  keys: { favorite: Favorite; otherKeyOffset: number }[];
}

interface CollectionMerge {
  collection: FavoritesCollection;
  conflicts: CollectionConflicts;
}

/** Returns a function that finds the same record in `favorites`, or else the star of its song. */
export function createCounterpartLookup(
  favorites: Favorite[],
): (favorite: Favorite) => Favorite | undefined {
  const favoritesById = indexById(favorites);
  return ({ id, songSnapshot }) => favoritesById.get(id) ?? findFavorite(favorites, songSnapshot);
}

/**
 * Returns `otherFavorites` in the folders that `mergedIds` maps theirs to, ordered after the songs
 * that `favorites` has there. A favorite whose folders all exceeded the limit has none.
 */
function moveToMergedFolders(
  otherFavorites: Favorite[],
  mergedIds: Map<string, string>,
  favorites: Favorite[],
): Favorite[] {
  const sortOrdersById = new Map(otherFavorites.map(({ id }) => [id, new Map<string, number>()]));
  mergedIds.forEach((mergedId, folderId) => {
    const endSortOrder = getEndSortOrder(favorites, mergedId);
    listFolderFavorites(otherFavorites, folderId).forEach(({ id }, index) =>
      sortOrdersById.get(id)?.set(mergedId, endSortOrder + index),
    );
  });
  return otherFavorites.map(favorite => {
    const folderSortOrders = Object.fromEntries(sortOrdersById.get(favorite.id) ?? []);
    return { ...favorite, folderIds: Object.keys(folderSortOrders), folderSortOrders };
  });
}

/** Appends the `sources` whose song `collection` lacks, up to the limit. */
function addMissingFavorites(
  { folders, favorites }: FavoritesCollection,
  sources: Favorite[],
): Favorite[] {
  const findCounterpart = createCounterpartLookup(favorites);
  const endSortOrder = getNextSortOrder(favorites.map(favorite => favorite.sortOrder));
  const additions = sources
    .filter(source => !findCounterpart(source))
    .slice(0, MAX_FAVORITE_COUNT - favorites.length)
    .map((source, index) => ({
      ...source,
      folderIds: source.folderIds.length > 0 ? source.folderIds : [getDefaultFolderId(folders)],
      sortOrder: endSortOrder + index,
    }));
  return favorites.concat(additions);
}

/**
 * Returns `collection` with everything of `other`, joining folders by name and favorites by song.
 * `generateId` serves a folder whose ID `collection` has under another name.
 */
export function mergeCollections(
  collection: FavoritesCollection,
  other: FavoritesCollection,
  generateId: () => string,
): CollectionMerge {
  const { folders, mergedIds } = mergeFolders(
    collection.folders,
    sortFolders(other.folders),
    (folder, existingFolders) => ({
      ...folder,
      id: existingFolders.some(({ id }) => id === folder.id) ? generateId() : folder.id,
      sortOrder: getNextSortOrder(existingFolders.map(({ sortOrder }) => sortOrder)),
    }),
  );
  const sources = moveToMergedFolders(other.favorites, mergedIds, collection.favorites).sort(
    compareFavorites,
  );
  const conflicts: CollectionConflicts = {
    folders: other.folders.filter(({ id }) => !mergedIds.has(id)),
    favorites: [],
    memos: [],
    videos: [],
    keys: [],
  };

  // Songs are added before any is joined, so that a repeated merge finds the same counterparts.
  const favorites = addMissingFavorites({ folders, favorites: collection.favorites }, sources);
  const findCounterpart = createCounterpartLookup(favorites);
  const favoritesById = indexById(favorites);
  for (const source of sources) {
    const counterpart = findCounterpart(source);
    const target = counterpart && favoritesById.get(counterpart.id);
    if (!target) {
      conflicts.favorites.push(source);
      continue;
    }
    const { favorite, omittedMemos, omittedVideos } = mergeFavorite(target, source, folderId =>
      getSortOrderInFolder(source, folderId),
    );
    favoritesById.set(favorite.id, favorite);
    conflicts.memos.push(...omittedMemos.map(text => ({ favorite, text })));
    conflicts.videos.push(...omittedVideos.map(video => ({ favorite, video })));
    if (haveDifferentKeys(target, source)) {
      conflicts.keys.push({ favorite, otherKeyOffset: source.keyOffset });
    }
  }
  return { collection: { folders, favorites: [...favoritesById.values()] }, conflicts };
}
