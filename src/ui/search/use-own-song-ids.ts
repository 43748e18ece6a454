import { useMemo } from 'react';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { useHistory } from '../../history/HistoryProvider';
import { listSongIds } from '../../songs/saved-song';

/** Returns the IDs, on every brand, of the songs that search ranks as the user's own. */
export function useOwnSongIds(): readonly string[] {
  const favorites = useFavorites(state => state.collection.favorites);
  const sungSongs = useHistory(state => state.collection.songs);
  return useMemo(
    () => [
      ...favorites.flatMap(({ songSnapshot }) => listSongIds(songSnapshot)),
      ...sungSongs.flatMap(({ song }) => listSongIds(song)),
    ],
    [favorites, sungSongs],
  );
}
