import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useCatalogStore } from '../catalog/CatalogProvider';
import { useBrands } from '../catalog/use-brands';
import { useCatalogStatus } from '../catalog/use-catalog-status';
import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../settings/SettingsProvider';
import type { BrandIndex } from './brand-index';
import { createIndexStore, type IndexState } from './index-store';
import { searchCatalog, type CatalogSearchResponse } from './search-catalog';
import { createBrandSearch, type BrandSearch } from './search-songs';

const indexContext = createStoreContext<IndexState>('search index');

/** Keeps each brand's search index equal to the catalog, without using the network. */
export function SearchProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const catalogStore = useCatalogStore();
  const settingsStore = useSettingsStore();
  const [store] = useState(() => createIndexStore(keyValueStorage, catalogStore));

  useEffect(() => {
    const controller = new AbortController();
    function updateIndexes(): void {
      store.getState().updateIndexes(settingsStore.getState().selectedBrand, controller.signal);
    }
    const unsubscribeFromCatalog = catalogStore.subscribe(updateIndexes);
    const unsubscribeFromRequests = store.subscribe(
      (state, previous) => state.requestedBrands !== previous.requestedBrands && updateIndexes(),
    );
    updateIndexes();
    return () => {
      controller.abort();
      unsubscribeFromCatalog();
      unsubscribeFromRequests();
    };
  }, [store, catalogStore, settingsStore]);

  return <indexContext.Context value={store}>{children}</indexContext.Context>;
}

/** Returns `null` while the index of `brand` is read or first built, and without a catalog. */
export function useBrandIndex(brand: string | null): BrandIndex | null {
  const store = indexContext.useStore();
  useEffect(() => {
    if (brand === null) {
      return;
    }
    store.setState(({ requestedBrands }) => ({ requestedBrands: [...requestedBrands, brand] }));
    return () =>
      store.setState(({ requestedBrands }) => ({
        requestedBrands: requestedBrands.filter(
          (_, index) => index !== requestedBrands.indexOf(brand),
        ),
      }));
  }, [store, brand]);
  return indexContext.useSelector(state => state.indexesByBrand.get(brand ?? '') ?? null);
}

/** Returns whether the index of `brand` lacks songs. It does until it is rebuilt after the last page. */
export function useIsIndexIncomplete(brand: string | null): boolean {
  const { availability } = useCatalogStatus();
  const isBuiltFromPart = indexContext.useSelector(
    state => state.indexesByBrand.get(brand ?? '')?.fingerprint === null,
  );
  return availability === 'missing' || availability === 'partial' || isBuiltFromPart;
}

/** Returns the selected brand's search, or `null` as `useBrandIndex` does. Memoize `ownSongIds`. */
export function useBrandSearch(ownSongIds: Iterable<string>): BrandSearch | null {
  const brandIndex = useBrandIndex(useBrands().selectedBrand);
  return useMemo(
    () => brandIndex && createBrandSearch(brandIndex, ownSongIds),
    [brandIndex, ownSongIds],
  );
}

export function useSongSearch(search: BrandSearch, query: string): CatalogSearchResponse {
  const indexesByBrand = indexContext.useSelector(state => state.indexesByBrand);
  return useMemo(
    () => searchCatalog(search, [...indexesByBrand.values()], query),
    [search, indexesByBrand, query],
  );
}
