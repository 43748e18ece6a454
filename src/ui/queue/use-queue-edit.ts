import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUEUE_LENGTH, type Queue, type QueueErrorCode } from '../../queue/queue';
import { useQueue } from '../../queue/QueueProvider';
import { showEditResult } from '../components/show-edit-result';

const ERROR_MESSAGE_KEYS = {
  limit_reached: 'queue.limitReached',
  storage_unreadable: 'queue.unreadableTitle',
  storage_newer: 'common.updateToSave',
  write_failed: 'common.saveFailed',
} as const satisfies Record<QueueErrorCode, string>;

export function getQueueErrorMessage(t: TFunction, errorCode: QueueErrorCode): string {
  return t(ERROR_MESSAGE_KEYS[errorCode], { limit: MAX_QUEUE_LENGTH });
}

/** Applies `edit`, reports its result in a toast, and resolves to whether it was saved. */
type EditQueue = (edit: (queue: Queue) => Queue, undoableMessage?: string) => Promise<boolean>;

export function useQueueEdit(): EditQueue {
  const { t } = useTranslation();
  const applyEdit = useQueue(state => state.applyEdit);
  return useCallback(
    async (edit, undoableMessage) => {
      const result = await applyEdit(edit);
      showEditResult(result, errorCode => getQueueErrorMessage(t, errorCode), undoableMessage);
      return result.status === 'saved';
    },
    [applyEdit, t],
  );
}
