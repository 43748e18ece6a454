// A record list is a document whose value is an array. Its `DocumentFormat` describes one record,
// so each record is migrated and validated alone, and a damaged one does not affect the others.

import { z } from 'zod';

import { logError } from '../logging/logger';
import { parseValue, type DocumentFormat } from './stored-document';

/** No object nested in a record may start with a field named `id`; see `RECORD_START_PATTERN`. */
export interface StoredRecord {
  id: string;
}

interface ParsedRecordList<Item> {
  /** `damaged` still has the readable `records`. `newer` has none. */
  status: 'valid' | 'damaged' | 'newer';
  records: Item[];
}

const envelopeSchema = z.object({ schemaVersion: z.int(), value: z.array(z.unknown()) });
type Envelope = z.infer<typeof envelopeSchema>;

const SCHEMA_VERSION_PATTERN = /^\{"schemaVersion":(\d+),/;
// It cannot match inside a string, where JSON escapes the quotation marks.
const RECORD_START_PATTERN = /(?=\{"id":)/;

export function serializeRecordList<Item extends StoredRecord>(
  { schemaVersion }: DocumentFormat<Item>,
  records: Item[],
): string {
  // `id` goes first for `RECORD_START_PATTERN`.
  const value = records.map(({ id, ...otherFields }) => ({ id, ...otherFields }));
  return JSON.stringify({ schemaVersion, value });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the JSON object at the start of `text`, such as `{"id":1}` for `{"id":1},{"i`. */
function parseLeadingObject(text: string): unknown {
  for (let end = text.indexOf('}'); end !== -1; end = text.indexOf('}', end + 1)) {
    const value = parseJson(text.slice(0, end + 1));
    if (value !== undefined) {
      return value;
    }
  }
  return undefined;
}

/** Finds the intact records in a `text` that is not valid JSON. Their version must be readable. */
function extractIntactRecords(text: string): Envelope {
  const schemaVersion = Number(SCHEMA_VERSION_PATTERN.exec(text)?.[1]);
  const [, ...recordTexts] = text.split(RECORD_START_PATTERN);
  return { schemaVersion, value: recordTexts.map(parseLeadingObject) };
}

export function parseRecordList<Item extends StoredRecord>(
  format: DocumentFormat<Item>,
  text: string,
): ParsedRecordList<Item> {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  const { schemaVersion, value: values } = envelope ?? extractIntactRecords(text);
  if (schemaVersion > format.schemaVersion) {
    return { status: 'newer', records: [] };
  }
  const records: Item[] = [];
  for (const value of values) {
    try {
      records.push(parseValue(format, schemaVersion, value));
    } catch (error) {
      logError(error);
    }
  }
  return { status: envelope && records.length === values.length ? 'valid' : 'damaged', records };
}
