import type { Favorite } from './collection';

/** Returns `previous` again only if `favorites` holds no other song. */
export function pickRandomFavorite(
  favorites: Favorite[],
  previous?: Favorite,
): Favorite | undefined {
  const candidates = favorites.filter(favorite => favorite.id !== previous?.id);
  return candidates[Math.floor(Math.random() * candidates.length)] ?? previous;
}
