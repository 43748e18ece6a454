import {
  getDefaultFolderId,
  getSortOrderInFolder,
  MAX_FAVORITE_COUNT,
  type Favorite,
  type FavoritesCollection,
  type Folder,
} from './collection';
import { findFavorite } from './favorite-lookup';
import { assignFolders, repairFolderReferences } from './folder-membership';
import { mergeFolders } from './merge-folders';

/** Returns the first of `recoveredFolders` with each ID that `currentFolders` lacks. */
function listMissingFolders(currentFolders: Folder[], recoveredFolders: Folder[]): Folder[] {
  const allFolders = [...currentFolders, ...recoveredFolders];
  return recoveredFolders.filter(
    (folder, index) =>
      !folder.isDefault &&
      allFolders.findIndex(({ id }) => id === folder.id) === currentFolders.length + index,
  );
}

function replaceFolderIds(favorite: Favorite, replacementIds: Map<string, string>): Favorite {
  const folderSortOrders = Object.fromEntries(
    favorite.folderIds.map(id => [
      replacementIds.get(id) ?? id,
      getSortOrderInFolder(favorite, id),
    ]),
  );
  return { ...favorite, folderIds: Object.keys(folderSortOrders), folderSortOrders };
}

/** `current` is the song starred again. It receives the fields that the user has not set again. */
function mergeStarredAgain(current: Favorite, recovered: Favorite): Favorite {
  return {
    ...assignFolders(current, [...current.folderIds, ...recovered.folderIds], folderId =>
      getSortOrderInFolder(recovered, folderId),
    ),
    keyOffset: current.keyOffset || recovered.keyOffset,
    memo: current.memo || recovered.memo,
    savedVideos: current.savedVideos.length > 0 ? current.savedVideos : recovered.savedVideos,
  };
}

/**
 * Adds the records of `recovered` that `collection` lacks, up to the limits, and returns songs to
 * the folders that it restores. A record that both have keeps its current key, memo and videos.
 */
export function mergeRecovered(
  collection: FavoritesCollection,
  recovered: FavoritesCollection,
): FavoritesCollection {
  // A recovered folder whose name the user has taken again is merged into that newer folder.
  const { folders, mergedIds: restoredFolderIds } = mergeFolders(
    collection.folders,
    listMissingFolders(collection.folders, recovered.folders),
  );
  const restoredIds = new Set(restoredFolderIds.values());
  const defaultFolderId = getDefaultFolderId(folders);
  const favoritesById = new Map(collection.favorites.map(favorite => [favorite.id, favorite]));

  /** `current` lost its folders, and was moved to the default folder if it had no other. */
  function returnToFolders(current: Favorite, original: Favorite): Favorite {
    const returnedIds = original.folderIds.filter(id => restoredIds.has(id));
    if (returnedIds.length === 0) {
      return current;
    }
    const keptIds = current.folderIds.filter(
      id => id !== defaultFolderId || original.folderIds.includes(id),
    );
    return assignFolders(current, [...keptIds, ...returnedIds], folderId =>
      getSortOrderInFolder(original, folderId),
    );
  }

  for (const recoveredFavorite of recovered.favorites) {
    const original = replaceFolderIds(recoveredFavorite, restoredFolderIds);
    const sameRecord = favoritesById.get(original.id);
    if (sameRecord) {
      favoritesById.set(original.id, returnToFolders(sameRecord, original));
      continue;
    }
    const sameSong = findFavorite(collection.favorites, original.songSnapshot);
    if (sameSong) {
      favoritesById.set(sameSong.id, mergeStarredAgain(sameSong, original));
    } else if (favoritesById.size < MAX_FAVORITE_COUNT) {
      favoritesById.set(original.id, original);
    }
  }
  return repairFolderReferences({ folders, favorites: [...favoritesById.values()] });
}
