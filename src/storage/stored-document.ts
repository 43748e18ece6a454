import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage';

export interface DocumentFormat<Value> {
  /** The version that the app writes. */
  schemaVersion: number;
  schema: z.ZodType<Value>;
  /**
   * `migrations[n]` converts a value of version n to version n + 1. Migrations run on each read and
   * write nothing, so a kill cannot interrupt one. The next write stores `schemaVersion`.
   */
  migrations?: Record<number, (olderValue: never) => unknown>;
}

type ParsedDocument<Value> =
  | { status: 'valid'; value: Value }
  | { status: 'missing' }
  /** A later release wrote it. */
  | { status: 'newer' }
  | { status: 'invalid'; error: unknown };

const envelopeSchema = z.object({ schemaVersion: z.int(), value: z.unknown() });

export function serializeDocument<Value>(format: DocumentFormat<Value>, value: Value): string {
  return JSON.stringify({ schemaVersion: format.schemaVersion, value });
}

/** Migrates `value` from `schemaVersion` and validates the result. Throws if either step fails. */
export function parseValue<Value>(
  format: DocumentFormat<Value>,
  schemaVersion: number,
  value: unknown,
): Value {
  if (schemaVersion === format.schemaVersion) {
    return format.schema.parse(value);
  }
  const migrateValue = format.migrations?.[schemaVersion];
  if (!migrateValue) {
    throw new Error(`No migration exists from schemaVersion=${schemaVersion}`);
  }
  return parseValue(format, schemaVersion + 1, migrateValue(value as never));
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
    return schemaVersion > format.schemaVersion
      ? { status: 'newer' }
      : { status: 'valid', value: parseValue(format, schemaVersion, value) };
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

/** Replaces whatever `key` holds. The user's own data uses `updateUserDocument` instead. */
export function writeDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  format: DocumentFormat<Value>,
  value: Value,
): Promise<void> {
  return storage.setItem(key, serializeDocument(format, value));
}
