import { z } from 'zod';

import type { Favorite, Folder } from '../api/generated/types.gen';
import { zFavorite, zFolder } from '../api/generated/zod.gen';
import { type DocumentFormat, serializeDocument } from '../storage/stored-document';
import { hashText } from '../storage/hash-text';
import { type FavoritesCollection, groupFavorites } from './collection';

// 2,000 favorites of the largest legal size leave the fullest shard under 200 kB. Every shard and
// its recovery copy fit in one batch call, which accepts fewer than 999 keys.
const SHARD_COUNT = 480;

export const FOLDERS_KEY = 'favorites/folders';
export const SHARD_KEYS = Array.from({ length: SHARD_COUNT }, (_, index) => formatShardKey(index));

export const FOLDERS_FORMAT: DocumentFormat<Folder[]> = {
  schemaVersion: 1,
  schema: z
    .array(zFolder)
    .refine(
      folders => folders.filter(folder => folder.isDefault).length === 1,
      'Expected exactly one folder with isDefault=true',
    ),
};

export const SHARD_FORMAT: DocumentFormat<Favorite[]> = {
  schemaVersion: 1,
  // Launch waits for this validation, and a phone without favorites does not compile it.
  schema: z.lazy(() => z.compile(z.array(zFavorite))),
};

function formatShardKey(shardIndex: number): string {
  return `favorites/shards/${shardIndex}`;
}

function getShardKey(favorite: Favorite): string {
  return formatShardKey(hashText(favorite.id) % SHARD_COUNT);
}

function subtractFavorites(favorites: Favorite[], excludedFavorites: Favorite[]): Favorite[] {
  const excludedSet = new Set(excludedFavorites);
  return favorites.filter(favorite => !excludedSet.has(favorite));
}

/** Returns the storage keys whose values differ between `previous` and `next`. */
export function listChangedKeys(
  previous: FavoritesCollection,
  next: FavoritesCollection,
): string[] {
  const changedFavorites = [
    ...subtractFavorites(previous.favorites, next.favorites),
    ...subtractFavorites(next.favorites, previous.favorites),
  ];
  const shardKeys = [...new Set(changedFavorites.map(getShardKey))];
  return next.folders === previous.folders ? shardKeys : [FOLDERS_KEY, ...shardKeys];
}

/**
 * Returns the values of `keys` for one `setMany`. An emptied shard becomes an empty list, because
 * removing its key would be a second transaction.
 */
export function serializeKeys(
  collection: FavoritesCollection,
  keys: string[],
): Record<string, string> {
  const shardsByKey = groupFavorites(collection.favorites, favorite => [getShardKey(favorite)]);
  return Object.fromEntries(
    keys.map(key => [
      key,
      key === FOLDERS_KEY
        ? serializeDocument(FOLDERS_FORMAT, collection.folders)
        : serializeDocument(SHARD_FORMAT, shardsByKey.get(key) ?? []),
    ]),
  );
}
