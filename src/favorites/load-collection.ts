import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { type DocumentFormat, parseDocument } from '../storage/stored-document';
import { compareFavorites, EMPTY_COLLECTION, type FavoritesCollection } from './collection';
import {
  FOLDERS_FORMAT,
  FOLDERS_KEY,
  listChangedKeys,
  serializeKeys,
  SHARD_FORMAT,
  SHARD_KEYS,
} from './favorites-storage';
import { repairFolderReferences } from './folder-membership';

/** Present from a recovery until the user dismisses its notice. */
export const RECOVERY_NOTICE_KEY = 'favorites/recovery-notice';

interface LoadedCollection {
  collection: FavoritesCollection;
  hasRecoveryNotice: boolean;
}

/**
 * Reads every valid document. If any is invalid, one transaction stores the readable remainder and
 * copies each value that it replaces to `recovery/<timestamp>/<key>`. Rejects if storage fails.
 */
export async function loadCollection(storage: KeyValueStorage): Promise<LoadedCollection> {
  const textsByKey = await storage.getMany([RECOVERY_NOTICE_KEY, FOLDERS_KEY, ...SHARD_KEYS]);
  const invalidKeys: string[] = [];

  function parseValue<Value>(key: string, format: DocumentFormat<Value>): Value | undefined {
    const parsed = parseDocument(format, textsByKey[key]);
    if (parsed.status === 'invalid') {
      logError(parsed.error);
      invalidKeys.push(key);
    }
    return parsed.status === 'valid' ? parsed.value : undefined;
  }

  const readableCollection = {
    folders: parseValue(FOLDERS_KEY, FOLDERS_FORMAT) ?? EMPTY_COLLECTION.folders,
    favorites: SHARD_KEYS.flatMap(key => parseValue(key, SHARD_FORMAT) ?? []).sort(
      compareFavorites,
    ),
  };
  const collection = repairFolderReferences(readableCollection);
  const replacedKeys = [...invalidKeys, ...listChangedKeys(readableCollection, collection)];
  if (replacedKeys.length === 0) {
    return { collection, hasRecoveryNotice: Boolean(textsByKey[RECOVERY_NOTICE_KEY]) };
  }

  const timestamp = new Date().toISOString();
  await storage.setMany({
    ...Object.fromEntries(
      replacedKeys.map(key => [`recovery/${timestamp}/${key}`, textsByKey[key] ?? '']),
    ),
    ...serializeKeys(collection, replacedKeys),
    [RECOVERY_NOTICE_KEY]: timestamp,
  });
  return { collection, hasRecoveryNotice: true };
}
