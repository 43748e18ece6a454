import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { readLargeValues } from '../storage/large-values';
import { parseDocument } from '../storage/stored-document';
import { putBrandFirst, type Catalog } from './catalog';
import { MANIFEST_FORMAT, MANIFEST_KEY, type KeysByShard } from './manifest';
import { readVersion1Catalog } from './read-version-1-catalog';
import { openShard, type Shard } from './shard';

export interface ReadOptions {
  /** The brand to read before the others. The default is the catalog's first brand. */
  preferredBrand: string | null;
  /** Receives the catalog once its charts are read, and again after each brand. */
  onPartRead: (catalog: Catalog) => void;
}

interface ReadResult {
  catalog: Catalog | null;
  keysByShard: KeysByShard;
  /** The catalog was converted from an older format, and is not yet stored in the current one. */
  isConverted: boolean;
}

/** Omits a shard that is missing or invalid. Rejects if storage fails, and never writes to it. */
export async function readCatalog(
  storage: KeyValueStorage,
  options: ReadOptions,
): Promise<ReadResult> {
  const keysByShard = new Map<Shard, string>();
  let isDamaged = false;

  async function readShards<Name>(entries: [Name, string][]): Promise<Map<Name, Shard>> {
    const texts = await readLargeValues(
      storage,
      entries.map(([, key]) => key),
    );
    const shards = new Map<Name, Shard>();
    entries.forEach(([name, key], index) => {
      try {
        const shard = openShard(texts[index] ?? '');
        shards.set(name, shard);
        keysByShard.set(shard, key);
      } catch (error) {
        logError(`The shard under key=${key} is invalid: ${String(error)}`);
        isDamaged = true;
      }
    });
    return shards;
  }

  const manifestText = await storage.getItem(MANIFEST_KEY);
  const manifest = parseDocument(MANIFEST_FORMAT, manifestText);
  if (manifest.status !== 'valid') {
    const catalog = await readVersion1Catalog(storage, manifestText, options.onPartRead);
    return { catalog, keysByShard, isConverted: catalog !== null };
  }

  const { summary, chartKeys, shardKeys } = manifest.value;
  const chartsByBrand = await readShards(chartKeys);
  let catalog: Catalog = { summary, chartsByBrand, shardsByBrand: new Map(), isDamaged };
  options.onPartRead(catalog);
  for (const brand of putBrandFirst(summary.brands, options.preferredBrand)) {
    const shards = await readShards(shardKeys[brand] ?? []);
    const shardsByBrand = new Map(catalog.shardsByBrand).set(brand, shards);
    catalog = { ...catalog, shardsByBrand, isDamaged };
    options.onPartRead(catalog);
  }
  return { catalog, keysByShard, isConverted: false };
}
