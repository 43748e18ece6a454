import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import { getBrowseLists, getCatalogMeta } from '../api/generated/sdk.gen';
import type { CatalogMeta } from '../api/generated/types.gen';
import { readResponse } from '../api/read-response';
import { runInTimeSlices } from '../services/time-slice';
import { applyChanges } from './apply-changes';
import { createBrandLists } from './browse-lists';
import { countSongs, isCatalogComplete, needsReplacement, NO_SONGS, type Catalog } from './catalog';
import { fetchDeltaPage } from './fetch-delta-page';
import { isCatalogCurrent } from './refresh-policy';
import { SONG_FIELDS_VERSION } from './song-record';

const MAX_ATTEMPT_COUNT = 3;

export interface DownloadProgress {
  downloadedCount: number;
  totalCount: number;
}

interface DownloadOptions {
  apiClient: ApiClient;
  signal: AbortSignal;
  /** Runs after each page but the last. A full download can resume from `partialCatalog`. */
  onPage: (progress: DownloadProgress, partialCatalog: Catalog | null) => Promise<void>;
}

/** An import was published between the request for the meta and a later request. */
class VersionChangedError extends Error {}

/** The pages did not produce the number of songs that the server has. */
class SongCountError extends Error {}

function assertVersion(meta: CatalogMeta, version: number): void {
  if (version !== meta.version) {
    throw new VersionChangedError(`Expected version=${meta.version}, received ${version}`);
  }
}

/** A complete catalog can take a delta, and an incomplete one can resume its own version. */
function canExtendCatalog(catalog: Catalog, meta: CatalogMeta): boolean {
  const { catalogId, version } = catalog.summary;
  return (
    catalogId === meta.catalogId &&
    !needsReplacement(catalog) &&
    (isCatalogComplete(catalog) ? version < meta.version : version === meta.version)
  );
}

async function downloadPages(
  base: Catalog | null,
  meta: CatalogMeta,
  { apiClient, signal, onPage }: DownloadOptions,
): Promise<Catalog> {
  const since = base !== null && isCatalogComplete(base) ? base.summary.version : 0;
  let songs = base ?? NO_SONGS;
  let cursor = base?.summary.nextCursor ?? undefined;
  let downloadedCount = cursor === undefined ? 0 : countSongs(songs.shardsByBrand);

  while (true) {
    const page = await fetchDeltaPage(apiClient, { since, cursor }, signal);
    assertVersion(meta, page.version);
    songs = await runInTimeSlices(applyChanges(songs, page));

    const now = new Date().toISOString();
    const summary = {
      ...meta,
      songFieldsVersion: SONG_FIELDS_VERSION,
      downloadedAt: now,
      checkedAt: now,
      nextCursor: page.nextCursor,
    };
    const catalog = { ...songs, summary, listsByBrand: new Map(), isDamaged: false };
    if (page.nextCursor === null) {
      return catalog;
    }
    cursor = page.nextCursor;
    downloadedCount += page.songs.length;
    if (downloadedCount > page.totalCount) {
      throw new SongCountError(`Received more songs than totalCount=${page.totalCount}`);
    }
    await onPage({ downloadedCount, totalCount: page.totalCount }, since === 0 ? catalog : null);
  }
}

async function downloadLists(
  meta: CatalogMeta,
  { apiClient, signal }: DownloadOptions,
): Promise<Catalog['listsByBrand']> {
  const response = await readResponse(getBrowseLists({ client: apiClient, signal }));
  assertVersion(meta, response.version);
  return new Map(meta.brands.map(brand => [brand, createBrandLists(response, brand)]));
}

async function downloadCurrentVersion(
  cached: Catalog | null,
  options: DownloadOptions,
): Promise<Catalog> {
  const meta = await readResponse(
    getCatalogMeta({ client: options.apiClient, signal: options.signal }),
  );
  if (cached !== null && isCatalogCurrent(cached, meta)) {
    const checkedAt = new Date().toISOString();
    return { ...cached, summary: { ...cached.summary, hasLyrics: meta.hasLyrics, checkedAt } };
  }
  const base = cached !== null && canExtendCatalog(cached, meta) ? cached : null;
  const catalog = await downloadPages(base, meta, options);
  const songCount = countSongs(catalog.shardsByBrand);
  if (songCount !== meta.songCount) {
    throw new SongCountError(`Expected songCount=${meta.songCount}, received ${songCount}`);
  }
  return { ...catalog, listsByBrand: await downloadLists(meta, options) };
}

/** Returns the server's complete catalog, downloading only what `cached` lacks. Stores nothing. */
export async function downloadCatalog(
  cached: Catalog | null,
  options: DownloadOptions,
): Promise<Catalog> {
  let base = cached;
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await downloadCurrentVersion(base, options);
    } catch (error) {
      const hasVersionChanged = error instanceof VersionChangedError || hasHttpStatus(error, 409);
      // Status 422 means that the server no longer understands the stored cursor.
      const isBaseUnusable = error instanceof SongCountError || hasHttpStatus(error, 422);
      const canRestart = hasVersionChanged || (isBaseUnusable && base !== null);
      if (!canRestart || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      if (isBaseUnusable || !isCatalogComplete(base)) {
        base = null;
      }
    }
  }
}
