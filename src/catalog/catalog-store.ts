import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../logging/logger';
import type { Services } from '../services/services';
import { createTaskQueue } from '../storage/task-queue';
import { needsReplacement, type Catalog } from './catalog';
import { classifyFailure, type CatalogFailure } from './catalog-failure';
import { downloadCatalog, type DownloadProgress } from './download-catalog';
import { MANIFEST_KEY, type KeysByPart } from './manifest';
import { readCatalog } from './read-catalog';
import { writeCatalog } from './write-catalog';

const MAX_READ_ATTEMPT_COUNT = 3;

type RefreshResult =
  { status: 'succeeded' | 'cancelled' } | { status: 'failed'; failure: CatalogFailure };

export interface CatalogState {
  /** While `isLoading`, it lacks the shards of the brands that are not read yet. */
  catalog: Catalog | null;
  isLoading: boolean;
  /** Storage failed to read. What it holds is kept, and each refresh reads it again first. */
  isUnreadable: boolean;
  isRefreshing: boolean;
  progress: DownloadProgress | null;
  /** Why the last refresh failed. */
  failure: CatalogFailure | null;
  /** Reads the stored catalog, unless that has succeeded. Must precede the other actions. */
  loadCatalog: (preferredBrand: string | null) => Promise<void>;
  /**
   * Downloads what the server has changed, or joins the refresh that is running. An automatic retry
   * keeps `failure` until it ends, so that screens do not alternate between two states.
   */
  refreshCatalog: (options?: { isRetry: boolean }) => Promise<RefreshResult>;
  /** Waits for a running refresh, which may fail or get an older version, then tests `isNeeded`. */
  refreshCatalogIf: (isNeeded: (catalog: Catalog | null) => boolean) => Promise<void>;
  cancelRefresh: () => void;
  /** Cancels a running refresh and removes the manifest, after which no catalog key is in use. */
  discardCatalog: () => Promise<void>;
}

export function createCatalogStore({
  apiClient,
  keyValueStorage: storage,
}: Pick<Services, 'apiClient' | 'keyValueStorage'>): StoreApi<CatalogState> {
  const enqueueTask = createTaskQueue();
  let keysByPart: KeysByPart = new Map();
  // The pages of an interrupted download that is to replace the catalog in use.
  let partialReplacement: Catalog | null = null;
  let runningRefresh: { result: Promise<RefreshResult>; controller: AbortController } | null = null;

  const store = createStore<CatalogState>(() => ({
    catalog: null,
    isLoading: true,
    isUnreadable: false,
    isRefreshing: false,
    progress: null,
    failure: null,
    loadCatalog: preferredBrand => enqueueTask(() => loadCatalog(preferredBrand)),
    refreshCatalog,
    refreshCatalogIf,
    cancelRefresh,
    discardCatalog,
  }));

  async function commitCatalog(catalog: Catalog): Promise<void> {
    keysByPart = await writeCatalog(storage, catalog, keysByPart);
    store.setState({ catalog, isUnreadable: false });
  }

  async function readStoredCatalog(preferredBrand: string | null): Promise<void> {
    const { catalog, isConverted, ...result } = await readCatalog(storage, {
      preferredBrand,
      onPartRead: part => store.setState({ catalog: part, isLoading: true }),
    });
    keysByPart = result.keysByPart;
    store.setState({ catalog, isLoading: false, isUnreadable: false });
    // A manifest cannot record damage, so a damaged catalog stays in its old format until replaced.
    if (catalog && isConverted && !catalog.isDamaged) {
      await commitCatalog(catalog).catch(logError);
    }
  }

  async function loadCatalog(preferredBrand: string | null): Promise<void> {
    if (!store.getState().isLoading && !store.getState().isUnreadable) {
      return;
    }
    for (let attemptCount = 0; attemptCount < MAX_READ_ATTEMPT_COUNT; attemptCount++) {
      try {
        return await readStoredCatalog(preferredBrand);
      } catch (error) {
        logError(error);
      }
    }
    store.setState({ catalog: null, isLoading: false, isUnreadable: true });
  }

  async function updateCatalog(signal: AbortSignal): Promise<void> {
    await loadCatalog(null);
    const { catalog, isUnreadable } = store.getState();
    // Only a first download is stored page by page: a partial catalog must not replace a larger one.
    const isFirstDownload = catalog
      ? catalog.summary.nextCursor !== null && !needsReplacement(catalog)
      : !isUnreadable;

    async function onPage(
      progress: DownloadProgress,
      partialCatalog: Catalog | null,
    ): Promise<void> {
      if (isFirstDownload && partialCatalog) {
        await commitCatalog(partialCatalog);
      } else {
        partialReplacement = partialCatalog;
      }
      store.setState({ progress });
    }

    const base = partialReplacement ?? catalog;
    const downloadedCatalog = await downloadCatalog(base, { apiClient, signal, onPage });
    partialReplacement = null;
    await commitCatalog(downloadedCatalog);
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

  function refreshCatalog({ isRetry } = { isRetry: false }): Promise<RefreshResult> {
    if (runningRefresh === null) {
      const controller = new AbortController();
      runningRefresh = { controller, result: enqueueTask(() => runRefresh(controller.signal)) };
      store.setState(({ failure }) => ({ isRefreshing: true, failure: isRetry ? failure : null }));
    }
    return runningRefresh.result;
  }

  async function refreshCatalogIf(isNeeded: (catalog: Catalog | null) => boolean): Promise<void> {
    await runningRefresh?.result;
    if (isNeeded(store.getState().catalog)) {
      await refreshCatalog();
    }
  }

  function cancelRefresh(): void {
    runningRefresh?.controller.abort();
    runningRefresh = null;
    store.setState({ isRefreshing: false, failure: null });
  }

  function discardCatalog(): Promise<void> {
    cancelRefresh();
    return enqueueTask(async () => {
      await storage.removeItem(MANIFEST_KEY);
      keysByPart = new Map();
      partialReplacement = null;
      store.setState({ catalog: null, isUnreadable: false, progress: null });
    });
  }

  return store;
}
