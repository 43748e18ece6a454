import { useSongResolver } from '../catalog/use-saved-song';
import { findFavorite } from '../favorites/favorite-lookup';
import { useFavorites } from '../favorites/FavoritesProvider';
import { useHistory, usePerformanceLookup } from '../history/HistoryProvider';
import { isPlayableOn } from '../songs/resolve-saved-song';
import { useSongMatches } from '../songs/SongMatchesProvider';
import type { SongPicker } from './random-pick';
import { suggestSong } from './suggest-song';
import { useCompleteIndex } from './use-complete-index';

/** Returns the picker of "Pick for me", or `null` until the search index and the history are read. */
export function useSongSuggester(): SongPicker | null {
  const brandIndex = useCompleteIndex();
  const favorites = useFavorites(state => state.collection.favorites);
  const sungSongs = useHistory(state => state.collection.songs);
  const isHistoryLoading = useHistory(state => state.loadStatus === 'loading');
  const listPerformances = usePerformanceLookup();
  const matches = useSongMatches();
  const resolveSong = useSongResolver();
  if (brandIndex === null || isHistoryLoading) {
    return null;
  }
  return isRepeat =>
    suggestSong({
      brandIndex,
      favorites,
      sungSongs,
      nowMs: Date.now(),
      isRepeat,
      isFavorite: song => findFavorite(favorites, song, matches) !== undefined,
      isPlayable: song => isPlayableOn(resolveSong(song), brandIndex.brand),
      getLastPerformance: song => listPerformances(song).at(-1),
    });
}
