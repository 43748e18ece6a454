import { useEffect, useMemo, useState } from 'react';

import { startInTimeSlices } from '../services/time-slice';
import type { Term } from './ranking';
import { buildSongFilter, type SongFilter } from './song-filter';
import type { SearchableSong } from './song-names';

export interface SongFilterState<Item> {
  query: string;
  /** The matching items, each with the terms to highlight. Null while every item is listed. */
  termsByItem: ReadonlyMap<Item, readonly Term[]> | null;
  setQuery: (query: string) => void;
  /** Starts to build the index. Call it when the field gets the focus, before the user types. */
  prepareIndex: () => void;
}

/** Filters `items` with the matching of Search. Memoize both arguments: a change rebuilds the index. */
export function useSongFilter<Item>(
  items: readonly Item[],
  getSong: (item: Item) => SearchableSong,
): SongFilterState<Item> {
  const [query, setQuery] = useState('');
  const [isPrepared, setIsPrepared] = useState(false);
  // The previous filter stays in use during a rebuild, so the list does not flash unfiltered.
  const [filterSongs, setFilterSongs] = useState<SongFilter<Item>>();
  const needsIndex = isPrepared || query !== '';

  useEffect(
    () =>
      needsIndex
        ? startInTimeSlices(buildSongFilter(items, getSong), filter => setFilterSongs(() => filter))
        : undefined,
    [needsIndex, items, getSong],
  );

  const termsByItem = useMemo(
    () => (filterSongs && query !== '' ? filterSongs(query) : null),
    [filterSongs, query],
  );
  return { query, termsByItem, setQuery, prepareIndex: () => setIsPrepared(true) };
}
