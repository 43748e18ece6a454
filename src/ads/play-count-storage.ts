import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage';
import { readDocument, writeDocument, type DocumentFormat } from '../storage/stored-document';

export const PLAY_COUNT_KEY = 'ads/play-count';
export const PLAY_COUNT_FORMAT: DocumentFormat<number> = {
  schemaVersion: 1,
  schema: z.int().min(0),
};

/** Returns the number of video plays since the last interstitial. */
export async function readPlayCount(storage: KeyValueStorage): Promise<number> {
  const document = await readDocument(storage, PLAY_COUNT_KEY, PLAY_COUNT_FORMAT);
  return document.status === 'valid' ? document.value : 0;
}

export function writePlayCount(storage: KeyValueStorage, playCount: number): Promise<void> {
  return writeDocument(storage, PLAY_COUNT_KEY, PLAY_COUNT_FORMAT, playCount);
}
