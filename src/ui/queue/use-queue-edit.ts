import type { TFunction } from 'i18next';

import { MAX_QUEUE_LENGTH, type Queue, type QueueErrorCode } from '../../queue/queue';
import { useQueue } from '../../queue/QueueProvider';
import {
  getStorageErrorText,
  useEditWithFeedback,
  type EditWithFeedback,
  type ToastText,
} from '../components/edit-feedback';

export function getQueueErrorText(t: TFunction, errorCode: QueueErrorCode): ToastText {
  return errorCode === 'limit_reached'
    ? { message: t('common.limitReached'), detail: t('queue.limit', { limit: MAX_QUEUE_LENGTH }) }
    : getStorageErrorText(t, errorCode, 'queue');
}

export function useQueueEdit(): EditWithFeedback<Queue> {
  const applyEdit = useQueue(state => state.applyEdit);
  return useEditWithFeedback(applyEdit, getQueueErrorText);
}
