import {
  type Favorite,
  type Folder,
  type FavoritesCollection,
  listFolderFavorites,
  sortFolders,
  UNSORTED_FOLDER,
} from '../../src/favorites/collection';
import type { FolderEntries, FolderEntry } from '../../src/favorites/favorite-operations';
import { buildSong } from '../support/build-song';
import { buildCollection, buildFavorite, buildFolder } from './build-collection';

export const BALLADS = buildFolder({ name: 'Ballads', sortOrder: 1 });
export const DUETS = buildFolder({ name: 'Duets', sortOrder: 2 });

export const LINKED_TJ_SONG = buildSong({
  number: '48879',
  workId: 'night-letter',
  title: '밤편지',
  artist: '아이유',
  equivalentSongs: [{ songId: 'ky-49492', brand: 'KY', number: '49492' }],
});
export const LINKED_KY_SONG = buildSong({
  brand: 'KY',
  number: '49492',
  workId: 'night-letter',
  title: '밤편지',
  artist: 'IU',
  equivalentSongs: [{ songId: 'tj-48879', brand: 'TJ', number: '48879' }],
});
export const SHARED_SONG = buildSong({
  number: '32663',
  title: '잔소리',
  artist: '아이유, 임슬옹',
});
export const BALLAD_SONG = buildSong({ number: '49818', title: '좋니', artist: '윤종신' });
export const UNSORTED_SONG = buildSong({ number: '11019', title: '체념', artist: '빅마마' });

export const LINKED_FAVORITE = buildFavorite({ song: LINKED_TJ_SONG, folderIds: [BALLADS.id] });
export const SHARED_FAVORITE = buildFavorite({
  song: SHARED_SONG,
  folderIds: [BALLADS.id, DUETS.id],
  sortOrder: 1,
});
export const BALLAD_FAVORITE = buildFavorite({
  song: BALLAD_SONG,
  folderIds: [BALLADS.id],
  sortOrder: 2,
});
export const UNSORTED_FAVORITE = buildFavorite({
  song: UNSORTED_SONG,
  folderIds: [UNSORTED_FOLDER.id],
  sortOrder: 3,
});

/** Unsorted: 체념. Ballads: 밤편지, 잔소리, 좋니. Duets: 잔소리. */
export const SAMPLE_COLLECTION = buildCollection({
  folders: [BALLADS, DUETS],
  favorites: [LINKED_FAVORITE, SHARED_FAVORITE, BALLAD_FAVORITE, UNSORTED_FAVORITE],
});

export function listTitles(collection: FavoritesCollection, folder: Folder): string[] {
  return listFolderFavorites(collection.favorites, folder.id).map(
    favorite => favorite.songSnapshot.title,
  );
}

export function listFolderNames(collection: FavoritesCollection): string[] {
  return sortFolders(collection.folders).map(folder => folder.name);
}

export function findFavoriteById(
  collection: FavoritesCollection,
  favoriteId: string,
): Favorite | undefined {
  return collection.favorites.find(favorite => favorite.id === favoriteId);
}

export function buildEntry(favorite: Favorite, folder: Folder): FolderEntry & FolderEntries {
  return { favoriteId: favorite.id, favoriteIds: [favorite.id], folderId: folder.id };
}
