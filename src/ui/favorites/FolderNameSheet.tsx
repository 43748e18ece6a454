import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder, FavoritesCollection } from '../../favorites/collection';
import { useFavorites } from '../../favorites/FavoritesProvider';
import { findFolderNameError, type FolderNameErrorCode } from '../../favorites/folder-name';
import { createFolder, renameFolder } from '../../favorites/folder-operations';
import { generateRecordIdentity } from '../../favorites/record-identity';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { useEditSubmit, getErrorMessage } from './use-collection-edit';

interface FolderNameSheetProps {
  isVisible: boolean;
  /** The folder to rename. Without it, the sheet creates a folder. */
  folder?: Folder;
  onSaved?: () => void;
  onClose: () => void;
}

export function FolderNameSheet({
  isVisible,
  folder,
  onSaved,
  onClose,
}: FolderNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const folders = useFavorites(state => state.collection.folders);
  const { isSubmitting, submitEdit } = useEditSubmit(() => {
    onSaved?.();
    onClose();
  });
  const [draft, setDraft] = useState<{ name: string; errorCode?: FolderNameErrorCode }>();
  const name = draft?.name ?? folder?.name ?? '';

  function applyName(collection: FavoritesCollection): FavoritesCollection {
    return folder
      ? renameFolder(collection, folder.id, name)
      : createFolder(collection, { ...generateRecordIdentity(), name });
  }

  function saveName(): void {
    if (isSubmitting) {
      return;
    }
    const otherFolders = folders.filter(({ id }) => id !== folder?.id);
    const errorCode = findFolderNameError(name, otherFolders);
    if (errorCode) {
      setDraft({ name, errorCode });
    } else {
      submitEdit(applyName);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={folder ? t('favorites.renameFolder') : t('favorites.newFolder')}
      footer={
        <Button label={folder ? t('common.save') : t('favorites.create')} onPress={saveName} />
      }
      onClose={onClose}
      onDismissed={() => setDraft(undefined)}
    >
      <TextField
        label={t('favorites.folderName')}
        placeholder={t('favorites.folderNamePlaceholder')}
        defaultValue={folder?.name}
        autoFocus
        selectTextOnFocus={draft === undefined}
        returnKeyType="done"
        submitBehavior="submit"
        error={draft?.errorCode && getErrorMessage(t, draft.errorCode)}
        onChangeText={text => setDraft({ name: text })}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
