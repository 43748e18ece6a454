import type { KeyValueStorage } from '../services/key-value-storage';
import { createDamagedCopy } from './damaged-data';
import { createNewerDocumentError } from './edit-error';
import { parseDocument, serializeDocument, type DocumentFormat } from './stored-document';

/**
 * Stores the result of `updateValue`, which receives the value of `key` if that is valid. An invalid
 * text is kept as a damaged copy. Rejects without a write if the read fails or the document is newer.
 */
export async function updateUserDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  format: DocumentFormat<Value>,
  updateValue: (currentValue: Value | undefined) => Value,
): Promise<void> {
  const text = await storage.getItem(key);
  const document = parseDocument(format, text);
  if (document.status === 'newer') {
    throw createNewerDocumentError(key, format.schemaVersion);
  }
  const value = updateValue(document.status === 'valid' ? document.value : undefined);
  const damagedCopies = text && document.status === 'invalid' ? [createDamagedCopy(key, text)] : [];
  await storage.setMany(
    Object.fromEntries([...damagedCopies, [key, serializeDocument(format, value)]]),
  );
}
