import type { TFunction } from 'i18next';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_FAVORITE_COUNT,
  MAX_FOLDER_COUNT,
  MAX_SAVED_VIDEO_COUNT,
} from '../../favorites/collection';
import type { FavoritesErrorCode } from '../../favorites/favorites-error';
import type { EditResult, CollectionEdit } from '../../favorites/favorites-store';
import { useFavorites } from '../../favorites/FavoritesProvider';
import { MAX_FOLDER_NAME_LENGTH } from '../../favorites/folder-name';
import { showEditResult, type ToastText } from '../components/show-edit-result';

const ERROR_MESSAGE_KEYS = {
  folder_limit: 'common.limitReached',
  favorite_limit: 'common.limitReached',
  video_limit: 'common.limitReached',
  name_empty: 'favorites.nameEmpty',
  name_too_long: 'favorites.nameTooLong',
  name_duplicate: 'favorites.nameDuplicate',
  default_folder_immutable: 'favorites.unsortedIsFixed',
  storage_unreadable: 'favorites.unreadableTitle',
  storage_newer: 'common.updateToSave',
  write_failed: 'common.saveFailed',
} as const satisfies Record<FavoritesErrorCode, string>;

function getErrorDetail(t: TFunction, errorCode: FavoritesErrorCode): string | undefined {
  switch (errorCode) {
    case 'folder_limit':
      return t('favorites.folderLimit', { limit: MAX_FOLDER_COUNT });
    case 'favorite_limit':
      return t('favorites.favoriteLimit', { limit: MAX_FAVORITE_COUNT });
    case 'video_limit':
      return t('favorites.videoLimit', { limit: MAX_SAVED_VIDEO_COUNT });
    default:
      return undefined;
  }
}

function getErrorText(t: TFunction, errorCode: FavoritesErrorCode): ToastText {
  const message = t(ERROR_MESSAGE_KEYS[errorCode], { maxLength: MAX_FOLDER_NAME_LENGTH });
  return { message, detail: getErrorDetail(t, errorCode) };
}

/** Returns the whole text of an error, for a field. */
export function getErrorMessage(t: TFunction, errorCode: FavoritesErrorCode): string {
  const { message, detail } = getErrorText(t, errorCode);
  return detail ? `${message}. ${detail}` : message;
}

/** Returns a function that shows a failure, or else `undoableMessage` with Undo, in a toast. */
export function useEditFeedback(): (result: EditResult, undoableMessage?: string) => void {
  const { t } = useTranslation();
  return useCallback(
    (result, undoableMessage) =>
      showEditResult(result, errorCode => getErrorText(t, errorCode), undoableMessage),
    [t],
  );
}

/** Applies `edit`, reports its result in a toast, and resolves to whether it was saved. */
type EditCollection = (edit: CollectionEdit, undoableMessage?: string) => Promise<boolean>;

export function useCollectionEdit(): EditCollection {
  const applyEdit = useFavorites(state => state.applyEdit);
  const showResult = useEditFeedback();
  return useCallback(
    async (edit, undoableMessage) => {
      const result = await applyEdit(edit);
      showResult(result, undoableMessage);
      return result.status === 'saved';
    },
    [applyEdit, showResult],
  );
}

interface EditSubmit {
  /** True while the edit is being written. A form ignores a second submit during that time. */
  isSubmitting: boolean;
  submitEdit: (edit: CollectionEdit, undoableMessage?: string) => Promise<void>;
}

/** For a form that must stay open, with its input, unless its edit is saved. */
export function useEditSubmit(onSaved: () => void): EditSubmit {
  const editCollection = useCollectionEdit();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitEdit(edit: CollectionEdit, undoableMessage?: string): Promise<void> {
    setIsSubmitting(true);
    const isSaved = await editCollection(edit, undoableMessage);
    setIsSubmitting(false);
    if (isSaved) {
      onSaved();
    }
  }

  return { isSubmitting, submitEdit };
}
