import { memo, type ReactNode } from 'react';

import { getHighlights } from '../../search/highlights';
import type { SearchResult } from '../../search/search-songs';
import { CatalogSongRow } from '../song/CatalogSongRow';

interface SearchResultRowProps {
  result: SearchResult;
  onOpen: () => void;
}

export const SearchResultRow = memo(function SearchResultRowView({
  result,
  onOpen,
}: SearchResultRowProps): ReactNode {
  const { titleRanges, artistRanges, matchedAlias } = getHighlights(result);
  return (
    <CatalogSongRow
      song={result.song}
      titleRanges={titleRanges}
      artistRanges={artistRanges}
      detail={matchedAlias?.text}
      detailRanges={matchedAlias?.ranges}
      onOpen={onOpen}
    />
  );
});
