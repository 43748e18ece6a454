import type { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../services/key-value-storage';
import type { CollectionFormat, Table } from '../storage/collection-format';
import { createCollectionStore, type CollectionState } from '../storage/collection-store';
import type { StoredRecord } from '../storage/record-list';
import {
  queueEntrySchema,
  singerSchema,
  sungEntrySchema,
  type Queue,
  type QueueErrorCode,
} from './queue';
import { revertQueueEdit } from './revert-queue-edit';

/** One document holds the whole list, which keeps its order. */
function defineTable<Item extends StoredRecord>(key: string, schema: z.ZodType<Item>): Table<Item> {
  return { keyPrefix: key, getKeySuffix: () => '', format: { schemaVersion: 1, schema } };
}

export const QUEUE_FORMAT: CollectionFormat<Queue> = {
  tables: {
    entries: defineTable('queue/entries', queueEntrySchema),
    sungEntries: defineTable('queue/sung-entries', sungEntrySchema),
    singers: defineTable('queue/singers', singerSchema),
  },
  damageNoticeKey: 'queue/damage-notice',
};

export type QueueState = CollectionState<Queue, QueueErrorCode>;

export function createQueueStore(storage: KeyValueStorage): StoreApi<QueueState> {
  return createCollectionStore(storage, QUEUE_FORMAT, revertQueueEdit);
}
