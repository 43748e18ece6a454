import type { StoredRecord } from './record-list';

/** A value before an edit, directly after it, and after any later edits. */
export interface Versions<T> {
  before: T;
  after: T;
  current: T;
}

/** Removes the records that the edit added, restores those it deleted, and merges the others. */
export function revertRecords<T extends StoredRecord>(
  versions: Versions<T[]>,
  revertRecord: (recordVersions: Versions<T>) => T,
): T[] {
  const beforeById = indexById(versions.before);
  const afterById = indexById(versions.after);
  const currentById = indexById(versions.current);

  const remainingRecords = versions.current.flatMap(current => {
    const before = beforeById.get(current.id);
    const after = afterById.get(current.id);
    if (!after || after === before) {
      return [current];
    }
    return before ? [revertRecord({ before, after, current })] : [];
  });
  const deletedRecords = versions.before.filter(
    ({ id }) => !afterById.has(id) && !currentById.has(id),
  );
  return [...remainingRecords, ...deletedRecords];
}

/** Restores each field that no later edit changed. */
export function revertFields<T extends object>({ before, after, current }: Versions<T>): T {
  const revertedRecord = { ...current };
  for (const field in current) {
    if (current[field] === after[field]) {
      revertedRecord[field] = before[field];
    }
  }
  return revertedRecord;
}

export function indexById<T extends StoredRecord>(records: T[]): Map<string, T> {
  return new Map(records.map(record => [record.id, record]));
}
