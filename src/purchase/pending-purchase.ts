// StoreKit lists no purchase that awaits approval and reports no refusal, so the app stores the request time.

import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage';
import { DAY_MS, isExpired } from '../storage/cache-expiry';
import { readDocument, writeDocument, type DocumentFormat } from '../storage/stored-document';

// An unanswered Ask to Buy request expires after this time.
const APPROVAL_TIMEOUT_MS = DAY_MS;
const REQUEST_TIME_KEY = 'purchase/approval-requested-at';
const REQUEST_TIME_FORMAT: DocumentFormat<string> = { schemaVersion: 1, schema: z.iso.datetime() };

export function recordApprovalRequest(storage: KeyValueStorage): Promise<void> {
  return writeDocument(storage, REQUEST_TIME_KEY, REQUEST_TIME_FORMAT, new Date().toISOString());
}

export async function isAwaitingApproval(storage: KeyValueStorage): Promise<boolean> {
  const document = await readDocument(storage, REQUEST_TIME_KEY, REQUEST_TIME_FORMAT);
  return document.status === 'valid' && !isExpired(document.value, APPROVAL_TIMEOUT_MS);
}
