import type { TFunction } from 'i18next';

import type { History } from '../../history/history';
import { useHistory } from '../../history/HistoryProvider';
import type { StorageErrorCode } from '../../storage/edit-error';
import {
  getStorageErrorText,
  useEditWithFeedback,
  type EditWithFeedback,
  type ToastText,
} from '../components/edit-feedback';

export function getHistoryErrorText(t: TFunction, errorCode: StorageErrorCode): ToastText {
  return getStorageErrorText(t, errorCode, 'history');
}

export function useHistoryEdit(): EditWithFeedback<History> {
  const applyEdit = useHistory(state => state.applyEdit);
  return useEditWithFeedback(applyEdit, getHistoryErrorText);
}
