import { useState } from 'react';

import {
  type Favorite,
  type Folder,
  getDefaultFolderId,
  MAX_FOLDER_COUNT,
} from '../../favorites/collection';
import type { FavoritesErrorCode } from '../../favorites/favorites-error';
import { findFolderNameError, normalizeFolderName } from '../../favorites/folder-name';
import type { NewFolder } from '../../favorites/folder-operations';
import type { FolderSelection } from '../../favorites/folder-selection';
import { generateRecordIdentity } from '../../favorites/record-identity';

type DraftSelection = Pick<FolderSelection, 'folderIds' | 'newFolders'>;

interface DraftState {
  /** Undefined until the user changes a checkbox or adds a folder. */
  folderIds?: string[];
  newFolders: NewFolder[];
  typedName: string;
  errorCode?: FavoritesErrorCode;
}

interface PickerDraft extends DraftSelection {
  hasTypedName: boolean;
  errorCode?: FavoritesErrorCode;
  setTypedName: (typedName: string) => void;
  toggleFolder: (folderId: string) => void;
  /** Turns any typed name into a checked new folder. Returns null and sets `errorCode` on failure. */
  commitTypedName: () => DraftSelection | null;
  resetDraft: () => void;
}

const INITIAL_STATE: DraftState = { newFolders: [], typedName: '' };

/** Holds the Folder Picker's changes, none of which is stored before Save. */
export function usePickerDraft(folders: Folder[], favorite: Favorite | undefined): PickerDraft {
  const [state, setState] = useState(INITIAL_STATE);
  const { newFolders, typedName, errorCode } = state;
  const hasTypedName = typedName.trim() !== '';
  const explicitFolderIds = state.folderIds ?? favorite?.folderIds;
  const folderIds = explicitFolderIds ?? (hasTypedName ? [] : [getDefaultFolderId(folders)]);

  function addFolderId(folderId: string): string[] {
    return [...(explicitFolderIds ?? []), folderId];
  }

  function toggleFolder(folderId: string): void {
    const nextFolderIds = folderIds.includes(folderId)
      ? folderIds.filter(id => id !== folderId)
      : addFolderId(folderId);
    setState({ ...state, folderIds: nextFolderIds });
  }

  function commitTypedName(): DraftSelection | null {
    if (!hasTypedName) {
      return { folderIds, newFolders };
    }
    const allFolders = [...folders, ...newFolders];
    const nameErrorCode =
      allFolders.length >= MAX_FOLDER_COUNT
        ? 'folder_limit'
        : findFolderNameError(typedName, allFolders);
    if (nameErrorCode) {
      setState({ ...state, errorCode: nameErrorCode });
      return null;
    }
    const newFolder = { ...generateRecordIdentity(), name: normalizeFolderName(typedName) };
    const selection = {
      folderIds: addFolderId(newFolder.id),
      newFolders: [...newFolders, newFolder],
    };
    setState({ ...selection, typedName: '' });
    return selection;
  }

  return {
    folderIds,
    newFolders,
    hasTypedName,
    errorCode,
    setTypedName: text => setState({ ...state, typedName: text, errorCode: undefined }),
    toggleFolder,
    commitTypedName,
    resetDraft: () => setState(INITIAL_STATE),
  };
}
