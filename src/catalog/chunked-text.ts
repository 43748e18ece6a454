import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage';
import { MAX_BATCH_KEY_COUNT } from '../storage/remove-keys';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 330_000;
const MAX_BATCH_LENGTH = 1_000_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Identifies a text of any length that is stored under `key/0`, `key/1` and so on. */
export const textReferenceSchema = z.object({ key: z.string(), chunkCount: z.int().nonnegative() });

export type TextReference = z.infer<typeof textReferenceSchema>;

export interface TextWriter {
  /** Buffers `text`, which is in storage at the latest after `flushWrites`. */
  writeText(name: string, text: string): Promise<TextReference>;
  flushWrites(): Promise<void>;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Storage converts to UTF-8, which would corrupt the halves of a split surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export function getChunkKeys({ key, chunkCount }: TextReference): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => `${key}/${chunkIndex}`);
}

export async function readText(
  storage: KeyValueStorage,
  reference: TextReference,
): Promise<string> {
  const keys = getChunkKeys(reference);
  const chunksByKey = await storage.getMany(keys);
  const missingKey = keys.find(key => !chunksByKey[key]);
  if (missingKey !== undefined) {
    throw new Error(`No chunk is stored under key=${missingKey}`);
  }
  return keys.map(key => chunksByKey[key]).join('');
}

/** Returns a writer that combines short texts into one transaction and divides long ones. */
export function createTextWriter(storage: KeyValueStorage, keyPrefix: string): TextWriter {
  const batch = new Map<string, string>();
  let batchLength = 0;

  async function flushWrites(): Promise<void> {
    if (batch.size > 0) {
      await storage.setMany(Object.fromEntries(batch));
      batch.clear();
      batchLength = 0;
    }
  }

  async function writeText(name: string, text: string): Promise<TextReference> {
    const key = keyPrefix + name;
    const chunks = splitIntoChunks(text);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      batch.set(`${key}/${chunkIndex}`, chunk);
      batchLength += chunk.length;
      if (batchLength >= MAX_BATCH_LENGTH || batch.size >= MAX_BATCH_KEY_COUNT) {
        await flushWrites();
      }
    }
    return { key, chunkCount: chunks.length };
  }

  return { writeText, flushWrites };
}
