import { z } from 'zod';

import { zCatalogMeta } from '../api/generated/zod.gen';
import type { Song } from './song';
import type { ShardsByBrand } from './song-shards';

export const catalogSummarySchema = zCatalogMeta.extend({
  downloadedAt: z.iso.datetime(),
  /** When the server last confirmed that `version` is current. */
  checkedAt: z.iso.datetime(),
  /** The page at which an interrupted first download resumes, or `null` if the catalog is complete. */
  nextCursor: z.string().nullable(),
});

export type CatalogSummary = z.infer<typeof catalogSummarySchema>;

/** Immutable. An update keeps the identity of every part that it does not change. */
export interface CatalogSongs {
  chartSongs: readonly Song[];
  shardsByBrand: ShardsByBrand;
}

export interface Catalog extends CatalogSongs {
  summary: CatalogSummary;
}

export function isCatalogComplete(catalog: Catalog | null): boolean {
  return catalog?.summary.nextCursor === null;
}
