import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Favorite } from '../../favorites/collection';
import { reorderFavorite } from '../../favorites/favorite-operations';
import type { Term } from '../../search/ranking';
import type { SavedSong } from '../../songs/saved-song';
import { getMainTitle } from '../../songs/song';
import { AppText } from '../components/AppText';
import type { MenuItem } from '../components/MenuSheet';
import { ReorderableList } from '../components/ReorderableList';
import type { OpenCardRef } from '../components/SwipeableCard';
import { spacing } from '../theme/metrics';
import { FolderSongRow, SelectableSongRow } from './FolderSongRow';
import type { Transfer } from './MoveSongSheet';
import { useCollectionEdit } from './use-collection-edit';
import type { Selection } from './use-selection';

interface FolderSongListProps {
  favorites: Favorite[];
  /** Undefined for All songs. */
  folderId: string | undefined;
  /** The list scrolls to its top when this changes. */
  contentKey: string;
  /** True if `favorites` is the whole folder in its manual order. */
  isReorderable: boolean;
  showsSungCount: boolean;
  termsBySong: ReadonlyMap<SavedSong, readonly Term[]> | null;
  selection: Selection;
  onTransfer: (transfer: Transfer) => void;
  onRemove: (favorites: Favorite[]) => void;
}

function getSongTitle(favorite: Favorite): string {
  return getMainTitle(favorite.songSnapshot);
}

export function FolderSongList({
  favorites,
  folderId = '',
  contentKey,
  isReorderable,
  showsSungCount,
  termsBySong,
  selection: { selectedIds, selectIds, toggleId },
  onTransfer,
  onRemove,
}: FolderSongListProps): ReactNode {
  const { t } = useTranslation();
  const editCollection = useCollectionEdit();
  const openCardRef: OpenCardRef = useRef(null);

  const reorderSong = useCallback(
    (favoriteId: string, targetIndex: number) =>
      editCollection(collection =>
        reorderFavorite(collection, { favoriteId, folderId }, targetIndex),
      ),
    [editCollection, folderId],
  );

  const listMenuItems = useCallback(
    (favorite: Favorite): MenuItem[] => {
      const moveToTop = {
        icon: ArrowUpToLine,
        label: t('favorites.moveToTop'),
        onPress: () => reorderSong(favorite.id, 0),
      };
      return [
        { icon: ListChecks, label: t('favorites.select'), onPress: () => selectIds([favorite.id]) },
        ...(isReorderable ? [moveToTop] : []),
        {
          icon: FolderInput,
          label: t('favorites.moveToFolder'),
          onPress: () => onTransfer({ kind: 'move', favorites: [favorite] }),
        },
        {
          icon: Trash2,
          label: t(folderId ? 'favorites.removeFromFolder' : 'favorites.removeFavorite'),
          isDestructive: true,
          onPress: () => onRemove([favorite]),
        },
      ];
    },
    [t, folderId, isReorderable, reorderSong, selectIds, onTransfer, onRemove],
  );

  const renderRow = useCallback(
    (favorite: Favorite, dragHandle: ReactNode) =>
      selectedIds ? (
        <SelectableSongRow
          favorite={favorite}
          terms={termsBySong?.get(favorite.songSnapshot)}
          showsSungCount={showsSungCount}
          isSelected={selectedIds.has(favorite.id)}
          onToggle={toggleId}
        />
      ) : (
        <FolderSongRow
          favorite={favorite}
          terms={termsBySong?.get(favorite.songSnapshot)}
          showsSungCount={showsSungCount}
          dragHandle={isReorderable && dragHandle}
          openCardRef={openCardRef}
          listItems={listMenuItems(favorite)}
          onMove={() => onTransfer({ kind: 'move', favorites: [favorite] })}
          onRemove={() => onRemove([favorite])}
        />
      ),
    [
      selectedIds,
      termsBySong,
      showsSungCount,
      toggleId,
      isReorderable,
      listMenuItems,
      onTransfer,
      onRemove,
    ],
  );

  return (
    <ReorderableList
      items={favorites}
      contentKey={contentKey}
      getItemName={getSongTitle}
      renderRow={renderRow}
      onReorder={reorderSong}
      footer={
        selectedIds ? null : (
          <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
            {t('favorites.swipeHint')}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.sm },
});
