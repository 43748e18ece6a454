import { useMemo } from 'react';

import type { Favorite, Folder } from '../api/generated/types.gen';
import { groupFavorites, sortFolders } from './collection';
import { useFavorites } from './favorites-context';

export interface FolderSummary extends Folder {
  /** In collection order, not in the folder's own order. */
  favorites: Favorite[];
}

/** Returns every folder, in the user's order. */
export function useFolderSummaries(): FolderSummary[] {
  const { folders, favorites } = useFavorites(state => state.collection);
  return useMemo(() => {
    const favoritesByFolderId = groupFavorites(favorites, favorite => favorite.folderIds);
    return sortFolders(folders).map(folder => ({
      ...folder,
      favorites: favoritesByFolderId.get(folder.id) ?? [],
    }));
  }, [folders, favorites]);
}
