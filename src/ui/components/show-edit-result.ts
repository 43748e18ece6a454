import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import type { CollectionEditResult } from '../../storage/collection-store';
import type { StorageErrorCode } from '../../storage/edit-error';
import { showToast, type ToastContent } from './show-toast';

export type ToastText = Pick<ToastContent, 'message' | 'detail'>;

/** Shows the failure of an edit or of its Undo, or else `undoableText` with Undo, in a toast. */
export function showEditResult<ErrorCode>(
  result: CollectionEditResult<ErrorCode>,
  getErrorText: (errorCode: ErrorCode | StorageErrorCode) => ToastText,
  undoableText?: string | ToastText,
): void {
  if (result.status === 'failed') {
    showToast({ icon: CircleAlert, ...getErrorText(result.errorCode) });
  } else if (undoableText !== undefined) {
    showToast({
      icon: CircleCheck,
      ...(typeof undoableText === 'string' ? { message: undoableText } : undoableText),
      onUndo: async () => showEditResult(await result.undo(), getErrorText),
    });
  }
}
