import { getSongKey } from '../songs/song-identity';
import type { QueueEntry } from './queue';

/** `sung` repeats a song of tonight, and `queued` an earlier entry of the queue. */
export type RepeatKind = 'queued' | 'sung';

/** Returns, for each of `entries`, what it repeats. The other brand's listing is a repeat too. */
export function listRepeats(
  entries: QueueEntry[],
  sungEntries: QueueEntry[],
): (RepeatKind | undefined)[] {
  const kindsByKey = new Map<string, RepeatKind>(
    sungEntries.map(({ song }) => [getSongKey(song), 'sung']),
  );
  return entries.map(({ song }) => {
    const key = getSongKey(song);
    const kind = kindsByKey.get(key);
    kindsByKey.set(key, 'queued');
    return kind;
  });
}
