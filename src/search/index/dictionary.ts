import type { Steps } from '../../services/time-slice';
import { hashText } from '../../storage/hash-text';

const KEY_START = '\n';
const KEY_END = '\r';
const ENTRY_COUNT_PER_BUCKET = 16;
const ENTRY_COUNT_PER_STEP = 500;

/** A hash table of texts whose buckets are texts too, so that it opens without parsing its entries. */
export type Dictionary = readonly string[];

/** A key's value is its `parts`, concatenated. Neither may contain a line break. */
export function* buildDictionary(partsByKey: ReadonlyMap<string, string[]>): Steps<Dictionary> {
  const bucketCount = 1 + Math.floor(partsByKey.size / ENTRY_COUNT_PER_BUCKET);
  const buckets = Array.from({ length: bucketCount }, (): string[] => []);
  const keys = Array.from(partsByKey.keys());
  for (let start = 0; start < keys.length; start += ENTRY_COUNT_PER_STEP) {
    keys.slice(start, start + ENTRY_COUNT_PER_STEP).forEach(key => {
      const value = partsByKey.get(key)?.join('') ?? '';
      buckets[hashText(key) % bucketCount]?.push(KEY_START, key, KEY_END, value);
    });
    yield;
  }
  return buckets.map(parts => parts.join('') + KEY_START);
}

/** Returns `''` for an absent key. */
export function getValue(dictionary: Dictionary, key: string): string {
  const bucket = dictionary[hashText(key) % dictionary.length] ?? '';
  const keyOffset = bucket.indexOf(KEY_START + key + KEY_END);
  if (keyOffset === -1) {
    return '';
  }
  const valueOffset = keyOffset + KEY_START.length + key.length + KEY_END.length;
  return bucket.slice(valueOffset, bucket.indexOf(KEY_START, valueOffset));
}

export function appendPart(partsByKey: Map<string, string[]>, key: string, part: string): void {
  const parts = partsByKey.get(key);
  if (parts) {
    parts.push(part);
  } else {
    partsByKey.set(key, [part]);
  }
}
