import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Term } from '../../search/ranking';
import { useSongFilter } from '../../search/use-song-filter';
import type { Song } from '../../songs/song';
import { FilterBar } from '../components/FilterBar';
import { ROW_GAP } from '../theme/metrics';
import { CatalogSongRow } from './CatalogSongRow';
import { NoFilterResults } from './NoFilterResults';
import { SongList } from './SongList';

/** Both must be memoized. `getSong` lets a long list decode only the songs on screen. */
export interface SongItems<Item> {
  items: readonly Item[];
  getSong: (item: Item) => Song;
}

interface FilteredSongListProps<Item> extends SongItems<Item> {
  /** The list scrolls to its top when this changes. */
  contentKey?: string;
  filterLabel?: string;
  /** Scrolls with the rows. */
  header?: ReactElement;
  renderRow?: (song: Song, terms?: readonly Term[]) => ReactElement;
}

/** The `getSong` of items that are songs. */
export function getDecodedSong(song: Song): Song {
  return song;
}

/** Lists catalog songs above a filter field. */
export function FilteredSongList<Item>({
  items,
  getSong,
  contentKey = '',
  filterLabel,
  header,
  renderRow = (song, terms) => <CatalogSongRow song={song} terms={terms} />,
}: FilteredSongListProps<Item>): ReactNode {
  const { query, termsByItem, setQuery, prepareIndex } = useSongFilter(items, getSong);
  const listedItems = useMemo(
    () => (termsByItem ? items.filter(item => termsByItem.has(item)) : items),
    [items, termsByItem],
  );
  return (
    <>
      {listedItems.length > 0 ? (
        <SongList
          contentKey={`${contentKey}/${query}`}
          data={listedItems}
          keyExtractor={item => getSong(item).id}
          renderItem={({ item }) => renderRow(getSong(item), termsByItem?.get(item))}
          ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        />
      ) : (
        <NoFilterResults />
      )}
      <FilterBar label={filterLabel} onChangeQuery={setQuery} onFocus={prepareIndex} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: ROW_GAP },
});
