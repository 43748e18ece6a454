import type { KeyValueStorage } from '../services/key-value-storage';
import { runInTimeSlices, runToCompletion, type Steps } from '../services/time-slice';
import {
  buildCollection,
  divideIntoDocuments,
  listTables,
  serializeChanges,
  type CollectionFormat,
  type DocumentsByKey,
  type RecordDocument,
  type RecordLists,
  type Table,
} from './collection-format';
import { createDamagedCopy } from './damaged-data';
import { createNewerDocumentError } from './edit-error';
import { parseRecordList, type StoredRecord } from './record-list';

export interface OpenCollection<Collection> {
  collection: Collection;
  hasDamageNotice: boolean;
  /** Writes the documents that differ from the stored ones in one transaction. */
  writeCollection(collection: Collection): Promise<void>;
}

/**
 * Reads every readable record. If any is damaged, one transaction stores the remainder and a copy
 * of each text that this replaces. Rejects without a write if a read fails or a document is newer.
 */
export async function openCollection<Collection extends RecordLists<Collection>>(
  storage: KeyValueStorage,
  format: CollectionFormat<Collection>,
): Promise<OpenCollection<Collection>> {
  const allKeys = await storage.getAllKeys();
  const listKeys = (table: Table<StoredRecord>): string[] =>
    allKeys.filter(key => key.startsWith(table.keyPrefix));
  const textsByKey = await storage.getMany(
    listTables(format).flatMap(([, table]) => listKeys(table)),
  );
  const readDocuments = new Map<string, RecordDocument>();
  const damagedKeys = new Set<string>();

  function parseRecords(table: Table<StoredRecord>, key: string): void {
    const { status, records } = parseRecordList(table.format, textsByKey[key] ?? '');
    if (status === 'newer') {
      throw createNewerDocumentError(key, table.format.schemaVersion);
    }
    if (status === 'damaged') {
      damagedKeys.add(key);
    }
    readDocuments.set(key, { format: table.format, records });
  }

  function* parseDocuments(): Steps<void> {
    for (const [, table] of listTables(format)) {
      for (const key of listKeys(table)) {
        parseRecords(table, key);
        yield;
      }
    }
  }

  await (format.isReadInTimeSlices ? runInTimeSlices : runToCompletion)(parseDocuments());
  const collection = buildCollection(format, table => {
    const records = listKeys(table).flatMap(key => readDocuments.get(key)?.records ?? []);
    return table.compareRecords ? records.sort(table.compareRecords) : records;
  });
  let storedDocuments: DocumentsByKey = readDocuments;

  if (damagedKeys.size > 0) {
    storedDocuments = divideIntoDocuments(format, collection);
    const entries = serializeChanges(readDocuments, storedDocuments, damagedKeys);
    const copies = entries.flatMap(([key]) => {
      const text = textsByKey[key];
      return text ? [createDamagedCopy(key, text)] : [];
    });
    const notice = [format.damageNoticeKey, new Date().toISOString()];
    await storage.setMany(Object.fromEntries([...copies, ...entries, notice]));
  }

  return {
    collection,
    hasDamageNotice: damagedKeys.size > 0 || allKeys.includes(format.damageNoticeKey),
    async writeCollection(nextCollection) {
      const documents = divideIntoDocuments(format, nextCollection);
      const entries = serializeChanges(storedDocuments, documents);
      if (entries.length > 0) {
        await storage.setMany(Object.fromEntries(entries));
      }
      storedDocuments = documents;
    },
  };
}
