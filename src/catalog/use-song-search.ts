import { useMemo } from 'react';

import { searchSongs, type SearchResponse } from '../search/search-songs';
import { getSearchIndex } from './song-shards';
import { useBrandShards } from './use-brand-shards';
import { useBrands } from './use-brands';

/** Searches the selected brand. Returns `null` while its songs are being read from storage. */
export function useSongSearch(query: string): SearchResponse | null {
  const shards = useBrandShards(useBrands().selectedBrand);
  return useMemo(() => shards && searchSongs(getSearchIndex(shards), query), [shards, query]);
}
