import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import type { CollectionEditResult } from '../../storage/collection-store';
import type { StorageErrorCode } from '../../storage/edit-error';
import { showToast } from './show-toast';

/** Shows the failure of an edit or of its Undo, or else `undoableMessage` with Undo, in a toast. */
export function showEditResult<ErrorCode>(
  result: CollectionEditResult<ErrorCode>,
  getErrorMessage: (errorCode: ErrorCode | StorageErrorCode) => string,
  undoableMessage?: string,
): void {
  if (result.status === 'failed') {
    showToast({ icon: CircleAlert, message: getErrorMessage(result.errorCode) });
  } else if (undoableMessage !== undefined) {
    showToast({
      icon: CircleCheck,
      message: undoableMessage,
      onUndo: async () => showEditResult(await result.undo(), getErrorMessage),
    });
  }
}
