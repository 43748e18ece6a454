import type { FavoriteSort } from '../settings/settings';
import { normalizeText } from '../songs/normalize';
import { getReadableLeadName } from '../songs/readable-names';
import type { SavedSong } from '../songs/saved-song';
import { getMainTitle } from '../songs/song';
import type { Favorite } from './collection';

const STARTS_WITH_HANGUL = /^[가-힣]/;

/**
 * Orders Hangul first, as a Korean songbook does. Code points follow the dictionary within each
 * script, and `Intl.Collator` would make a native call for each comparison.
 */
function getNameKey(name: string): string {
  const text = normalizeText(name);
  return (STARTS_WITH_HANGUL.test(text) ? '0' : '1') + text;
}

function getTitleKey(song: SavedSong): string {
  return getNameKey(getMainTitle(song));
}

function getArtistKey(song: SavedSong, language: string): string {
  return `${getNameKey(getReadableLeadName(song, language))} ${getTitleKey(song)}`;
}

/** Sorts in ascending order of `getKey`. Equal keys keep their order. */
function sortByKey(
  favorites: Favorite[],
  getKey: (favorite: Favorite) => string | number,
): Favorite[] {
  return favorites
    .map((favorite, index) => ({ favorite, index, key: getKey(favorite) }))
    .sort((first, second) =>
      first.key === second.key ? first.index - second.index : first.key < second.key ? -1 : 1,
    )
    .map(entry => entry.favorite);
}

/** Returns `favorites`, which are in their manual order, in the order to display in `language`. */
export function sortFavorites(
  favorites: Favorite[],
  sort: FavoriteSort,
  language: string,
  countPerformances: (song: SavedSong) => number,
): Favorite[] {
  switch (sort) {
    case 'manual':
      return favorites;
    case 'title':
      return sortByKey(favorites, favorite => getTitleKey(favorite.songSnapshot));
    case 'artist':
      return sortByKey(favorites, favorite => getArtistKey(favorite.songSnapshot, language));
    case 'dateAdded':
      return sortByKey(favorites, favorite => -Date.parse(favorite.addedAt));
    case 'mostSung':
      return sortByKey(favorites, favorite => -countPerformances(favorite.songSnapshot));
  }
}
