import type { TFunction } from 'i18next';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_FAVORITE_COUNT,
  MAX_FOLDER_COUNT,
  MAX_SAVED_VIDEO_COUNT,
  type FavoritesCollection,
} from '../../favorites/collection';
import type { FavoritesErrorCode } from '../../favorites/favorites-error';
import type { EditResult, CollectionEdit } from '../../favorites/favorites-store';
import { useFavorites } from '../../favorites/FavoritesProvider';
import { MAX_FOLDER_NAME_LENGTH } from '../../favorites/folder-name';
import {
  getStorageErrorText,
  showEditResult,
  useEditWithFeedback,
  type EditWithFeedback,
  type ToastText,
} from '../components/edit-feedback';

function getErrorText(t: TFunction, errorCode: FavoritesErrorCode): ToastText {
  const message = t('common.limitReached');
  switch (errorCode) {
    case 'folder_limit':
      return { message, detail: t('favorites.folderLimit', { limit: MAX_FOLDER_COUNT }) };
    case 'favorite_limit':
      return { message, detail: t('favorites.favoriteLimit', { limit: MAX_FAVORITE_COUNT }) };
    case 'video_limit':
      return { message, detail: t('favorites.videoLimit', { limit: MAX_SAVED_VIDEO_COUNT }) };
    case 'name_empty':
      return { message: t('favorites.nameEmpty') };
    case 'name_too_long':
      return { message: t('favorites.nameTooLong', { maxLength: MAX_FOLDER_NAME_LENGTH }) };
    case 'name_duplicate':
      return { message: t('favorites.nameDuplicate') };
    case 'default_folder_immutable':
      return { message: t('favorites.unsortedIsFixed') };
    default:
      return getStorageErrorText(t, errorCode, 'favorites');
  }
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
    (result, undoableMessage) => showEditResult(t, result, getErrorText, undoableMessage),
    [t],
  );
}

export function useCollectionEdit(): EditWithFeedback<FavoritesCollection> {
  const applyEdit = useFavorites(state => state.applyEdit);
  return useEditWithFeedback(applyEdit, getErrorText);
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
