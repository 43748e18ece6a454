import type { KeyValueStorage } from '../services/key-value-storage';
import { readLargeValues } from './large-values';
import { removeKeys } from './remove-keys';

const DAMAGED_KEY_PREFIX = 'damaged/';
/** Release 1.0.0 moved whole documents here, with their readable records. */
export const RECOVERY_KEY_PREFIX = 'recovery/';

// Android passes shared text through a 1 MB buffer, at up to four bytes for each code point.
const MAX_PART_LENGTH = 100_000;

function isDamagedDataKey(key: string): boolean {
  return key.startsWith(DAMAGED_KEY_PREFIX) || key.startsWith(RECOVERY_KEY_PREFIX);
}

/**
 * Returns a storage entry that keeps `text`, the value of `key`, under `damaged/<timestamp>/<key>`.
 * It belongs in the `setMany` that replaces that value.
 */
export function createDamagedCopy(key: string, text: string): [key: string, text: string] {
  return [`${DAMAGED_KEY_PREFIX}${new Date().toISOString()}/${key}`, text];
}

/** Returns every damaged text below its key, divided into parts that a share sheet accepts. */
export async function readDamagedData(storage: KeyValueStorage): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter(isDamagedDataKey).sort();
  const texts = await readLargeValues(storage, keys);
  const codePoints = Array.from(keys.map((key, index) => `${key}\n${texts[index]}`).join('\n\n'));
  const parts: string[] = [];
  for (let start = 0; start < codePoints.length; start += MAX_PART_LENGTH) {
    parts.push(codePoints.slice(start, start + MAX_PART_LENGTH).join(''));
  }
  return parts;
}

export function removeDamagedData(storage: KeyValueStorage): Promise<void> {
  return removeKeys(storage, isDamagedDataKey);
}
