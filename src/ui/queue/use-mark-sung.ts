import { useTranslation } from 'react-i18next';

import { addPerformances, createSungSong } from '../../history/history';
import { useHistory } from '../../history/HistoryProvider';
import type { QueueEntry } from '../../queue/queue';
import { markEntrySung } from '../../queue/queue-operations';
import { useQueueStore } from '../../queue/QueueProvider';
import { getSourceSong, type SavedSong } from '../../songs/saved-song';
import { getMainTitle } from '../../songs/song';
import { isSameSong } from '../../songs/song-identity';
import { showEditResult } from '../components/edit-feedback';
import { getHistoryErrorText, useHistoryEdit } from '../history/use-history-edit';
import { getQueueErrorText } from './use-queue-edit';

interface MarkSung {
  /** Takes `entry` out of the queue, and adds it to the history if it is the user's own. */
  markQueuedSong: (entry: QueueEntry) => Promise<void>;
  /** Adds `song` to the history. If the user had queued it, that entry is the one that was sung. */
  markSongSung: (song: SavedSong) => Promise<unknown>;
}

export function useMarkSung(): MarkSung {
  const { t } = useTranslation();
  const queueStore = useQueueStore();
  const applyHistoryEdit = useHistory(state => state.applyEdit);
  const editHistory = useHistoryEdit();

  async function markQueuedSong(entry: QueueEntry): Promise<void> {
    const sungAt = Date.now();
    const message = t('queue.marked', { title: getMainTitle(entry.song) });
    const result = await queueStore
      .getState()
      .applyEdit(queue => markEntrySung(queue, entry, sungAt));
    if (result.status === 'failed' || entry.singerName !== undefined) {
      showEditResult(t, result, getQueueErrorText, message);
      return;
    }

    // A failed history write does not roll back the queue edit; the toast reports it.
    const record = createSungSong(entry.song, sungAt);
    const historyResult = await applyHistoryEdit(history => addPerformances(history, [record]));
    const undo: typeof result.undo = async () => {
      const undoResult = await result.undo();
      if (undoResult.status === 'saved' && historyResult.status === 'saved') {
        showEditResult(t, await historyResult.undo(), getHistoryErrorText);
      }
      return undoResult;
    };
    showEditResult(t, { ...result, undo }, getQueueErrorText, {
      message,
      detail: historyResult.status === 'failed' ? t('history.notRecorded') : undefined,
    });
  }

  function markSongSung(song: SavedSong): Promise<unknown> {
    const entry = queueStore
      .getState()
      .collection.entries.find(
        other => other.singerName === undefined && isSameSong(other.song, getSourceSong(song)),
      );
    const record = createSungSong(song, Date.now());
    return entry
      ? markQueuedSong(entry)
      : editHistory(
          history => addPerformances(history, [record]),
          t('queue.marked', { title: getMainTitle(song) }),
        );
  }

  return { markQueuedSong, markSongSung };
}
