import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../services/key-value-storage';
import { defineListTable, type CollectionFormat } from '../storage/collection-format';
import { createCollectionStore, type CollectionState } from '../storage/collection-store';
import {
  queueEntrySchema,
  singerSchema,
  sungEntrySchema,
  type Queue,
  type QueueErrorCode,
} from './queue';
import { revertQueueEdit } from './revert-queue-edit';

export const QUEUE_FORMAT: CollectionFormat<Queue> = {
  tables: {
    entries: defineListTable('queue/entries', queueEntrySchema),
    sungEntries: defineListTable('queue/sung-entries', sungEntrySchema),
    singers: defineListTable('queue/singers', singerSchema),
  },
  damageNoticeKey: 'queue/damage-notice',
};

export type QueueState = CollectionState<Queue, QueueErrorCode>;

export function createQueueStore(storage: KeyValueStorage): StoreApi<QueueState> {
  return createCollectionStore(storage, QUEUE_FORMAT, revertQueueEdit);
}
