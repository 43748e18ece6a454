import type { TFunction } from 'i18next';
import { useState } from 'react';

import { UNSORTED_FOLDER, type Folder } from '../../favorites/collection';
import { useFavorites } from '../../favorites/FavoritesProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { formatFolderName } from '../favorites/format-text';

export type Destination =
  | { kind: 'queue' }
  | { kind: 'folder'; folder: Folder }
  /** The folders that shared text names. */
  | { kind: 'listedFolders'; folderNames: string[] };

export function formatDestination(t: TFunction, destination: Destination): string {
  switch (destination.kind) {
    case 'queue':
      return t('queue.title');
    case 'folder':
      return formatFolderName(t, destination.folder);
    case 'listedFolders': {
      const [name = '', ...otherNames] = destination.folderNames;
      return otherNames.length === 0
        ? name
        : t('favorites.folderCount', { count: destination.folderNames.length });
    }
  }
}

/** Until the user chooses, it is the list's own folders, or else the folder that was used last. */
export function useDestination(
  folderNames: string[] = [],
): [Destination, (destination: Destination) => void] {
  const [chosenDestination, setChosenDestination] = useState<Destination>();
  const folders = useFavorites(state => state.collection.folders);
  const lastFolderId = useSettings(settings => settings.lastFolderId);
  const folder =
    folders.find(({ id }) => id === lastFolderId) ??
    folders.find(({ isDefault }) => isDefault) ??
    UNSORTED_FOLDER;
  const defaultDestination: Destination =
    folderNames.length > 0 ? { kind: 'listedFolders', folderNames } : { kind: 'folder', folder };
  return [chosenDestination ?? defaultDestination, setChosenDestination];
}
