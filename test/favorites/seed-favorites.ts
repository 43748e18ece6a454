import type { FavoritesCollection } from '../../src/favorites/collection';
import { FAVORITES_FORMAT } from '../../src/favorites/favorites-format';
import type { KeyValueStorage } from '../../src/services/key-value-storage';
import { serializeAllDocuments } from '../../src/storage/collection-format';
import { openCollection } from '../../src/storage/open-collection';

export function serializeCollection(collection: FavoritesCollection): Record<string, string> {
  return serializeAllDocuments(FAVORITES_FORMAT, collection);
}

/** Stores `collection` in a `storage` that holds no favorites. */
export function writeCollection(
  storage: KeyValueStorage,
  collection: FavoritesCollection,
): Promise<void> {
  return storage.setMany(serializeCollection(collection));
}

export async function readCollection(storage: KeyValueStorage): Promise<FavoritesCollection> {
  return (await openCollection(storage, FAVORITES_FORMAT)).collection;
}
