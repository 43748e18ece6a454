import { useCallback, useState } from 'react';

import { useFavorites } from '../../favorites/favorites-context';
import type { CollectionEdit } from '../../favorites/favorites-store';
import { useEditFeedback } from './use-edit-feedback';

/** Applies `edit`, reports its result in a toast, and resolves to whether it was saved. */
type EditCollection = (edit: CollectionEdit, undoableMessage?: string) => Promise<boolean>;

export function useCollectionEdit(): EditCollection {
  const applyEdit = useFavorites(state => state.applyEdit);
  const showEditResult = useEditFeedback();
  return useCallback(
    async (edit, undoableMessage) => {
      const result = await applyEdit(edit);
      showEditResult(result, undoableMessage);
      return result.status === 'saved';
    },
    [applyEdit, showEditResult],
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
