import type { KeyValueStorage } from '../services/key-value-storage';
import { readDocument, type DocumentFormat } from './stored-document';

export const DAY_MS = 24 * 60 * 60 * 1_000;

interface ExpiringDocuments {
  keyPrefix: string;
  format: DocumentFormat<{ fetchedAt: string }>;
  ttlMs: number;
}

export function isExpired(timestamp: string, ttlMs: number): boolean {
  // The absolute value expires an entry that was written while the clock was far ahead.
  return Math.abs(Date.now() - Date.parse(timestamp)) >= ttlMs;
}

/** Removes the documents under `keyPrefix` that are older than `ttlMs` or invalid. */
export async function removeExpiredDocuments(
  storage: KeyValueStorage,
  { keyPrefix, format, ttlMs }: ExpiringDocuments,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  for (const key of keys) {
    const document = await readDocument(storage, key, format);
    if (document.status !== 'valid' || isExpired(document.value.fetchedAt, ttlMs)) {
      await storage.removeItem(key);
    }
  }
}
