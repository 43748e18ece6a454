import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Favorite, Folder } from '../../favorites/collection';
import { copyToFolder, moveToFolder } from '../../favorites/favorite-operations';
import { useFolderSummaries } from '../../favorites/FavoritesProvider';
import { formatSongName } from '../../songs/song-display';
import { AppText } from '../components/AppText';
import { ROW_GAP } from '../theme/metrics';
import { FolderChoiceSheet } from './FolderChoiceSheet';
import { FolderRow } from './FolderRow';
import { formatFolderName } from './format-text';
import { useCollectionEdit } from './use-collection-edit';

export interface Transfer {
  kind: 'move' | 'copy';
  /** They are appended to the target folder in this order. */
  favorites: Favorite[];
}

interface MoveSongSheetProps {
  /** Undefined while the sheet is closed. */
  transfer: Transfer | undefined;
  /** Undefined for All songs, from which a move leaves every other folder. */
  sourceFolderId: string | undefined;
  onChoose: () => void;
  onClose: () => void;
}

export function MoveSongSheet({
  transfer,
  sourceFolderId,
  onChoose,
  onClose,
}: MoveSongSheetProps): ReactNode {
  const { t } = useTranslation();
  const editCollection = useCollectionEdit();
  // The `transfer` during which a folder was created.
  const [extendedTransfer, setExtendedTransfer] = useState<Transfer>();
  const { kind, favorites = [] } = transfer ?? {};
  const [firstFavorite] = favorites;

  function transferSongs(targetFolder: Folder): void {
    const entries = { favoriteIds: favorites.map(({ id }) => id), folderId: sourceFolderId };
    const textValues = { name: formatFolderName(t, targetFolder), count: favorites.length };
    onChoose();
    onClose();
    editCollection(
      collection =>
        kind === 'copy'
          ? copyToFolder(collection, entries.favoriteIds, targetFolder.id)
          : moveToFolder(collection, entries, targetFolder.id),
      t(kind === 'copy' ? 'favorites.songsCopied' : 'favorites.songsMoved', textValues),
    );
  }

  return (
    <FolderChoiceSheet
      isVisible={transfer !== undefined}
      title={t(kind === 'copy' ? 'favorites.copyToFolder' : 'favorites.moveToFolder')}
      subtitle={
        firstFavorite && favorites.length === 1
          ? formatSongName(firstFavorite.songSnapshot)
          : t('common.songCount', { count: favorites.length })
      }
      revealsEnd={transfer === extendedTransfer}
      onFolderCreated={() => setExtendedTransfer(transfer)}
      onClose={onClose}
    >
      <TargetFolderRows sourceFolderId={sourceFolderId} onSelect={transferSongs} />
    </FolderChoiceSheet>
  );
}

interface TargetFolderRowsProps {
  sourceFolderId: string | undefined;
  onSelect: (folder: Folder) => void;
}

function TargetFolderRows({ sourceFolderId, onSelect }: TargetFolderRowsProps): ReactNode {
  const { t } = useTranslation();
  const folders = useFolderSummaries().filter(folder => folder.id !== sourceFolderId);
  return (
    <View style={styles.rows}>
      {folders.map(folder => (
        <FolderRow key={folder.id} folder={folder} onPress={() => onSelect(folder)} />
      ))}
      {folders.length === 0 && (
        <AppText color="textSecondary">{t('favorites.noOtherFolders')}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: ROW_GAP, paddingTop: ROW_GAP },
});
