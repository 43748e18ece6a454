import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Favorite, Folder } from '../../favorites/collection';
import { removeFromFolder } from '../../favorites/favorite-operations';
import { getMainTitle } from '../../songs/song';
import { createFavoritesPlaylist } from '../../videos/playlist';
import { BrandSwitch, useHasHeaderSwitch } from '../components/BrandSwitch';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { FilterBar } from '../components/FilterBar';
import { RoundButton } from '../components/IconButton';
import { useIsKeyboardVisible } from '../components/use-is-keyboard-visible';
import { useTabAction } from '../navigation/use-tab-action';
import { usePracticeAction } from '../player/use-practice-action';
import { NoFilterResults } from '../song/NoFilterResults';
import type { FavoritesNavigation } from './favorites-routes';
import { FolderMenu, type MenuTarget } from './FolderMenu';
import { FolderMenuButton } from './FolderMenuButton';
import { FolderSongList } from './FolderSongList';
import { formatFolderName } from './format-text';
import { ListToolbar } from './ListToolbar';
import { MoveSongSheet, type Transfer } from './MoveSongSheet';
import { SelectionBar, SelectionHeader } from './SelectionControls';
import { useCollectionEdit } from './use-collection-edit';
import { useFavoriteList } from './use-favorite-list';
import { useSelection } from './use-selection';

/** The content of a screen that lists the songs of `folder`, or all favorites without it. */
export function FavoriteListView({ folder }: { folder?: Folder }): ReactNode {
  const folderId = folder?.id;
  const { t } = useTranslation();
  const navigation = useNavigation<FavoritesNavigation>();
  const editCollection = useCollectionEdit();
  const browseChartsAction = useTabAction('Charts');
  const buildPracticeAction = usePracticeAction();
  const hasHeaderSwitch = useHasHeaderSwitch();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { favorites, listedFavorites, filter, sortControl } = useFavoriteList(folderId);
  const selection = useSelection();
  const { selectedIds, endSelection } = selection;
  const selectedFavorites = selectedIds ? favorites.filter(({ id }) => selectedIds.has(id)) : [];
  // The keyboard leaves room for few rows, so of the list's controls only "Select all" stays.
  const showsToolbar = favorites.length > 0 && (!isKeyboardVisible || selectedIds !== null);
  const [menuTarget, setMenuTarget] = useState<MenuTarget>();
  const [transfer, setTransfer] = useState<Transfer>();

  const removeSongs = useCallback(
    (removedFavorites: Favorite[]) => {
      const [first] = removedFavorites;
      const favoriteIds = removedFavorites.map(({ id }) => id);
      endSelection();
      editCollection(
        collection => removeFromFolder(collection, { favoriteIds, folderId }),
        first && favoriteIds.length === 1
          ? t('favorites.songRemoved', { title: getMainTitle(first.songSnapshot) })
          : t('favorites.songsRemoved', { count: favoriteIds.length }),
      );
    },
    [editCollection, endSelection, folderId, t],
  );

  const addSongsAction = folder && {
    label: t('favorites.addSongs'),
    onPress: () =>
      navigation.navigate('AddSongs', { folderId: folder.id, initialQuery: filter.query }),
  };
  const countText = filter.termsByItem
    ? t('favorites.filteredCount', { listedCount: listedFavorites.length, count: favorites.length })
    : t('common.songCount', { count: favorites.length });

  function renderSongs(): ReactNode {
    if (favorites.length === 0) {
      return (
        <EmptyState
          icon={folder ? FolderOpen : Star}
          title={t('favorites.emptyTitle')}
          message={t(folder ? 'favorites.emptyFolderMessage' : 'favorites.emptyMessage')}
          action={addSongsAction ?? browseChartsAction}
        />
      );
    }
    if (listedFavorites.length === 0) {
      const searchAction = addSongsAction && {
        ...addSongsAction,
        label: t('favorites.searchAllSongs'),
      };
      return <NoFilterResults action={selectedIds ? undefined : searchAction} />;
    }
    return (
      <FolderSongList
        favorites={listedFavorites}
        folderId={folderId}
        contentKey={`${sortControl.sort}/${filter.query}`}
        isReorderable={sortControl.sort === 'manual' && !filter.termsByItem}
        showsSungCount={sortControl.sort === 'mostSung'}
        termsBySong={filter.termsByItem}
        selection={selection}
        onTransfer={setTransfer}
        onRemove={removeSongs}
      />
    );
  }

  return (
    <>
      {selectedIds ? (
        <SelectionHeader selectedCount={selectedFavorites.length} onClose={endSelection} />
      ) : (
        <CapsuleHeader
          title={formatFolderName(t, folder)}
          subtitle={countText}
          onBack={navigation.goBack}
        >
          {hasHeaderSwitch && <BrandSwitch />}
          <FolderMenuButton target={{ folder, favorites }} onPress={setMenuTarget} />
        </CapsuleHeader>
      )}
      {showsToolbar && (
        <ListToolbar
          sortControl={sortControl}
          selection={selection}
          listedFavorites={listedFavorites}
          practiceAction={buildPracticeAction(
            createFavoritesPlaylist(formatFolderName(t, folder), listedFavorites),
          )}
          showsBrandSwitch={!hasHeaderSwitch}
        />
      )}
      {renderSongs()}
      {selectedIds && !isKeyboardVisible && (
        <SelectionBar
          favorites={selectedFavorites}
          onTransfer={setTransfer}
          onRemove={removeSongs}
          onQueue={endSelection}
        />
      )}
      {(favorites.length > 0 || filter.query !== '') && (
        <FilterBar onChangeQuery={filter.setQuery} onFocus={filter.prepareIndex}>
          {addSongsAction && !selectedIds && <RoundButton icon={Plus} {...addSongsAction} />}
        </FilterBar>
      )}
      <FolderMenu target={menuTarget} onClose={() => setMenuTarget(undefined)} />
      <MoveSongSheet
        transfer={transfer}
        sourceFolderId={folderId}
        onChoose={endSelection}
        onClose={() => setTransfer(undefined)}
      />
    </>
  );
}
