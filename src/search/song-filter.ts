import type { Steps } from '../services/time-slice';
import { findMatches } from './find-matches';
import { buildIndex } from './index/build-index';
import { getRowKey } from './index/search-index';
import type { Term } from './ranking';
import type { SearchableSong } from './song-names';

// `getSong` can decode a catalog record, so one step reads few songs.
const BATCH_SIZE = 32;

/** Returns the items that match `query` as in Search, without a limit, each with what matched. */
export type SongFilter<Item> = (query: string) => Map<Item, readonly Term[]>;

function* readBatches<Item>(
  items: readonly Item[],
  getSong: (item: Item) => SearchableSong,
): Generator<SearchableSong[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE).map(item => getSong(item));
  }
}

export function* buildSongFilter<Item>(
  items: readonly Item[],
  getSong: (item: Item) => SearchableSong,
): Steps<SongFilter<Item>> {
  let itemIndex = 0;
  const index = yield* buildIndex(readBatches(items, getSong), () => itemIndex++);
  const context = { index, limit: { maxRowCount: Infinity }, ownRows: new Set<number>() };
  return query =>
    new Map(
      findMatches(context, query).map(({ row, terms }) => [items[getRowKey(index, row)]!, terms]),
    );
}
