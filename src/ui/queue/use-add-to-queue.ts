import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistoryStore } from '../../history/HistoryProvider';
import { MAX_QUEUE_LENGTH, type QueueEntry } from '../../queue/queue';
import { addEntries, createQueueEntry } from '../../queue/queue-operations';
import { useQueueStore } from '../../queue/QueueProvider';
import { listRepeats, type RepeatKind } from '../../queue/repeats';
import { getNight } from '../../services/night';
import type { SavedSong } from '../../songs/saved-song';
import { getMainTitle } from '../../songs/song';
import type { ToastText } from '../components/edit-feedback';
import { listSungTonight } from './list-sung-tonight';
import { useQueueEdit } from './use-queue-edit';

function describeAddition(
  t: TFunction,
  songs: SavedSong[],
  entries: QueueEntry[],
  repeats: RepeatKind[],
): ToastText {
  const [song] = songs;
  const [repeat] = repeats;
  if (entries.length < songs.length) {
    return {
      message: t('queue.addedPart', { addedCount: entries.length, count: songs.length }),
      detail: t('queue.limit', { limit: MAX_QUEUE_LENGTH }),
    };
  }
  if (song && songs.length === 1) {
    const name = entries[0]?.singerName;
    return {
      message: t(name ? 'queue.addedFor' : 'queue.added', { title: getMainTitle(song), name }),
      detail: repeat && t(`queue.repeats.${repeat}`),
    };
  }
  return {
    message: t('queue.addedSongs', { count: songs.length }),
    detail: repeat && t('queue.repeatCount', { count: repeats.length }),
  };
}

/**
 * Adds as many of `songs` as fit, in one write with one Undo, and resolves to whether any was added.
 * They are the user's own unless `singerName` is given.
 */
type AddToQueue = (songs: SavedSong[], singerName?: string) => Promise<boolean>;

export function useAddToQueue(): AddToQueue {
  const { t } = useTranslation();
  const queueStore = useQueueStore();
  const historyStore = useHistoryStore();
  const editQueue = useQueueEdit();
  return useCallback(
    (songs, singerName) => {
      const { entries, sungEntries } = queueStore.getState().collection;
      const history = historyStore.getState().collection;
      // A full queue still gets one song, which `addEntries` refuses.
      const newEntries = songs
        .slice(0, Math.max(MAX_QUEUE_LENGTH - entries.length, 1))
        .map(song => createQueueEntry(song, singerName));
      const sungTonight = listSungTonight(sungEntries, history, getNight(Date.now()));
      const repeats = listRepeats([...entries, ...newEntries], sungTonight)
        .slice(entries.length)
        .filter(repeat => repeat !== undefined);
      return editQueue(
        queue => addEntries(queue, newEntries),
        describeAddition(t, songs, newEntries, repeats),
      );
    },
    [t, queueStore, historyStore, editQueue],
  );
}
