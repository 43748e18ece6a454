import { memo, type ReactNode } from 'react';

import { findMatchedName, findRanges } from '../../search/highlights';
import type { Term } from '../../search/ranking';
import type { Song } from '../../songs/song';
import { CatalogSongRow } from '../song/CatalogSongRow';

interface SearchResultRowProps {
  song: Song;
  terms: readonly Term[];
  onOpen: () => void;
}

export const SearchResultRow = memo(function SearchResultRowView({
  song,
  terms,
  onOpen,
}: SearchResultRowProps): ReactNode {
  const matchedName = findMatchedName(song, terms);
  return (
    <CatalogSongRow
      song={song}
      titleRanges={findRanges(song.title, terms, 'title')}
      artistRanges={findRanges(song.artist, terms, 'artist')}
      detail={matchedName?.text}
      detailRanges={matchedName?.ranges}
      onOpen={onOpen}
    />
  );
});
