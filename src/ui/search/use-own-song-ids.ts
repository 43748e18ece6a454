import { useMemo } from 'react';

import { useFavorites } from '../../favorites/FavoritesProvider';

/** Returns the IDs, on every brand, of the songs that search ranks as the user's own. */
export function useOwnSongIds(): readonly string[] {
  const favoritesBySongId = useFavorites(state => state.favoritesBySongId);
  return useMemo(() => [...favoritesBySongId.keys()], [favoritesBySongId]);
}
