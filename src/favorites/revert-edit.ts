import { indexById, revertFields, revertRecords, type Versions } from '../storage/revert-records';
import { type Favorite, type FavoritesCollection, getSortOrderInFolder } from './collection';
import { assertWithinLimit } from './favorites-error';
import { assignFolders, repairFolderReferences } from './folder-membership';
import { assertUniqueFolderNames } from './folder-name';

/**
 * Reverts the edit from `before` to `after` by a three-way merge that keeps later edits. Throws
 * `FavoritesError` if those edits took a folder name or capacity that the result needs.
 */
export function revertEdit({
  before,
  after,
  current,
}: Versions<FavoritesCollection>): FavoritesCollection {
  const folders = revertRecords(
    { before: before.folders, after: after.folders, current: current.folders },
    revertFields,
  );
  const favorites = revertFavorites({
    before: before.favorites,
    after: after.favorites,
    current: current.favorites,
  });

  assertWithinLimit('folderCount', folders.length);
  assertWithinLimit('favoriteCount', favorites.length);
  assertUniqueFolderNames(folders);
  return repairFolderReferences({ folders, favorites });
}

/** Does not restore a removed favorite whose `songId` a later edit added again, to avoid a duplicate. */
function revertFavorites(versions: Versions<Favorite[]>): Favorite[] {
  const afterById = indexById(versions.after);
  const currentById = indexById(versions.current);
  const laterSongIds = new Set(
    versions.current.filter(({ id }) => !afterById.has(id)).map(({ songId }) => songId),
  );
  return revertRecords(versions, revertFavorite).filter(
    ({ id, songId }) => currentById.has(id) || !laterSongIds.has(songId),
  );
}

function revertFavorite(versions: Versions<Favorite>): Favorite {
  const { before, after, current } = versions;
  const favorite = revertFields(versions);
  if (
    favorite.folderIds === before.folderIds &&
    favorite.folderSortOrders === before.folderSortOrders
  ) {
    return favorite;
  }
  const addedIds = after.folderIds.filter(id => !before.folderIds.includes(id));
  const removedIds = before.folderIds.filter(id => !after.folderIds.includes(id));
  const folderIds = [...favorite.folderIds.filter(id => !addedIds.includes(id)), ...removedIds];
  const folderSortOrders = { ...before.folderSortOrders, ...favorite.folderSortOrders };
  return assignFolders(
    { ...favorite, folderSortOrders },
    folderIds.length > 0 ? folderIds : current.folderIds,
    folderId => getSortOrderInFolder(before, folderId),
  );
}
