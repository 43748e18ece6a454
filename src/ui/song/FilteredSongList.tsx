import { useMemo, type ReactNode } from 'react';

import { useSongFilter } from '../../search/use-song-filter';
import type { Song } from '../../songs/song';
import { FilterBar } from '../components/FilterBar';
import { CatalogSongRow } from './CatalogSongRow';
import { NoFilterResults } from './NoFilterResults';
import { SongList } from './SongList';

function getSong(song: Song): Song {
  return song;
}

/** Lists catalog songs above a filter field. `songs` must be memoized. */
export function FilteredSongList({ songs }: { songs: readonly Song[] }): ReactNode {
  const { query, termsByItem, setQuery, prepareIndex } = useSongFilter(songs, getSong);
  const listedSongs = useMemo(
    () => (termsByItem ? songs.filter(song => termsByItem.has(song)) : songs),
    [songs, termsByItem],
  );
  return (
    <>
      {listedSongs.length > 0 ? (
        <SongList
          contentKey={query}
          data={listedSongs}
          keyExtractor={song => song.id}
          renderItem={({ item }) => <CatalogSongRow song={item} terms={termsByItem?.get(item)} />}
        />
      ) : (
        <NoFilterResults />
      )}
      <FilterBar onChangeQuery={setQuery} onFocus={prepareIndex} />
    </>
  );
}
