import type { KeyValueStorage } from '../services/key-value-storage';

const MAX_BATCH_KEY_COUNT = 500;

export async function removeKeys(
  storage: KeyValueStorage,
  shouldRemove: (key: string) => boolean,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(shouldRemove);
  for (let start = 0; start < keys.length; start += MAX_BATCH_KEY_COUNT) {
    await storage.removeMany(keys.slice(start, start + MAX_BATCH_KEY_COUNT));
  }
}
