import { z } from 'zod';

import { CACHE_KEY_PREFIX } from '../storage/cache-keys';
import type { DocumentFormat } from '../storage/stored-document';
import { catalogSummarySchema } from './catalog';

export const CATALOG_KEY_PREFIX = `${CACHE_KEY_PREFIX}catalog/`;
export const MANIFEST_KEY = `${CATALOG_KEY_PREFIX}manifest`;

const manifestSchema = z.object({
  summary: catalogSummarySchema,
  chartKeys: z.array(z.tuple([z.string(), z.string()])),
  listKeys: z.array(z.tuple([z.string(), z.string()])),
  shardKeys: z.record(z.string(), z.array(z.tuple([z.int(), z.string()]))),
});

/** Has the storage key of each brand's charts and browse lists, and of its shards by shard index. */
export type Manifest = z.infer<typeof manifestSchema>;

export const MANIFEST_FORMAT: DocumentFormat<Manifest> = {
  schemaVersion: 2,
  schema: manifestSchema,
};

/** One storage value: a shard, or the browse lists of a brand. */
export interface CatalogPart {
  text: string;
}

/** The parts that are in storage, which an update need not write again. */
export type KeysByPart = ReadonlyMap<CatalogPart, string>;
