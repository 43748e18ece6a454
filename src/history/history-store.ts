import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../services/key-value-storage';
import type { CollectionFormat } from '../storage/collection-format';
import { createCollectionStore, type CollectionState } from '../storage/collection-store';
import { hashText } from '../storage/hash-text';
import { revertHistoryEdit, sungSongSchema, type History } from './history';

// With 25,000 performances of 3,000 songs, a bucket has about 10 kB and is parsed within a frame.
const BUCKET_COUNT = 256;

export const HISTORY_FORMAT: CollectionFormat<History> = {
  tables: {
    songs: {
      keyPrefix: 'history/buckets/',
      getKeySuffix: record => String(hashText(record.id) % BUCKET_COUNT),
      format: { schemaVersion: 1, schema: z.lazy(() => z.compile(sungSongSchema)) },
    },
  },
  damageNoticeKey: 'history/damage-notice',
  isReadInTimeSlices: true,
};

export type HistoryState = CollectionState<History>;

export function createHistoryStore(storage: KeyValueStorage): StoreApi<HistoryState> {
  return createCollectionStore(storage, HISTORY_FORMAT, revertHistoryEdit);
}
