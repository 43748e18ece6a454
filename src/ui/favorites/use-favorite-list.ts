import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useSongResolver } from '../../catalog/use-saved-song';
import { listFolderFavorites, type Favorite } from '../../favorites/collection';
import { useFavorites } from '../../favorites/FavoritesProvider';
import { sortFavorites } from '../../favorites/sort-favorites';
import { usePerformanceLookup } from '../../history/HistoryProvider';
import { useSongFilter, type SongFilterState } from '../../search/use-song-filter';
import { FAVORITE_SORTS, type FavoriteSort } from '../../settings/settings';
import { useSettings, useSettingsStore } from '../../settings/SettingsProvider';
import type { SavedSong } from '../../songs/saved-song';

const ALL_SONGS_SORT_KEY = 'all';

export interface SortControl {
  sort: FavoriteSort;
  sortOptions: readonly FavoriteSort[];
  selectSort: (sort: FavoriteSort) => void;
}

interface FavoriteListState {
  /** All favorites of the list, in the selected order. */
  favorites: Favorite[];
  /** Those of `favorites` that match the filter. */
  listedFavorites: Favorite[];
  filter: SongFilterState<SavedSong>;
  sortControl: SortControl;
}

/** Each list remembers its own sort. All songs has no manual order, and starts with the newest. */
function useSortControl(folderId: string | undefined): SortControl {
  const settingsStore = useSettingsStore();
  const sortKey = folderId ?? ALL_SONGS_SORT_KEY;
  const storedSort = useSettings(settings => settings.favoriteSorts[sortKey]);
  return {
    sort: storedSort ?? (folderId ? 'manual' : 'dateAdded'),
    sortOptions: FAVORITE_SORTS.filter(sort => folderId !== undefined || sort !== 'manual'),
    selectSort: sort => {
      const { favoriteSorts, updateSettings } = settingsStore.getState();
      updateSettings({ favoriteSorts: { ...favoriteSorts, [sortKey]: sort } });
    },
  };
}

/** Returns the sorted and filtered favorites of `folderId`, or all favorites without it. */
export function useFavoriteList(folderId: string | undefined): FavoriteListState {
  const { i18n } = useTranslation();
  const allFavorites = useFavorites(state => state.collection.favorites);
  const sortControl = useSortControl(folderId);
  const { sort } = sortControl;
  const listPerformances = usePerformanceLookup();
  const favorites = useMemo(
    () =>
      sortFavorites(
        folderId ? listFolderFavorites(allFavorites, folderId) : allFavorites,
        sort,
        i18n.language,
        song => listPerformances(song).length,
      ),
    [allFavorites, folderId, sort, i18n.language, listPerformances],
  );

  // A drag or a new memo keeps this list, and with it the filter's index.
  const savedSongs = useFavorites(
    useShallow(({ collection }) =>
      collection.favorites
        .filter(favorite => !folderId || favorite.folderIds.includes(folderId))
        .map(favorite => favorite.songSnapshot),
    ),
  );
  const resolveSong = useSongResolver();
  const getSong = useCallback((savedSong: SavedSong) => resolveSong(savedSong).song, [resolveSong]);
  const filter = useSongFilter(savedSongs, getSong);
  const { termsByItem } = filter;
  const listedFavorites = useMemo(
    () =>
      termsByItem
        ? favorites.filter(favorite => termsByItem.has(favorite.songSnapshot))
        : favorites,
    [favorites, termsByItem],
  );

  return { favorites, listedFavorites, filter, sortControl };
}
