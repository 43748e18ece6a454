import {
  type Folder,
  type FavoritesCollection,
  getDefaultFolderId,
  sortFolders,
} from './collection';
import { assertWithinLimit, FavoritesError } from './favorites-error';
import { repairFolderReferences } from './folder-membership';
import { parseFolderName } from './folder-name';
import type { RecordIdentity } from './record-identity';
import { computeSortOrdersAfterMove, getNextSortOrder } from './sort-order';

export interface NewFolder extends RecordIdentity {
  name: string;
}

export function createFolder(
  collection: FavoritesCollection,
  { id, name, createdAt }: NewFolder,
): FavoritesCollection {
  const { folders } = collection;
  assertWithinLimit('folderCount', folders.length + 1);
  const newFolder: Folder = {
    id,
    name: parseFolderName(name, folders),
    sortOrder: getNextSortOrder(folders.map(folder => folder.sortOrder)),
    isDefault: false,
    createdAt,
  };
  return { ...collection, folders: [...folders, newFolder] };
}

export function renameFolder(
  collection: FavoritesCollection,
  folderId: string,
  input: string,
): FavoritesCollection {
  assertNotDefaultFolder(collection, folderId);
  const otherFolders = collection.folders.filter(folder => folder.id !== folderId);
  const name = parseFolderName(input, otherFolders);
  const folders = collection.folders.map(folder =>
    folder.id === folderId ? { ...folder, name } : folder,
  );
  return { ...collection, folders };
}

/** Songs that only `folderId` held move to the default folder. */
export function deleteFolder(
  collection: FavoritesCollection,
  folderId: string,
): FavoritesCollection {
  assertNotDefaultFolder(collection, folderId);
  const folders = collection.folders.filter(folder => folder.id !== folderId);
  return repairFolderReferences({ ...collection, folders });
}

export function reorderFolder(
  collection: FavoritesCollection,
  folderId: string,
  targetIndex: number,
): FavoritesCollection {
  const sortedFolders = sortFolders(collection.folders);
  const sortOrdersById = computeSortOrdersAfterMove(sortedFolders, folderId, targetIndex);
  const folders = collection.folders.map(folder => ({
    ...folder,
    sortOrder: sortOrdersById.get(folder.id) ?? folder.sortOrder,
  }));
  return { ...collection, folders };
}

function assertNotDefaultFolder(collection: FavoritesCollection, folderId: string): void {
  if (folderId === getDefaultFolderId(collection.folders)) {
    throw new FavoritesError(
      'default_folder_immutable',
      `folderId=${folderId} is the default folder, which cannot be renamed or deleted`,
    );
  }
}
