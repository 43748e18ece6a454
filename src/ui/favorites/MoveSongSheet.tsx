import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Favorite, Folder } from '../../favorites/collection';
import { moveToFolder } from '../../favorites/favorite-operations';
import { useFolderSummaries } from '../../favorites/FavoritesProvider';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { ROW_GAP } from '../theme/metrics';
import { FolderNameSheet } from './FolderNameSheet';
import { FolderRow } from './FolderRow';
import { formatFolderName, formatSongName } from './format-text';
import { useCollectionEdit } from './use-collection-edit';

interface MoveSongSheetProps {
  /** Undefined while the sheet is closed. */
  favorite: Favorite | undefined;
  sourceFolderId: string;
  onClose: () => void;
}

export function MoveSongSheet({
  favorite,
  sourceFolderId,
  onClose,
}: MoveSongSheetProps): ReactNode {
  const { t } = useTranslation();
  const editCollection = useCollectionEdit();
  const targetFolders = useFolderSummaries().filter(folder => folder.id !== sourceFolderId);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);

  function moveSong(favoriteId: string, targetFolder: Folder): void {
    onClose();
    editCollection(
      collection =>
        moveToFolder(collection, { favoriteId, folderId: sourceFolderId }, targetFolder.id),
      t('favorites.songMoved', { name: formatFolderName(t, targetFolder) }),
    );
  }

  return (
    <>
      <Sheet
        isVisible={favorite !== undefined && !isCreatingFolder}
        title={t('favorites.moveToFolder')}
        subtitle={favorite && formatSongName(favorite.songSnapshot)}
        footer={
          <Button
            icon={FolderPlus}
            label={t('favorites.newFolder')}
            variant="secondary"
            onPress={() => setIsCreatingFolder(true)}
          />
        }
        onClose={onClose}
      >
        <View style={styles.rows}>
          {favorite &&
            targetFolders.map(folder => (
              <FolderRow
                key={folder.id}
                folder={folder}
                onPress={() => moveSong(favorite.id, folder)}
              />
            ))}
          {targetFolders.length === 0 && (
            <AppText color="textSecondary">{t('favorites.noOtherFolders')}</AppText>
          )}
        </View>
      </Sheet>
      <FolderNameSheet isVisible={isCreatingFolder} onClose={() => setIsCreatingFolder(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: ROW_GAP, paddingTop: ROW_GAP },
});
