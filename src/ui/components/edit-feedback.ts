import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionEditResult, CollectionState } from '../../storage/collection-store';
import type { StorageErrorCode } from '../../storage/edit-error';
import { showToast, type ToastContent } from './show-toast';

export type ToastText = Pick<ToastContent, 'message' | 'detail'>;

type GetErrorText<ErrorCode> = (t: TFunction, errorCode: ErrorCode | StorageErrorCode) => ToastText;

/** `collectionName` selects the message catalog that names an unreadable collection. */
export function getStorageErrorText(
  t: TFunction,
  errorCode: StorageErrorCode,
  collectionName?: 'favorites' | 'history' | 'queue',
): ToastText {
  if (errorCode === 'storage_unreadable' && collectionName) {
    return { message: t(`${collectionName}.unreadableTitle`) };
  }
  return {
    message: t(errorCode === 'storage_newer' ? 'common.updateToSave' : 'common.saveFailed'),
  };
}

/** Shows the failure of an edit or of its Undo, or else `undoableText` with Undo, in a toast. */
export function showEditResult<ErrorCode>(
  t: TFunction,
  result: CollectionEditResult<ErrorCode>,
  getErrorText: GetErrorText<ErrorCode>,
  undoableText?: string | ToastText,
): void {
  if (result.status === 'failed') {
    showToast({ icon: CircleAlert, ...getErrorText(t, result.errorCode) });
  } else if (undoableText !== undefined) {
    showToast({
      icon: CircleCheck,
      ...(typeof undoableText === 'string' ? { message: undoableText } : undoableText),
      onUndo: async () => showEditResult(t, await result.undo(), getErrorText),
    });
  }
}

/** Applies `edit`, passes its result to `showEditResult`, and resolves to whether it was saved. */
export type EditWithFeedback<Collection> = (
  edit: (collection: Collection) => Collection,
  undoableText?: string | ToastText,
) => Promise<boolean>;

export function useEditWithFeedback<Collection, ErrorCode>(
  applyEdit: CollectionState<Collection, ErrorCode>['applyEdit'],
  getErrorText: GetErrorText<ErrorCode>,
): EditWithFeedback<Collection> {
  const { t } = useTranslation();
  return useCallback(
    async (edit, undoableText) => {
      const result = await applyEdit(edit);
      showEditResult(t, result, getErrorText, undoableText);
      return result.status === 'saved';
    },
    [t, applyEdit, getErrorText],
  );
}
