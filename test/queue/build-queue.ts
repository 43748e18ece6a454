import type { Queue, QueueEntry } from '../../src/queue/queue';
import { createSavedSong } from '../../src/songs/saved-song';
import { buildSong } from '../support/build-song';

/** The letter of an `id` such as `A2` is the singer, and `id` is also the title. */
export function buildEntry(id: string): QueueEntry {
  const song = createSavedSong(buildSong({ number: id, title: id }));
  return { id, song, singerName: id.charAt(0) };
}

export function buildQueue(...entryIds: string[]): Queue {
  return { entries: entryIds.map(buildEntry), sungEntries: [], singers: [] };
}

export function listEntryIds({ entries }: Queue): string[] {
  return entries.map(({ id }) => id);
}
