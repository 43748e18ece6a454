import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { History } from '../../history/history';
import { useHistory } from '../../history/HistoryProvider';
import type { StorageErrorCode } from '../../storage/edit-error';
import { showEditResult, type ToastText } from '../components/show-edit-result';

const ERROR_MESSAGE_KEYS = {
  storage_unreadable: 'history.unreadableTitle',
  storage_newer: 'common.updateToSave',
  write_failed: 'common.saveFailed',
} as const satisfies Record<StorageErrorCode, string>;

export function getHistoryErrorText(t: TFunction, errorCode: StorageErrorCode): ToastText {
  return { message: t(ERROR_MESSAGE_KEYS[errorCode]) };
}

/** Applies `edit`, and shows its failure or else `undoableMessage` with Undo in a toast. */
type EditHistory = (edit: (history: History) => History, undoableMessage: string) => Promise<void>;

export function useHistoryEdit(): EditHistory {
  const { t } = useTranslation();
  const applyEdit = useHistory(state => state.applyEdit);
  return async (edit, undoableMessage) => {
    const result = await applyEdit(edit);
    showEditResult(result, errorCode => getHistoryErrorText(t, errorCode), undoableMessage);
  };
}
