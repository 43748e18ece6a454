import type { StoredRecord } from '../storage/record-list';
import { indexById, revertFields, revertRecords, type Versions } from '../storage/revert-records';
import { assertQueueLength, type Queue } from './queue';

function listIds(records: StoredRecord[]): string[] {
  return records.map(({ id }) => id);
}

/** Returns `primaryIds`, with each ID that only `secondaryIds` has after its predecessor there. */
function mergeOrders(primaryIds: string[], secondaryIds: string[]): string[] {
  const ids = [...primaryIds];
  const knownIds = new Set(primaryIds);
  secondaryIds.forEach((id, index) => {
    if (!knownIds.has(id)) {
      ids.splice(ids.indexOf(secondaryIds[index - 1] ?? '') + 1, 0, id);
    }
  });
  return ids;
}

/** Like `revertRecords`, and also returns each record to its position. */
function revertOrderedRecords<T extends StoredRecord>(versions: Versions<T[]>): T[] {
  const beforeIds = listIds(versions.before);
  const afterIds = listIds(versions.after);
  const currentIds = listIds(versions.current);
  const isReorder =
    beforeIds.length === afterIds.length && beforeIds.some((id, index) => id !== afterIds[index]);
  const ids = isReorder ? mergeOrders(beforeIds, currentIds) : mergeOrders(currentIds, beforeIds);
  const recordsById = indexById(revertRecords(versions, revertFields));
  return ids.flatMap(id => recordsById.get(id) ?? []);
}

/** Reverts the edit from `before` to `after` and keeps later edits, unless they filled the queue. */
export function revertQueueEdit({ before, after, current }: Versions<Queue>): Queue {
  function revertList<T extends StoredRecord>(getList: (queue: Queue) => T[]): T[] {
    return revertOrderedRecords({
      before: getList(before),
      after: getList(after),
      current: getList(current),
    });
  }

  const entries = revertList(queue => queue.entries);
  assertQueueLength(entries.length);
  const singers = revertList(queue => queue.singers);
  return {
    entries,
    sungEntries: revertList(queue => queue.sungEntries),
    // A later edit can have added the name of a removed singer again.
    singers: [...new Map(singers.map(singer => [singer.name, singer])).values()],
  };
}
