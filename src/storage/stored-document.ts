import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage';

export interface DocumentFormat<Value> {
  schemaVersion: number;
  schema: z.ZodType<Value>;
}

type ParsedDocument<Value> =
  { status: 'valid'; value: Value } | { status: 'missing' } | { status: 'invalid'; error: unknown };

const envelopeSchema = z.object({ schemaVersion: z.number(), value: z.unknown() });

export function serializeDocument<Value>(format: DocumentFormat<Value>, value: Value): string {
  return JSON.stringify({ schemaVersion: format.schemaVersion, value });
}

export function parseDocument<Value>(
  format: DocumentFormat<Value>,
  text: string | null | undefined,
): ParsedDocument<Value> {
  if (text === null || text === undefined) {
    return { status: 'missing' };
  }
  try {
    const { schemaVersion, value } = envelopeSchema.parse(JSON.parse(text));
    if (schemaVersion !== format.schemaVersion) {
      throw new Error(`Expected schemaVersion=${format.schemaVersion}, found ${schemaVersion}`);
    }
    return { status: 'valid', value: format.schema.parse(value) };
  } catch (error) {
    return { status: 'invalid', error };
  }
}

export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  format: DocumentFormat<Value>,
): Promise<ParsedDocument<Value>> {
  return parseDocument(format, await storage.getItem(key));
}

export function writeDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  format: DocumentFormat<Value>,
  value: Value,
): Promise<void> {
  return storage.setItem(key, serializeDocument(format, value));
}
