import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCharts } from '../../catalog/use-songs';
import type { Folder } from '../../favorites/collection';
import { removeFromFolder } from '../../favorites/favorite-operations';
import { useFavorite } from '../../favorites/FavoritesProvider';
import { saveToFolder } from '../../favorites/folder-selection';
import { generateRecordIdentity } from '../../favorites/record-identity';
import type { Term } from '../../search/ranking';
import { useBrandSearch } from '../../search/SearchProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { getMainTitle, type SongSummary } from '../../songs/song';
import { BrandSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Checkbox } from '../components/Checkbox';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { SongRow } from '../components/SongRow';
import { useOwnSongIds } from '../search/use-own-song-ids';
import { SongChooser } from '../song/SongChooser';
import type { FavoritesScreenProps } from './favorites-routes';
import { useOpenFolder } from './FolderScreen';
import { formatFolderName } from './format-text';
import { useCollectionEdit } from './use-collection-edit';

export function AddSongsScreen({ navigation, route }: FavoritesScreenProps<'AddSongs'>): ReactNode {
  const { folderId, initialQuery } = route.params;
  const { t } = useTranslation();
  const folder = useOpenFolder(folderId);
  // Search ranks the user's own songs first, and a row must not move when it is added.
  const [ownSongIds] = useState(useOwnSongIds());
  const search = useBrandSearch(ownSongIds);
  const charts = useCharts();
  const chartTag = charts.popular.length > 0 ? 'popular' : 'classic';
  if (!folder) {
    return <Screen>{null}</Screen>;
  }

  return (
    <Screen>
      <CapsuleHeader
        title={t('favorites.addSongs')}
        subtitle={formatFolderName(t, folder)}
        onBack={navigation.goBack}
      >
        <BrandSwitch />
      </CapsuleHeader>
      <SongChooser
        search={search}
        initialQuery={initialQuery}
        suggestions={charts[chartTag]}
        suggestionsLabel={t(`catalog.charts.${chartTag}`)}
        emptyState={<EmptyState icon={Search} title={t('favorites.searchToAdd')} />}
        renderRow={(song, terms) => <AddSongRow song={song} terms={terms} folder={folder} />}
      />
    </Screen>
  );
}

interface AddSongRowProps {
  song: SongSummary;
  terms: readonly Term[] | undefined;
  folder: Folder;
}

/** A tap adds `song` to `folder`, or removes it if it is there. */
function AddSongRow({ song, terms, folder }: AddSongRowProps): ReactNode {
  const { t } = useTranslation();
  const editCollection = useCollectionEdit();
  const favorite = useFavorite(song);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const isAdded = favorite?.folderIds.includes(folder.id) ?? false;

  function toggleSong(): void {
    if (favorite && isAdded) {
      const entries = { favoriteIds: [favorite.id], folderId: folder.id };
      editCollection(
        collection => removeFromFolder(collection, entries),
        t('favorites.songRemoved', { title: getMainTitle(song) }),
      );
    } else {
      const identity = generateRecordIdentity();
      updateSettings({ lastFolderId: folder.id });
      editCollection(collection =>
        saveToFolder(collection, favorite?.songSnapshot ?? song, folder.id, identity),
      );
    }
  }

  return (
    <SongRow
      song={song}
      terms={terms}
      role="checkbox"
      aria-checked={isAdded}
      isFavorite={favorite !== undefined}
      leading={<Checkbox isChecked={isAdded} uncheckedIcon={Plus} />}
      onPress={toggleSong}
    />
  );
}
