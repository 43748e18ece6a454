import { useState, type ReactNode } from 'react';

import { useBrands } from '../../catalog/use-brands';
import { useBrandSearch, useIsIndexIncomplete } from '../../search/SearchProvider';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { IncompleteListNotice } from '../song/IncompleteListNotice';
import { SearchResultList } from './SearchResultList';
import { useOwnSongIds } from './use-own-song-ids';

/** Returns the own songs as of the last change of `query`, so that saving a result does not move it. */
function useOwnSongIdsAtQuery(query: string): readonly string[] {
  const ownSongIds = useOwnSongIds();
  const [snapshot, setSnapshot] = useState({ query, ownSongIds });
  if (snapshot.query !== query) {
    setSnapshot({ query, ownSongIds });
  }
  return snapshot.ownSongIds;
}

export function SearchResults({ query }: { query: string }): ReactNode {
  const search = useBrandSearch(useOwnSongIdsAtQuery(query));
  const isIncomplete = useIsIndexIncomplete(useBrands().selectedBrand);
  return (
    <>
      {isIncomplete && <IncompleteListNotice />}
      {search ? (
        <SearchResultList search={search} query={query} isIncomplete={isIncomplete} />
      ) : (
        <SongListSkeleton />
      )}
    </>
  );
}
