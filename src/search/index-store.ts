import { createStore, type StoreApi } from 'zustand/vanilla';

import { isCatalogComplete, putBrandFirst, type BrandShards } from '../catalog/catalog';
import type { CatalogState } from '../catalog/catalog-store';
import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { runInTimeSlices } from '../services/time-slice';
import { createTaskQueue } from '../storage/task-queue';
import { buildBrandIndex, type BrandIndex } from './brand-index';
import { getIndexFingerprint, readIndex, writeIndex } from './index-storage';

const NO_SHARDS: BrandShards = new Map();

/** What one brand's index is built from. */
interface IndexSource {
  brand: string;
  shards: BrandShards;
  /** `null` for an incomplete catalog, whose index is not stored. */
  fingerprint: string | null;
}

export interface IndexState {
  /** After a catalog update, each keeps its previous songs until it has been rebuilt. */
  indexesByBrand: ReadonlyMap<string, BrandIndex & IndexSource>;
  /** Reads or builds each index that differs from the catalog, that of `preferredBrand` first. */
  updateIndexes: (preferredBrand: string | null, signal?: AbortSignal) => Promise<void>;
  /** The brands that a screen is showing, once for each screen. */
  requestedBrands: readonly string[];
}

export function createIndexStore(
  storage: KeyValueStorage,
  catalogStore: StoreApi<CatalogState>,
): StoreApi<IndexState> {
  const enqueueTask = createTaskQueue();
  const store = createStore<IndexState>(() => ({
    indexesByBrand: new Map(),
    requestedBrands: [],
    updateIndexes: (preferredBrand, signal) =>
      enqueueTask(() => updateIndexes(preferredBrand, signal)).catch(error => {
        if (!signal?.aborted) {
          logError(error);
        }
      }),
  }));

  function findOutdatedSource(brand: string): IndexSource | undefined {
    const { catalog, isLoading, isRefreshing } = catalogStore.getState();
    const { indexesByBrand, requestedBrands } = store.getState();
    const shards = catalog?.shardsByBrand.get(brand) ?? (isLoading ? undefined : NO_SHARDS);
    if (!catalog || !shards) {
      return undefined;
    }
    const fingerprint = isCatalogComplete(catalog) ? getIndexFingerprint(catalog.summary) : null;
    const current = indexesByBrand.get(brand);
    const isCurrent = current?.shards === shards && current.fingerprint === fingerprint;
    // Each page of a first download outdates the index, so it is built only for a screen in use.
    const canWait = fingerprint === null && isRefreshing && !requestedBrands.includes(brand);
    return isCurrent || canWait ? undefined : { brand, shards, fingerprint };
  }

  async function updateIndex(source: IndexSource, signal: AbortSignal | undefined): Promise<void> {
    const { brand, shards, fingerprint } = source;
    const storedIndex =
      fingerprint && (await readIndex(storage, brand, fingerprint).catch(logError));
    const index = storedIndex || (await runInTimeSlices(buildBrandIndex(shards), signal));
    // The cache may have been cleared meanwhile.
    if (catalogStore.getState().catalog === null) {
      return;
    }
    const indexesByBrand = new Map(store.getState().indexesByBrand);
    store.setState({ indexesByBrand: indexesByBrand.set(brand, { ...source, index }) });
    if (fingerprint && !storedIndex) {
      await writeIndex(storage, brand, fingerprint, index).catch(logError);
    }
  }

  async function updateIndexes(
    preferredBrand: string | null,
    signal: AbortSignal | undefined,
  ): Promise<void> {
    const brands = catalogStore.getState().catalog?.summary.brands ?? [];
    const indexes = [...store.getState().indexesByBrand];
    if (indexes.some(([brand]) => !brands.includes(brand))) {
      store.setState({
        indexesByBrand: new Map(indexes.filter(([brand]) => brands.includes(brand))),
      });
    }
    for (const brand of putBrandFirst(brands, preferredBrand)) {
      const source = findOutdatedSource(brand);
      if (source && !signal?.aborted) {
        await updateIndex(source, signal);
      }
    }
  }

  return store;
}
