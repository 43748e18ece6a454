import { z } from 'zod';

import { videoRefSchema } from '../services/video-search';
import { savedSongSchema } from '../songs/saved-song';

export const MAX_FOLDER_COUNT = 50;
export const MAX_FAVORITE_COUNT = 2000;
export const MAX_SAVED_VIDEO_COUNT = 5;
export const MAX_KEY_OFFSET = 6;
export const MAX_MEMO_LENGTH = 100;

const sortOrderSchema = z.int().min(0);
const timestampSchema = z.iso.datetime({ offset: true });

// These two schemas define stored records. A change needs a migration in favorites-format.ts.
export const folderSchema = z.object({
  id: z.guid(),
  name: z.string().min(1),
  sortOrder: sortOrderSchema,
  isDefault: z.boolean(),
  createdAt: timestampSchema,
});

export const favoriteSchema = z.object({
  id: z.guid(),
  songId: z.string(),
  songSnapshot: savedSongSchema,
  folderIds: z.array(z.string()).min(1),
  /** The position within each folder, by folder ID. */
  folderSortOrders: z.record(z.string(), sortOrderSchema),
  savedVideos: z.array(videoRefSchema),
  sortOrder: sortOrderSchema,
  addedAt: timestampSchema,
  keyOffset: z.int().min(-MAX_KEY_OFFSET).max(MAX_KEY_OFFSET),
  memo: z.string(),
});

export type Folder = z.infer<typeof folderSchema>;
export type Favorite = z.infer<typeof favoriteSchema>;

/** Immutable. Operations keep the object identity of every record that they do not change. */
export interface FavoritesCollection {
  folders: Folder[];
  favorites: Favorite[];
}

export const UNSORTED_FOLDER: Folder = {
  id: '00000000-0000-4000-8000-000000000000',
  name: 'Unsorted',
  sortOrder: 0,
  isDefault: true,
  createdAt: '1970-01-01T00:00:00Z',
};

/** A restored backup may identify its default folder by an ID other than `UNSORTED_FOLDER.id`. */
export function getDefaultFolderId(folders: Folder[]): string {
  const defaultFolder = folders.find(folder => folder.isDefault);
  if (!defaultFolder) {
    throw new Error(`None of ${folders.length} folders has isDefault=true`);
  }
  return defaultFolder.id;
}

export function sortFolders(folders: Folder[]): Folder[] {
  return [...folders].sort((first, second) => first.sortOrder - second.sortOrder);
}

/** Orders favorites from the first added to the last added. */
export function compareFavorites(first: Favorite, second: Favorite): number {
  return first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1);
}

/** A backup may omit an entry of `folderSortOrders`, which then defaults to `sortOrder`. */
export function getSortOrderInFolder(favorite: Favorite, folderId: string): number {
  return favorite.folderSortOrders[folderId] ?? favorite.sortOrder;
}

/** Returns the favorites of `folderId` in that folder's own order. */
export function listFolderFavorites(favorites: Favorite[], folderId: string): Favorite[] {
  return favorites
    .filter(favorite => favorite.folderIds.includes(folderId))
    .sort(
      (first, second) =>
        getSortOrderInFolder(first, folderId) - getSortOrderInFolder(second, folderId) ||
        compareFavorites(first, second),
    );
}

/** Lists each favorite under every key that `getKeys` returns for it. */
export function groupFavorites(
  favorites: Favorite[],
  getKeys: (favorite: Favorite) => string[],
): Map<string, Favorite[]> {
  const groups = new Map<string, Favorite[]>();
  for (const favorite of favorites) {
    for (const key of getKeys(favorite)) {
      const group = groups.get(key);
      if (group) {
        group.push(favorite);
      } else {
        groups.set(key, [favorite]);
      }
    }
  }
  return groups;
}
