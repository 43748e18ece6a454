import type { KeyValueStorage } from '../../src/services/key-value-storage';

const MAX_VALUE_BYTES = 1_000_000;

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Returns the number of committed transactions, removals included. */
  getWriteCount(): number;
  /** Simulates a full disk after `writeCount` more transactions. Removals still succeed. */
  failWrites(writeCount?: number): void;
  /** Simulates process termination: every transaction after the next `writeCount` is lost. */
  killAfterWrites(writeCount: number): void;
  restoreWrites(): void;
}

/** Each call is one transaction, as in AsyncStorage. A value above 1 MB is rejected. */
export function createFakeKeyValueStorage(
  initialValues: Record<string, string> = {},
): FakeKeyValueStorage {
  const values = new Map(Object.entries(initialValues));
  let committedCount = 0;
  let diskFullAtCount = Infinity;
  let killedAtCount = Infinity;

  function commitTransaction(applyChanges: () => void): void {
    if (committedCount >= killedAtCount) {
      throw new Error(`Process was killed at writeCount=${killedAtCount}`);
    }
    applyChanges();
    committedCount += 1;
  }

  async function setMany(valuesByKey: Record<string, string>): Promise<void> {
    if (committedCount >= diskFullAtCount) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    const entries = Object.entries(valuesByKey);
    for (const [key, value] of entries) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(`Value of key=${key} has byteCount=${byteCount}, above ${MAX_VALUE_BYTES}`);
      }
    }
    commitTransaction(() => entries.forEach(([key, value]) => values.set(key, value)));
  }

  async function removeMany(keys: string[]): Promise<void> {
    commitTransaction(() => keys.forEach(key => values.delete(key)));
  }

  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    getWriteCount: () => committedCount,
    failWrites(writeCount = 0) {
      diskFullAtCount = committedCount + writeCount;
    },
    killAfterWrites(writeCount) {
      killedAtCount = committedCount + writeCount;
    },
    restoreWrites() {
      diskFullAtCount = Infinity;
      killedAtCount = Infinity;
    },
  };
}
