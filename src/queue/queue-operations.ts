import { v4 as generateUuid } from 'uuid';

import { getNight } from '../services/night';
import { createSavedSong, type SavedSong } from '../songs/saved-song';
import {
  assertQueueLength,
  MAX_QUEUE_LENGTH,
  type Queue,
  type QueueEntry,
  type SungEntry,
} from './queue';

export function createQueueEntry(song: SavedSong, singerName?: string): QueueEntry {
  return { id: generateUuid(), song: createSavedSong(song), singerName };
}

/**
 * Inserts a singer's nth entry after the nth entry of every other singer: B joins A, A, A as
 * A, B, A, A. No two existing entries swap and the first stays first, so a manual order is kept.
 */
function insertInTurn(entries: QueueEntry[], newEntry: QueueEntry): QueueEntry[] {
  const newRound = entries.filter(({ singerName }) => singerName === newEntry.singerName).length;
  const entryCountsBySinger = new Map<string | undefined, number>();
  let insertIndex = 0;
  entries.forEach(({ singerName }, index) => {
    const round = entryCountsBySinger.get(singerName) ?? 0;
    entryCountsBySinger.set(singerName, round + 1);
    if (round <= newRound) {
      insertIndex = index + 1;
    }
  });
  return insertAt(entries, insertIndex, newEntry);
}

function insertAt(entries: QueueEntry[], index: number, entry: QueueEntry): QueueEntry[] {
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}

export function addEntries(queue: Queue, newEntries: QueueEntry[]): Queue {
  assertQueueLength(queue.entries.length + newEntries.length);
  return { ...queue, entries: newEntries.reduce(insertInTurn, queue.entries) };
}

export function removeEntry(queue: Queue, entryId: string): Queue {
  return { ...queue, entries: queue.entries.filter(({ id }) => id !== entryId) };
}

/** Passes an entry and the other entries to `reinsert`. An unknown `entryId` changes nothing. */
function reinsertEntry(
  queue: Queue,
  entryId: string,
  reinsert: (otherEntries: QueueEntry[], entry: QueueEntry) => QueueEntry[],
): Queue {
  const entry = queue.entries.find(({ id }) => id === entryId);
  const otherEntries = removeEntry(queue, entryId).entries;
  return entry ? { ...queue, entries: reinsert(otherEntries, entry) } : queue;
}

export function moveEntry(queue: Queue, entryId: string, targetIndex: number): Queue {
  return reinsertEntry(queue, entryId, (otherEntries, entry) =>
    insertAt(otherEntries, Math.max(targetIndex, 0), entry),
  );
}

/** Moves an entry to the turn that it would get if its singer added it now. */
export function postponeEntry(queue: Queue, entryId: string): Queue {
  return reinsertEntry(queue, entryId, insertInTurn);
}

/** The entry moves to the turn of its new singer, unless it is first. */
export function assignSinger(queue: Queue, entryId: string, singerName?: string): Queue {
  return reinsertEntry(queue, entryId, (otherEntries, entry) =>
    entry === queue.entries[0]
      ? insertAt(otherEntries, 0, { ...entry, singerName })
      : insertInTurn(otherEntries, { ...entry, singerName }),
  );
}

/** The singers still take turns. `getRandom` has the contract of `Math.random`. */
export function shuffleEntries(queue: Queue, getRandom: () => number): Queue {
  const shuffledEntries = queue.entries
    .map(entry => ({ entry, rank: getRandom() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
  return addEntries(clearEntries(queue), shuffledEntries);
}

export function clearEntries(queue: Queue): Queue {
  return { ...queue, entries: [] };
}

export function listNightEntries(sungEntries: SungEntry[], night: string): SungEntry[] {
  return sungEntries.filter(({ sungAt }) => getNight(sungAt) === night);
}

/** Removes `entry`. Another singer's entry moves to `sungEntries`, which drops earlier nights. */
export function markEntrySung(queue: Queue, entry: QueueEntry, sungAt: number): Queue {
  const remainingQueue = removeEntry(queue, entry.id);
  if (entry.singerName === undefined) {
    return remainingQueue;
  }
  const nightEntries = listNightEntries(queue.sungEntries, getNight(sungAt));
  const sungEntries = [...nightEntries, { ...entry, sungAt }].slice(-MAX_QUEUE_LENGTH);
  return { ...remainingQueue, sungEntries };
}
