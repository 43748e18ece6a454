import {
  type Favorite,
  type FavoritesCollection,
  getDefaultFolderId,
  getSortOrderInFolder,
} from './collection';
import { getNextSortOrder } from './sort-order';

/** Returns the sort order that puts a song at the end of `folderId`. */
export function getEndSortOrder(favorites: Favorite[], folderId: string): number {
  return getNextSortOrder(
    favorites
      .filter(favorite => favorite.folderIds.includes(folderId))
      .map(favorite => getSortOrderInFolder(favorite, folderId)),
  );
}

/** Returns `getEndSortOrder` for an edit of many songs. It scans `favorites` once for each folder. */
export function createEndSortOrderLookup(favorites: Favorite[]): (folderId: string) => number {
  const sortOrdersByFolderId = new Map<string, number>();
  return folderId => {
    const sortOrder = sortOrdersByFolderId.get(folderId) ?? getEndSortOrder(favorites, folderId);
    sortOrdersByFolderId.set(folderId, sortOrder);
    return sortOrder;
  };
}

/** Returns `favorite` in exactly `folderIds`. It keeps its position in the folders it was in. */
export function assignFolders(
  favorite: Favorite,
  folderIds: string[],
  getNewSortOrder: (folderId: string) => number,
): Favorite {
  const uniqueFolderIds = [...new Set(folderIds)];
  const folderSortOrders = Object.fromEntries(
    uniqueFolderIds.map(folderId => [
      folderId,
      favorite.folderIds.includes(folderId)
        ? getSortOrderInFolder(favorite, folderId)
        : getNewSortOrder(folderId),
    ]),
  );
  return { ...favorite, folderIds: uniqueFolderIds, folderSortOrders };
}

/**
 * Removes references to folders that `collection` lacks. Favorites left without a folder are
 * appended to the default folder, in the order that they had in their first folder.
 */
export function repairFolderReferences(collection: FavoritesCollection): FavoritesCollection {
  const { folders, favorites } = collection;
  const existingFolderIds = new Set(folders.map(folder => folder.id));
  const defaultFolderId = getDefaultFolderId(folders);
  const endSortOrder = getEndSortOrder(favorites, defaultFolderId);
  const orphanedFavorites = favorites
    .filter(favorite => !favorite.folderIds.some(folderId => existingFolderIds.has(folderId)))
    .sort((first, second) => getSortOrderInFirstFolder(first) - getSortOrderInFirstFolder(second));

  function repairFavorite(favorite: Favorite): Favorite {
    const folderIds = favorite.folderIds.filter(folderId => existingFolderIds.has(folderId));
    if (folderIds.length === favorite.folderIds.length) {
      return favorite;
    }
    return assignFolders(
      favorite,
      folderIds.length > 0 ? folderIds : [defaultFolderId],
      () => endSortOrder + orphanedFavorites.indexOf(favorite),
    );
  }

  return { folders, favorites: favorites.map(repairFavorite) };
}

function getSortOrderInFirstFolder(favorite: Favorite): number {
  const [folderId = ''] = favorite.folderIds;
  return getSortOrderInFolder(favorite, folderId);
}
