import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import type { Folder } from '../../favorites/collection';
import { useFavorites } from '../../favorites/FavoritesProvider';
import { Screen } from '../components/Screen';
import { FavoriteListView } from './FavoriteListView';
import type { FavoritesNavigation, FavoritesScreenProps } from './favorites-routes';

/** Returns to the folder list if the folder is deleted, or replaced by a restore in Settings. */
export function useOpenFolder(folderId: string): Folder | undefined {
  const navigation = useNavigation<FavoritesNavigation>();
  const folder = useFavorites(state => state.collection.folders.find(({ id }) => id === folderId));
  useEffect(() => {
    if (!folder) {
      navigation.popTo('FolderList');
    }
  }, [folder, navigation]);
  return folder;
}

export function FolderScreen({ route }: FavoritesScreenProps<'Folder'>): ReactNode {
  const folder = useOpenFolder(route.params.folderId);
  return <Screen>{folder && <FavoriteListView folder={folder} />}</Screen>;
}

export function AllSongsScreen(): ReactNode {
  return (
    <Screen>
      <FavoriteListView />
    </Screen>
  );
}
