import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUEUE_LENGTH, type Queue, type QueueErrorCode } from '../../queue/queue';
import { useQueue } from '../../queue/QueueProvider';
import { showEditResult, type ToastText } from '../components/show-edit-result';

const ERROR_MESSAGE_KEYS = {
  limit_reached: 'common.limitReached',
  storage_unreadable: 'queue.unreadableTitle',
  storage_newer: 'common.updateToSave',
  write_failed: 'common.saveFailed',
} as const satisfies Record<QueueErrorCode, string>;

export function getQueueErrorText(t: TFunction, errorCode: QueueErrorCode): ToastText {
  return {
    message: t(ERROR_MESSAGE_KEYS[errorCode]),
    detail:
      errorCode === 'limit_reached' ? t('queue.limit', { limit: MAX_QUEUE_LENGTH }) : undefined,
  };
}

/** Applies `edit`, reports its result in a toast, and resolves to whether it was saved. */
type EditQueue = (
  edit: (queue: Queue) => Queue,
  undoableText?: string | ToastText,
) => Promise<boolean>;

export function useQueueEdit(): EditQueue {
  const { t } = useTranslation();
  const applyEdit = useQueue(state => state.applyEdit);
  return useCallback(
    async (edit, undoableText) => {
      const result = await applyEdit(edit);
      showEditResult(result, errorCode => getQueueErrorText(t, errorCode), undoableText);
      return result.status === 'saved';
    },
    [applyEdit, t],
  );
}
