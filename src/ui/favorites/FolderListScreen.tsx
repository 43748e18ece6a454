import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listFolderFavorites } from '../../favorites/collection';
import {
  useFavorites,
  useFolderSummaries,
  type FolderSummary,
} from '../../favorites/FavoritesProvider';
import { reorderFolder } from '../../favorites/folder-operations';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyStateContent } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ReorderableList, type ReorderableListHandle } from '../components/ReorderableList';
import { Screen } from '../components/Screen';
import { SectionLabel } from '../components/SectionLabel';
import { TextButton } from '../components/TextButton';
import { usePushScreen } from '../navigation/use-push-screen';
import { DamageNotice } from '../components/StorageStates';
import { useTabAction } from '../navigation/use-tab-action';
import { QueueButton } from '../queue/QueueButton';
import type { FavoritesScreenProps } from './favorites-routes';
import { FavoritesTiles } from './FavoritesTiles';
import { FolderMenu, type MenuTarget } from './FolderMenu';
import { FolderMenuButton } from './FolderMenuButton';
import { FolderNameSheet } from './FolderNameSheet';
import { FolderRow } from './FolderRow';
import { formatFolderName } from './format-text';
import { useCollectionEdit } from './use-collection-edit';

export function FolderListScreen({ navigation }: FavoritesScreenProps<'FolderList'>): ReactNode {
  const { t } = useTranslation();
  const folders = useFolderSummaries();
  const favoriteCount = useFavorites(state => state.collection.favorites.length);
  const editCollection = useCollectionEdit();
  const browseChartsAction = useTabAction('Charts');
  const pushScreen = usePushScreen();
  const [menuTarget, setMenuTarget] = useState<MenuTarget>();
  const listRef = useRef<ReorderableListHandle>(null);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);

  const isReorderable = folders.length > 1;

  const getFolderName = useCallback((folder: FolderSummary) => formatFolderName(t, folder), [t]);

  const moveFolder = useCallback(
    (folderId: string, targetIndex: number) =>
      editCollection(collection => reorderFolder(collection, folderId, targetIndex)),
    [editCollection],
  );

  const renderRow = useCallback(
    (folder: FolderSummary, dragHandle: ReactNode) => (
      <FolderRow
        folder={folder}
        onPress={() => navigation.navigate('Folder', { folderId: folder.id })}
      >
        <FolderMenuButton
          target={{ folder, favorites: folder.favorites }}
          onPress={() =>
            setMenuTarget({ folder, favorites: listFolderFavorites(folder.favorites, folder.id) })
          }
        />
        {isReorderable && dragHandle}
      </FolderRow>
    ),
    [navigation, isReorderable],
  );

  const emptyState = (
    <EmptyStateContent
      isCompact
      icon={Star}
      title={t('favorites.emptyTitle')}
      message={t('favorites.emptyMessage')}
      action={browseChartsAction}
    >
      <TextButton
        label={t('listImport.paste')}
        onPress={() => pushScreen('PasteList', undefined)}
      />
    </EmptyStateContent>
  );

  return (
    <Screen>
      <CapsuleHeader title={t('common.tabs.Favorites')}>
        <QueueButton />
        <IconButton
          icon={FolderPlus}
          label={t('favorites.newFolder')}
          color="primary"
          onPress={() => setIsCreatingFolder(true)}
        />
      </CapsuleHeader>
      <ReorderableList
        ref={listRef}
        items={folders}
        getItemName={getFolderName}
        renderRow={renderRow}
        onReorder={moveFolder}
        header={
          <>
            <DamageNotice name="favorites" useCollection={useFavorites} />
            <FavoritesTiles />
            <SectionLabel text={t('favorites.folderCount', { count: folders.length })} />
          </>
        }
        footer={favoriteCount === 0 ? emptyState : null}
      />
      <FolderMenu target={menuTarget} onClose={() => setMenuTarget(undefined)} />
      <FolderNameSheet
        isVisible={isCreatingFolder}
        onSaved={() => listRef.current?.revealEnd()}
        onClose={() => setIsCreatingFolder(false)}
      />
    </Screen>
  );
}
