import { EMPTY_COLLECTION, type FavoritesCollection } from '../../src/favorites/collection';
import { listChangedKeys, serializeKeys } from '../../src/favorites/favorites-storage';
import type { KeyValueStorage } from '../../src/services/key-value-storage';

export function serializeCollection(collection: FavoritesCollection): Record<string, string> {
  return serializeKeys(collection, listChangedKeys(EMPTY_COLLECTION, collection));
}

/** Stores `collection` in a `storage` that holds no favorites. */
export function writeCollection(
  storage: KeyValueStorage,
  collection: FavoritesCollection,
): Promise<void> {
  return storage.setMany(serializeCollection(collection));
}
