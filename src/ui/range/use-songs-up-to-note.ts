import { useMemo } from 'react';

import { getRowSong, type BrandIndex } from '../../search/brand-index';
import { listRowsUpToNote } from '../../search/index/search-index';
import type { SongItems } from '../song/FilteredSongList';

/** Lists the works whose highest note is known and at most `maxNote`, best known first. */
export function useSongsUpToNote(
  brandIndex: BrandIndex | null,
  maxNote: number | null,
): SongItems<number> | undefined {
  return useMemo(() => {
    if (brandIndex === null || maxNote === null) {
      return undefined;
    }
    const items = listRowsUpToNote(brandIndex.index, maxNote);
    return { items, getSong: row => getRowSong(brandIndex, row) };
  }, [brandIndex, maxNote]);
}
