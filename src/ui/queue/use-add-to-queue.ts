import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUEUE_LENGTH, type Queue } from '../../queue/queue';
import { addEntries, createQueueEntry } from '../../queue/queue-operations';
import { useQueueStore } from '../../queue/QueueProvider';
import { findRepeat } from '../../queue/repeats';
import type { SavedSong } from '../../songs/saved-song';
import { getMainTitle } from '../../songs/song';
import { useQueueEdit } from './use-queue-edit';

function describeAddition(t: TFunction, queue: Queue, songs: SavedSong[]): string {
  const [song] = songs;
  const repeats = songs.flatMap(other => findRepeat(queue, other, Date.now()) ?? []);
  if (song && songs.length === 1) {
    return t(`queue.added.${repeats[0] ?? 'new'}`, { title: getMainTitle(song) });
  }
  const message = t('queue.addedSongs', { count: songs.length });
  return repeats.length > 0 ? t('queue.withRepeats', { message, count: repeats.length }) : message;
}

/**
 * Adds as many of `songs` as fit, in one write with one Undo, and resolves to whether any was added.
 * They are the user's own unless `singerName` is given.
 */
type AddToQueue = (songs: SavedSong[], singerName?: string) => Promise<boolean>;

export function useAddToQueue(): AddToQueue {
  const { t } = useTranslation();
  const store = useQueueStore();
  const editQueue = useQueueEdit();
  return useCallback(
    (songs, singerName) => {
      const queue = store.getState().collection;
      // A full queue still gets one song, which `addEntries` refuses.
      const addedSongs = songs.slice(0, Math.max(MAX_QUEUE_LENGTH - queue.entries.length, 1));
      const entries = addedSongs.map(song => createQueueEntry(song, singerName));
      const counts = { added: entries.length, total: songs.length, limit: MAX_QUEUE_LENGTH };
      return editQueue(
        current => addEntries(current, entries),
        entries.length < songs.length
          ? t('queue.addedPart', counts)
          : describeAddition(t, queue, songs),
      );
    },
    [t, store, editQueue],
  );
}
