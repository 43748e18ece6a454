import { useMemo } from 'react';

import type { BrowseList } from '../catalog/browse-lists';
import { findSong, putBrandFirst } from '../catalog/catalog';
import { useCatalog } from '../catalog/CatalogProvider';
import { useBrands } from '../catalog/use-brands';
import type { Song } from '../songs/song';

/** Returns the selected brand's lists, or `undefined` while the catalog has none stored. */
export function useBrowseLists(): BrowseList[] | undefined {
  const { selectedBrand } = useBrands();
  return useCatalog(({ catalog }) => catalog?.listsByBrand.get(selectedBrand ?? '')?.lists);
}

interface BrowseListState {
  /** Another brand's list if the selected brand lacks `listId`, so that the screen can show its name. */
  list: BrowseList | undefined;
  /** The selected brand's songs. Undefined while they are read from storage. */
  songs: Song[] | undefined;
}

export function useBrowseList(listId: string): BrowseListState {
  const { brands, selectedBrand } = useBrands();
  const isRequestedList = ({ id }: BrowseList) => id === listId;
  const brandList = useBrowseLists()?.find(isRequestedList);
  const list = useCatalog(({ catalog }) =>
    putBrandFirst(brands, selectedBrand)
      .flatMap(brand => catalog?.listsByBrand.get(brand)?.lists ?? [])
      .find(isRequestedList),
  );
  const shards = useCatalog(({ catalog }) => catalog?.shardsByBrand.get(selectedBrand ?? ''));
  const isLoading = useCatalog(state => state.isLoading && shards === undefined);
  const songs = useMemo(
    () => brandList?.numbers.flatMap(number => (shards && findSong(shards, number)) ?? []) ?? [],
    [brandList, shards],
  );
  return { list, songs: isLoading ? undefined : songs };
}
