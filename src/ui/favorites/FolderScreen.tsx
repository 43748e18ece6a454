import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Favorite, listFolderFavorites } from '../../favorites/collection';
import { useFavorites, type FolderSummary } from '../../favorites/FavoritesProvider';
import { BrandSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import type { FavoritesScreenProps } from './favorites-routes';
import { FolderMenu } from './FolderMenu';
import { FolderMenuButton } from './FolderMenuButton';
import { FolderSongList } from './FolderSongList';
import { formatFolderName } from './format-text';
import { MoveSongSheet } from './MoveSongSheet';
import { useBrowseChartsAction } from './use-browse-charts-action';

// In a narrower header the brand switch would truncate even a short folder name.
const MIN_WIDTH_FOR_HEADER_SWITCH = 295;

export function FolderScreen({ navigation, route }: FavoritesScreenProps<'Folder'>): ReactNode {
  const { folderId } = route.params;
  const { t } = useTranslation();
  const collection = useFavorites(state => state.collection);
  const folder = collection.folders.find(({ id }) => id === folderId);
  const favorites = useMemo(
    () => listFolderFavorites(collection.favorites, folderId),
    [collection.favorites, folderId],
  );
  const browseChartsAction = useBrowseChartsAction();
  const hasHeaderSwitch = useEffectiveWidth() >= MIN_WIDTH_FOR_HEADER_SWITCH;
  const [menuFolder, setMenuFolder] = useState<FolderSummary>();
  const [movedFavorite, setMovedFavorite] = useState<Favorite>();

  // The folder can be deleted from its own menu, or replaced by a restore in the Settings tab.
  useEffect(() => {
    if (!folder) {
      navigation.popToTop();
    }
  }, [folder, navigation]);

  if (!folder) {
    return <Screen>{null}</Screen>;
  }

  return (
    <Screen>
      <CapsuleHeader
        title={formatFolderName(t, folder)}
        subtitle={t('common.songCount', { count: favorites.length })}
        onBack={navigation.goBack}
      >
        {hasHeaderSwitch && <BrandSwitch />}
        <FolderMenuButton folder={{ ...folder, favorites }} onPress={setMenuFolder} />
      </CapsuleHeader>
      {favorites.length > 0 ? (
        <FolderSongList
          folderId={folderId}
          favorites={favorites}
          showsBrandSwitch={!hasHeaderSwitch}
          onMove={setMovedFavorite}
        />
      ) : (
        <EmptyState
          icon={FolderOpen}
          title={t('favorites.emptyTitle')}
          message={t('favorites.emptyFolderMessage')}
          action={browseChartsAction}
        />
      )}
      <FolderMenu folder={menuFolder} onClose={() => setMenuFolder(undefined)} />
      <MoveSongSheet
        favorite={movedFavorite}
        sourceFolderId={folderId}
        onClose={() => setMovedFavorite(undefined)}
      />
    </Screen>
  );
}
