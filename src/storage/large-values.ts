import type { KeyValueStorage } from '../services/key-value-storage';

// Copying all values across the native boundary in one call would block rendering. Copying them
// singly would be slow, because a frame can be rendered between any two calls.
const BATCH_KEY_COUNT = 16;

/** Returns the values of `keys` in their order, with `null` for a missing one. */
export async function readLargeValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  for (let start = 0; start < keys.length; start += BATCH_KEY_COUNT) {
    const batchKeys = keys.slice(start, start + BATCH_KEY_COUNT);
    const valuesByKey = await storage.getMany(batchKeys);
    values.push(...batchKeys.map(key => valuesByKey[key] ?? null));
  }
  return values;
}

/** Writes `entries` in several transactions. */
export async function writeLargeValues(
  storage: KeyValueStorage,
  entries: readonly [key: string, value: string][],
): Promise<void> {
  for (let start = 0; start < entries.length; start += BATCH_KEY_COUNT) {
    await storage.setMany(Object.fromEntries(entries.slice(start, start + BATCH_KEY_COUNT)));
  }
}
