// If one record of a document was invalid, release 1.0.0 moved the whole document to
// `recovery/<timestamp>/<key>` and never read it again.

import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage';
import type { Table } from '../storage/collection-format';
import { RECOVERY_KEY_PREFIX } from '../storage/damaged-data';
import { readLargeValues } from '../storage/large-values';
import { parseRecordList, type StoredRecord } from '../storage/record-list';
import { readDocument, writeDocument, type DocumentFormat } from '../storage/stored-document';
import { FAVORITES_FORMAT } from './favorites-format';
import type { FavoritesState } from './favorites-store';
import { mergeRecovered } from './merge-recovered';

// Each copy is restored once, so that a song which the user then removes stays removed.
const RESTORED_KEYS_KEY = 'favorites/restored-recovery-keys';
const RESTORED_KEYS_FORMAT: DocumentFormat<string[]> = {
  schemaVersion: 1,
  schema: z.array(z.string()),
};

/** Returns the readable records of those copies to the favorites. The copies remain unchanged. */
export async function restoreRecoveryCopies(
  storage: KeyValueStorage,
  applyEdit: FavoritesState['applyEdit'],
): Promise<void> {
  const document = await readDocument(storage, RESTORED_KEYS_KEY, RESTORED_KEYS_FORMAT);
  const restoredKeys = new Set(document.status === 'valid' ? document.value : []);
  // The latest copy comes first, because `mergeRecovered` keeps the first record of an ID.
  const keys = (await storage.getAllKeys())
    .filter(key => key.startsWith(RECOVERY_KEY_PREFIX) && !restoredKeys.has(key))
    .sort()
    .reverse();
  const texts = await readLargeValues(storage, keys);

  function parseCopies<Item extends StoredRecord>({ keyPrefix, format }: Table<Item>): Item[] {
    return keys.flatMap((key, index) => {
      if (!key.includes(`/${keyPrefix}`)) {
        return [];
      }
      const { status, records } = parseRecordList(format, texts[index] ?? '');
      if (status !== 'newer') {
        restoredKeys.add(key);
      }
      return records;
    });
  }

  const folders = parseCopies(FAVORITES_FORMAT.tables.folders);
  const favorites = parseCopies(FAVORITES_FORMAT.tables.favorites);
  if (folders.length + favorites.length === 0) {
    return;
  }
  const result = await applyEdit(collection => mergeRecovered(collection, { folders, favorites }));
  // After a kill before this write, the next launch repeats the merge, which changes nothing.
  if (result.status === 'saved') {
    await writeDocument(storage, RESTORED_KEYS_KEY, RESTORED_KEYS_FORMAT, [...restoredKeys]);
  }
}
