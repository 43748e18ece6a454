import { getSourceSong, type SavedSong } from '../songs/saved-song';
import { isSameSong } from '../songs/song-identity';
import type { Queue } from './queue';
import { listNightEntries } from './queue-operations';

export type RepeatKind = 'queued' | 'sung';

/** Returns whether `song` already waits in `queue`, or was sung on the night of `nowMs`. */
export function findRepeat(queue: Queue, song: SavedSong, nowMs: number): RepeatKind | undefined {
  const sourceSong = getSourceSong(song);
  if (queue.entries.some(entry => isSameSong(entry.song, sourceSong))) {
    return 'queued';
  }
  const sungEntries = queue.sungEntries.filter(entry => isSameSong(entry.song, sourceSong));
  return listNightEntries(sungEntries, nowMs).length > 0 ? 'sung' : undefined;
}
