import { z } from 'zod';

import { zSong } from '../api/generated/zod.gen';
import { CACHE_KEY_PREFIX } from '../storage/cache-keys';
import type { DocumentFormat } from '../storage/stored-document';
import { catalogSummarySchema, type Catalog } from './catalog';
import { textReferenceSchema } from './chunked-text';
import type { Song } from './song';

export const CATALOG_KEY_PREFIX = `${CACHE_KEY_PREFIX}catalog/`;
export const MANIFEST_KEY = `${CATALOG_KEY_PREFIX}manifest`;

// The shard table is separate, so the reads before the first chart row do not grow with the catalog.
const manifestSchema = z.object({
  /** Counts the manifest writes. It is part of each new key, so no write replaces an active value. */
  generation: z.int(),
  summary: catalogSummarySchema,
  charts: textReferenceSchema,
  shardTable: textReferenceSchema,
});

const shardEntrySchema = textReferenceSchema.extend({ brand: z.string(), shardIndex: z.int() });

export type Manifest = z.infer<typeof manifestSchema>;
export type ShardEntry = z.infer<typeof shardEntrySchema>;

export const MANIFEST_FORMAT: DocumentFormat<Manifest> = {
  schemaVersion: 1,
  schema: manifestSchema,
};

export const CHARTS_FORMAT: DocumentFormat<readonly Song[]> = {
  schemaVersion: 1,
  schema: z.array(zSong),
};

/** Raise `schemaVersion` when `locateSong` changes, because each `shardIndex` depends on it. */
export const SHARD_TABLE_FORMAT: DocumentFormat<ShardEntry[]> = {
  schemaVersion: 1,
  schema: z.array(shardEntrySchema),
};

/** A catalog with the storage keys of its parts. */
export interface PersistedCatalog {
  catalog: Catalog;
  manifest: Manifest;
  shardTable: ShardEntry[];
}
