import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findClosestSongs } from '../../search/closest-songs';
import { createBrandSearch, type BrandSearch } from '../../search/search-songs';
import { useBrandIndex } from '../../search/SearchProvider';
import type { SavedSong } from '../../songs/saved-song';
import type { Song } from '../../songs/song';
import { removeSongMatch, setSongMatch, type MatchCollection } from '../../songs/song-matches';
import { useSongMatchesStore } from '../../songs/SongMatchesProvider';
import { getStorageErrorText, useEditWithFeedback } from '../components/edit-feedback';
import { useBrandName } from '../components/use-brand-name';

interface SongMatchEditor {
  /** Null while the index of the brand is not ready. */
  search: BrandSearch | null;
  closestSongs: Song[];
  /** Each resolves to whether the edit was saved, and reports it in a toast. */
  chooseSong: (matchedSong: SavedSong) => Promise<boolean>;
  removeMatch: () => Promise<boolean>;
}

/** Edits which song of `brand` the user has matched with `song`. */
export function useSongMatch(song: SavedSong, brand: string): SongMatchEditor {
  const { t } = useTranslation();
  const brandName = useBrandName()(brand);
  const store = useSongMatchesStore();
  const editWithFeedback = useEditWithFeedback(store.getState().applyEdit, getStorageErrorText);
  const brandIndex = useBrandIndex(brand);
  const search = useMemo(() => brandIndex && createBrandSearch(brandIndex), [brandIndex]);
  const closestSongs = useMemo(
    () => (search ? findClosestSongs(search, song) : []),
    [search, song],
  );

  async function editMatches(
    edit: (matches: MatchCollection) => MatchCollection,
    message: string,
  ): Promise<boolean> {
    // Repeats a read that failed at launch.
    await store.getState().loadCollection();
    return editWithFeedback(edit, message);
  }

  return {
    search,
    closestSongs,
    chooseSong: matchedSong =>
      editMatches(
        matches => setSongMatch(matches, song, matchedSong),
        t('matches.saved', { brand: brandName, number: matchedSong.number }),
      ),
    removeMatch: () =>
      editMatches(matches => removeSongMatch(matches, song, brand), t('matches.removed')),
  };
}
