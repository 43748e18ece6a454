import { useMemo } from 'react';

import { indexFavoritesBySongId } from '../../favorites/favorite-lookup';
import { useFavorites } from '../../favorites/FavoritesProvider';

/** Returns the IDs, on every brand, of the songs that search ranks as the user's own. */
export function useOwnSongIds(): readonly string[] {
  const favorites = useFavorites(state => state.collection.favorites);
  return useMemo(() => [...indexFavoritesBySongId(favorites).keys()], [favorites]);
}
