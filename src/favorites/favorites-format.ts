import { z } from 'zod';

import type { CollectionFormat } from '../storage/collection-format';
import { hashText } from '../storage/hash-text';
import type { DocumentFormat } from '../storage/stored-document';
import {
  compareFavorites,
  favoriteSchema,
  folderSchema,
  UNSORTED_FOLDER,
  type Favorite,
  type FavoritesCollection,
  type Folder,
} from './collection';
import { repairFolderReferences } from './folder-membership';

// 2,000 favorites of the largest legal size leave the fullest bucket under 200 kB.
const BUCKET_COUNT = 480;

export const FOLDERS_KEY = 'favorites/folders';

const FOLDER_FORMAT: DocumentFormat<Folder> = {
  schemaVersion: 1,
  schema: folderSchema,
};

const FAVORITE_FORMAT: DocumentFormat<Favorite> = {
  schemaVersion: 2,
  // Compiled because launch waits for this validation, and lazily because there can be no favorite.
  schema: z.lazy(() => z.compile(favoriteSchema)),
  // Version 2 adds optional fields to `songSnapshot`, which `refreshFavorites` fills in.
  migrations: { 1: favorite => favorite },
};

/** Ensures exactly one default folder, and moves the songs of a missing folder into it. */
function repairCollection({ folders, favorites }: FavoritesCollection): FavoritesCollection {
  const defaultFolder = folders.find(folder => folder.isDefault);
  return repairFolderReferences({
    folders: defaultFolder
      ? folders.filter(folder => folder === defaultFolder || !folder.isDefault)
      : [UNSORTED_FOLDER, ...folders],
    favorites,
  });
}

export const FAVORITES_FORMAT: CollectionFormat<FavoritesCollection> = {
  tables: {
    folders: { keyPrefix: FOLDERS_KEY, getKeySuffix: () => '', format: FOLDER_FORMAT },
    favorites: {
      // Release 1.0.0 named the hash buckets `shards`.
      keyPrefix: 'favorites/shards/',
      getKeySuffix: favorite => String(hashText(favorite.id) % BUCKET_COUNT),
      format: FAVORITE_FORMAT,
      compareRecords: compareFavorites,
    },
  },
  damageNoticeKey: 'favorites/recovery-notice',
  repairCollection,
};
