import type { CatalogMeta } from '../api/generated/types.gen';
import { DAY_MS } from '../storage/cache-expiry';
import { isCatalogComplete, needsReplacement, type Catalog } from './catalog';

const CHECK_INTERVAL_MS = DAY_MS;

/** Returns whether songs or fields are missing, whatever version the server has. */
export function isDownloadRequired(catalog: Catalog | null): boolean {
  return catalog === null || !isCatalogComplete(catalog) || needsReplacement(catalog);
}

export function isCatalogCurrent(catalog: Catalog | null, meta: CatalogMeta): boolean {
  return (
    !isDownloadRequired(catalog) &&
    catalog?.summary.catalogId === meta.catalogId &&
    catalog.summary.version === meta.version &&
    catalog.summary.songCount === meta.songCount
  );
}

/** Returns whether a return to the foreground or to the network should refresh `catalog`. */
export function isRefreshDue(
  catalog: Catalog | null,
  launchedAtMs: number,
  nowMs: number,
): boolean {
  if (catalog === null || isDownloadRequired(catalog)) {
    return true;
  }
  const checkedAtMs = Date.parse(catalog.summary.checkedAt);
  // A check in the future means that the device's clock was set back.
  return (
    checkedAtMs < launchedAtMs || checkedAtMs > nowMs || nowMs - checkedAtMs >= CHECK_INTERVAL_MS
  );
}
