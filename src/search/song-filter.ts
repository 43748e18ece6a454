import { runToCompletion } from '../services/time-slice';
import { findMatches } from './find-matches';
import { buildIndex } from './index/build-index';
import { getSongKey, type SearchIndex } from './index/search-index';
import type { SearchableSong } from './song-names';

/**
 * Returns a function that gives those of `items` that match a query as in Search, in their own
 * order and without a limit. A blank query gives all. The index is built on the first other query.
 */
export function createSongFilter<Item>(
  items: readonly Item[],
  getSong: (item: Item) => SearchableSong,
): (query: string) => readonly Item[] {
  let cachedIndex: SearchIndex | undefined;

  return query => {
    if (query.trim() === '') {
      return items;
    }
    let itemIndex = 0;
    const index = (cachedIndex ??= runToCompletion(
      buildIndex([items.map(getSong)], () => itemIndex++),
    ));
    const context = { index, limit: { maxRowCount: Infinity }, ownRows: new Set<number>() };
    const matchedIndexes = new Set(
      findMatches(context, query).map(({ row }) => getSongKey(index, row)),
    );
    return items.filter((_, position) => matchedIndexes.has(position));
  };
}
