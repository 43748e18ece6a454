import type { VideoRef } from '../services/video-search';
import { createSavedSong, getSongId, type SavedSong } from '../songs/saved-song';
import { type Favorite, type FavoritesCollection, getDefaultFolderId } from './collection';
import { findFavorite } from './favorite-lookup';
import { saveVideo, shiftKeyOffset, updateFolderIds } from './favorite-operations';
import { assertWithinLimit } from './favorites-error';
import { createFolder, type NewFolder } from './folder-operations';
import type { RecordIdentity } from './record-identity';
import { getNextSortOrder } from './sort-order';

export interface FolderSelection {
  song: SavedSong;
  /** The checked folders, which may include `newFolders`. An empty list removes the favorite. */
  folderIds: string[];
  newFolders: NewFolder[];
  /** Used only if `song` is not a favorite yet. */
  favoriteIdentity: RecordIdentity;
  video?: VideoRef;
}

/** Applies everything that the Folder Picker saves as one edit. */
export function applyFolderSelection(
  collection: FavoritesCollection,
  { song, folderIds, newFolders, favoriteIdentity, video }: FolderSelection,
): FavoritesCollection {
  const { folders } = newFolders.reduce(createFolder, collection);
  const existingFavorite = findFavorite(collection.favorites, song);
  const sortOrder = getNextSortOrder(collection.favorites.map(other => other.sortOrder));
  const favorite = existingFavorite ?? createFavorite(song, favoriteIdentity, sortOrder);
  const favorites = existingFavorite ? collection.favorites : [...collection.favorites, favorite];

  const nextCollection = updateFolderIds({ folders, favorites }, [favorite.id], () => folderIds);
  assertWithinLimit('favoriteCount', nextCollection.favorites.length);
  return video ? saveVideo(nextCollection, favorite.id, video) : nextCollection;
}

/** Adds `song` to `folderId`. If it is a favorite already, it also stays in its other folders. */
export function saveToFolder(
  collection: FavoritesCollection,
  song: SavedSong,
  folderId: string,
  favoriteIdentity: RecordIdentity,
): FavoritesCollection {
  const folderIds = [...(findFavorite(collection.favorites, song)?.folderIds ?? []), folderId];
  return applyFolderSelection(collection, { song, folderIds, newFolders: [], favoriteIdentity });
}

/** Sets the key of the favorite of `song`. A song that is not a favorite is saved to Unsorted. */
export function saveKeyOffset(
  collection: FavoritesCollection,
  song: SavedSong,
  keyOffset: number,
  favoriteIdentity: RecordIdentity,
): FavoritesCollection {
  const favorite = findFavorite(collection.favorites, song);
  if (favorite) {
    return shiftKeyOffset(collection, favorite.id, keyOffset - favorite.keyOffset);
  }
  const folderId = getDefaultFolderId(collection.folders);
  const withFavorite = saveToFolder(collection, song, folderId, favoriteIdentity);
  return shiftKeyOffset(withFavorite, favoriteIdentity.id, keyOffset);
}

/** Returns a favorite that is in no folder yet. */
export function createFavorite(
  song: SavedSong,
  { id, createdAt }: RecordIdentity,
  sortOrder: number,
): Favorite {
  const songSnapshot = createSavedSong(song);
  return {
    id,
    songId: getSongId(songSnapshot),
    songSnapshot,
    folderIds: [],
    folderSortOrders: {},
    savedVideos: [],
    sortOrder,
    addedAt: createdAt,
    keyOffset: 0,
    memo: '',
  };
}
