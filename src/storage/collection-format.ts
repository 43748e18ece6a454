import type { z } from 'zod';

import { serializeRecordList, type StoredRecord } from './record-list';
import type { DocumentFormat } from './stored-document';

/** Named, immutable lists of records. An edit keeps the identity of each record that it leaves. */
export type RecordLists<Collection> = Record<keyof Collection, StoredRecord[]>;

/** How one list of a collection is divided into documents. */
export interface Table<Item extends StoredRecord> {
  /** Starts each key of this table, and no other key. */
  keyPrefix: string;
  /** Returns the rest of the key of the document for `record`. A document must stay under 1 MB. */
  getKeySuffix(record: Item): string;
  /** Describes one record. */
  format: DocumentFormat<Item>;
  /** Orders the list after a read. Without it, only the records of one document keep their order. */
  compareRecords?(first: Item, second: Item): number;
}

/** A table of version 1 for a short list. One document holds it whole, which keeps its order. */
export function defineListTable<Item extends StoredRecord>(
  key: string,
  schema: z.ZodType<Item>,
): Table<Item> {
  return { keyPrefix: key, getKeySuffix: () => '', format: { schemaVersion: 1, schema } };
}

/** A collection has at most 498 documents, so that they fit in one `setMany` with their copies. */
export interface CollectionFormat<Collection extends RecordLists<Collection>> {
  tables: { [Name in keyof Collection]: Table<Collection[Name][number]> };
  /** Exists from the discovery of damage until the user dismisses the notice. */
  damageNoticeKey: string;
  /** For a large collection that no screen waits for at launch. */
  isReadInTimeSlices?: boolean;
  /** Restores the invariants between records after a read, which can lack any record. */
  repairCollection?(collection: Collection): Collection;
}

export interface RecordDocument {
  format: DocumentFormat<StoredRecord>;
  records: StoredRecord[];
}

export type DocumentsByKey = ReadonlyMap<string, RecordDocument>;

export function listTables<Collection extends RecordLists<Collection>>({
  tables,
}: CollectionFormat<Collection>): [name: keyof Collection, table: Table<StoredRecord>][] {
  return Object.entries(tables) as [keyof Collection, Table<StoredRecord>][];
}

/** Builds a collection from the result of `listRecords` for each table. */
export function buildCollection<Collection extends RecordLists<Collection>>(
  format: CollectionFormat<Collection>,
  listRecords: (table: Table<StoredRecord>) => StoredRecord[],
): Collection {
  const lists = listTables(format).map(([name, table]) => [name, listRecords(table)]);
  const collection = Object.fromEntries(lists) as Collection;
  return format.repairCollection?.(collection) ?? collection;
}

export function divideIntoDocuments<Collection extends RecordLists<Collection>>(
  format: CollectionFormat<Collection>,
  collection: Collection,
): DocumentsByKey {
  const documents = new Map<string, RecordDocument>();
  for (const [name, table] of listTables(format)) {
    for (const record of collection[name]) {
      const key = table.keyPrefix + table.getKeySuffix(record);
      const document = documents.get(key) ?? { format: table.format, records: [] };
      document.records.push(record);
      documents.set(key, document);
    }
  }
  return documents;
}

function hasSameRecords(first: StoredRecord[], second: StoredRecord[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/**
 * Returns the storage entries of the documents that changed or are in `forcedKeys`. An emptied
 * document becomes an empty list, because removing its key would be a second transaction.
 */
export function serializeChanges(
  previous: DocumentsByKey,
  next: DocumentsByKey,
  forcedKeys: ReadonlySet<string> = new Set(),
): [key: string, text: string][] {
  const entries: [string, string][] = [];
  new Map([...previous, ...next]).forEach(({ format }, key) => {
    const records = next.get(key)?.records ?? [];
    if (forcedKeys.has(key) || !hasSameRecords(previous.get(key)?.records ?? [], records)) {
      entries.push([key, serializeRecordList(format, records)]);
    }
  });
  return entries;
}

/** Returns the storage entries of `collection` on a phone that has stored none. */
export function serializeAllDocuments<Collection extends RecordLists<Collection>>(
  format: CollectionFormat<Collection>,
  collection: Collection,
): Record<string, string> {
  return Object.fromEntries(serializeChanges(new Map(), divideIntoDocuments(format, collection)));
}
