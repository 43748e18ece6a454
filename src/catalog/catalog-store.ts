import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/api-client';
import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { CACHE_KEY_PREFIX } from '../storage/cache-keys';
import { removeKeys } from '../storage/remove-keys';
import { createTaskQueue } from '../storage/task-queue';
import { isCatalogComplete, type Catalog } from './catalog';
import { classifyFailure, type CatalogFailure } from './catalog-failure';
import { MANIFEST_KEY, type PersistedCatalog } from './catalog-formats';
import { downloadCatalog, type DownloadProgress } from './download-catalog';
import { readCatalog } from './read-catalog';
import { removeOrphanedKeys, writeCatalog } from './write-catalog';

type RefreshResult =
  { status: 'succeeded' | 'cancelled' } | { status: 'failed'; failure: CatalogFailure };

export interface CatalogState {
  /** While `isLoading`, it lacks the shards of the brands that are not read yet. */
  catalog: Catalog | null;
  isLoading: boolean;
  isRefreshing: boolean;
  progress: DownloadProgress | null;
  /** Why the last refresh failed. */
  failure: CatalogFailure | null;
  /** Reads the stored catalog. Must be called once, before the other actions. */
  loadCatalog: (preferredBrand: string | null) => Promise<void>;
  /** Downloads what the server has changed, or joins the refresh that is running. */
  refreshCatalog: () => Promise<RefreshResult>;
  /** Waits for a running refresh, which may fail or get an older version, then tests `isNeeded`. */
  refreshCatalogIf: (isNeeded: (catalog: Catalog | null) => boolean) => Promise<void>;
  /** Cancels a running refresh and removes every key that starts with `CACHE_KEY_PREFIX`. */
  clearCache: () => Promise<void>;
}

interface CatalogDependencies {
  apiClient: ApiClient;
  keyValueStorage: KeyValueStorage;
}

export function createCatalogStore({
  apiClient,
  keyValueStorage: storage,
}: CatalogDependencies): StoreApi<CatalogState> {
  const enqueueTask = createTaskQueue();
  let stored: PersistedCatalog | null = null;
  let runningRefresh: { result: Promise<RefreshResult>; controller: AbortController } | null = null;

  const store = createStore<CatalogState>(() => ({
    catalog: null,
    isLoading: true,
    isRefreshing: false,
    progress: null,
    failure: null,
    loadCatalog: preferredBrand => enqueueTask(() => loadCatalog(preferredBrand)),
    refreshCatalog,
    refreshCatalogIf,
    clearCache,
  }));

  async function loadCatalog(preferredBrand: string | null): Promise<void> {
    try {
      stored = await readCatalog(storage, {
        preferredBrand,
        onPartRead: catalog => store.setState({ catalog, isLoading: true }),
      });
    } catch (error) {
      logError(error);
      await storage.removeItem(MANIFEST_KEY).catch(logError);
    }
    store.setState({ catalog: stored?.catalog ?? null, isLoading: false });
    await removeOrphanedKeys(storage, stored);
  }

  async function commitCatalog(catalog: Catalog): Promise<void> {
    stored = await writeCatalog(storage, stored, catalog);
    store.setState({ catalog });
  }

  async function updateCatalog(signal: AbortSignal): Promise<void> {
    const cached = stored?.catalog ?? null;
    async function onPage(catalog: Catalog, progress: DownloadProgress): Promise<void> {
      // A complete catalog is only ever replaced by another complete one.
      if (!isCatalogComplete(cached)) {
        await commitCatalog(catalog);
      }
      store.setState({ progress });
    }
    await commitCatalog(await downloadCatalog(cached, { apiClient, signal, onPage }));
  }

  async function runRefresh(signal: AbortSignal): Promise<RefreshResult> {
    let failure: CatalogFailure | null = null;
    try {
      await updateCatalog(signal);
    } catch (error) {
      logError(error);
      failure = classifyFailure(error);
    }
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    runningRefresh = null;
    store.setState({ isRefreshing: false, progress: null, failure });
    return failure === null ? { status: 'succeeded' } : { status: 'failed', failure };
  }

  function refreshCatalog(): Promise<RefreshResult> {
    if (runningRefresh === null) {
      const controller = new AbortController();
      runningRefresh = { controller, result: enqueueTask(() => runRefresh(controller.signal)) };
      store.setState({ isRefreshing: true, failure: null });
    }
    return runningRefresh.result;
  }

  async function refreshCatalogIf(isNeeded: (catalog: Catalog | null) => boolean): Promise<void> {
    await runningRefresh?.result;
    if (isNeeded(store.getState().catalog)) {
      await refreshCatalog();
    }
  }

  function clearCache(): Promise<void> {
    runningRefresh?.controller.abort();
    runningRefresh = null;
    store.setState({ isRefreshing: false, failure: null });
    return enqueueTask(async () => {
      // The manifest goes first, so an interrupted removal never leaves part of a catalog active.
      await storage.removeItem(MANIFEST_KEY);
      stored = null;
      store.setState({ catalog: null, progress: null });
      await removeKeys(storage, key => key.startsWith(CACHE_KEY_PREFIX));
    });
  }

  return store;
}
