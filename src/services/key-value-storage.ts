/** Persistent string storage. Values must stay under 1 MB: Android cannot read one above 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Like the other batch methods, accepts fewer than 999 keys. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
