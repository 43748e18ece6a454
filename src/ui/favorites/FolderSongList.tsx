import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Favorite } from '../../favorites/collection';
import { removeFromFolder, reorderFavorite } from '../../favorites/favorite-operations';
import { getMainTitle } from '../../songs/song';
import { AppText } from '../components/AppText';
import { BrandSwitch } from '../components/BrandSwitch';
import { MenuSheet, type MenuItem } from '../components/MenuSheet';
import { spacing } from '../theme/metrics';
import { FolderSongRow } from './FolderSongRow';
import { ReorderableList } from './ReorderableList';
import type { OpenCardRef } from './SwipeableCard';
import { useCollectionEdit } from './use-collection-edit';

interface FolderSongListProps {
  folderId: string;
  favorites: Favorite[];
  showsBrandSwitch: boolean;
  onMove: (favorite: Favorite) => void;
}

function getSongTitle(favorite: Favorite): string {
  return getMainTitle(favorite.songSnapshot);
}

export function FolderSongList({
  folderId,
  favorites,
  showsBrandSwitch,
  onMove,
}: FolderSongListProps): ReactNode {
  const { t } = useTranslation();
  const editCollection = useCollectionEdit();
  const openCardRef: OpenCardRef = useRef(null);
  const [menuFavorite, setMenuFavorite] = useState<Favorite>();

  const reorderSong = useCallback(
    (favoriteId: string, targetIndex: number) =>
      editCollection(collection =>
        reorderFavorite(collection, { favoriteId, folderId }, targetIndex),
      ),
    [editCollection, folderId],
  );

  const removeSong = useCallback(
    (favorite: Favorite) =>
      editCollection(
        collection => removeFromFolder(collection, { favoriteId: favorite.id, folderId }),
        t('favorites.songRemoved', { title: getSongTitle(favorite) }),
      ),
    [editCollection, folderId, t],
  );

  const renderRow = useCallback(
    (favorite: Favorite, dragHandle: ReactNode) => (
      <FolderSongRow
        favorite={favorite}
        dragHandle={dragHandle}
        openCardRef={openCardRef}
        onMove={onMove}
        onRemove={removeSong}
        onOpenMenu={setMenuFavorite}
      />
    ),
    [onMove, removeSong],
  );

  function listMenuItems(favorite: Favorite): MenuItem[] {
    return [
      {
        icon: ArrowUpToLine,
        label: t('favorites.moveToTop'),
        onPress: () => reorderSong(favorite.id, 0),
      },
      { icon: FolderInput, label: t('favorites.moveToFolder'), onPress: () => onMove(favorite) },
      {
        icon: Trash2,
        label: t('favorites.removeFromFolder'),
        isDestructive: true,
        onPress: () => removeSong(favorite),
      },
    ];
  }

  return (
    <>
      <ReorderableList
        items={favorites}
        getItemName={getSongTitle}
        renderRow={renderRow}
        onReorder={reorderSong}
        header={
          showsBrandSwitch ? (
            <View style={styles.brandSwitch}>
              <BrandSwitch />
            </View>
          ) : null
        }
        footer={
          <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
            {t('favorites.swipeHint')}
          </AppText>
        }
      />
      <MenuSheet
        isVisible={menuFavorite !== undefined}
        title={menuFavorite ? getSongTitle(menuFavorite) : ''}
        subtitle={menuFavorite?.songSnapshot.artist}
        items={menuFavorite ? listMenuItems(menuFavorite) : []}
        onClose={() => setMenuFavorite(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  brandSwitch: { alignItems: 'flex-end', paddingBottom: spacing.sm },
  hint: { padding: spacing.sm },
});
