import type { Favorite } from './collection';

/** Returns the favorites that `isPlayable` accepts, or all of them if it accepts none. */
export function listRandomCandidates(
  favorites: Favorite[],
  isPlayable: (favorite: Favorite) => boolean,
): Favorite[] {
  const playableFavorites = favorites.filter(isPlayable);
  return playableFavorites.length > 0 ? playableFavorites : favorites;
}

/** Returns `previous` again only if `favorites` holds no other song. */
export function pickRandomFavorite(
  favorites: Favorite[],
  previous?: Favorite,
): Favorite | undefined {
  const candidates = favorites.filter(favorite => favorite.id !== previous?.id);
  return candidates[Math.floor(Math.random() * candidates.length)] ?? previous;
}
