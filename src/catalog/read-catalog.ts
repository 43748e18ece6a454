import type { Shard } from '../search/shard';
import { openShard } from '../search/shard-format';
import type { KeyValueStorage } from '../services/key-value-storage';
import { parseDocument, type DocumentFormat } from '../storage/stored-document';
import type { Catalog } from './catalog';
import {
  CHARTS_FORMAT,
  MANIFEST_FORMAT,
  MANIFEST_KEY,
  SHARD_TABLE_FORMAT,
  type ShardEntry,
  type PersistedCatalog,
} from './catalog-formats';
import { readText } from './chunked-text';
import type { BrandShards } from './song-shards';

// Reading all shards at once delays the first chart render. Reading them singly delays the first
// search, because a frame can be rendered between any two reads.
const CONCURRENT_READ_COUNT = 16;

interface ReadOptions {
  /** The brand to read before the others. The default is the catalog's first brand. */
  preferredBrand: string | null;
  /** Receives the catalog once its charts are read, and again after each brand. */
  onPartRead: (catalog: Catalog) => void;
}

function parseValidDocument<Value>(format: DocumentFormat<Value>, text: string): Value {
  const parsed = parseDocument(format, text);
  if (parsed.status !== 'valid') {
    throw new Error(`A stored catalog document has status=${parsed.status}`);
  }
  return parsed.value;
}

async function readShards(storage: KeyValueStorage, entries: ShardEntry[]): Promise<BrandShards> {
  const shards = new Map<number, Shard>();
  for (let start = 0; start < entries.length; start += CONCURRENT_READ_COUNT) {
    const reads = entries.slice(start, start + CONCURRENT_READ_COUNT).map(async entry => {
      shards.set(entry.shardIndex, openShard(await readText(storage, entry)));
    });
    await Promise.all(reads);
  }
  return shards;
}

/** Returns `null` if no catalog is stored, and throws if any part is missing or invalid. */
export async function readCatalog(
  storage: KeyValueStorage,
  { preferredBrand, onPartRead }: ReadOptions,
): Promise<PersistedCatalog | null> {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  if (manifestText === null) {
    return null;
  }
  const manifest = parseValidDocument(MANIFEST_FORMAT, manifestText);
  let catalog: Catalog = {
    summary: manifest.summary,
    chartSongs: parseValidDocument(CHARTS_FORMAT, await readText(storage, manifest.charts)),
    shardsByBrand: new Map(),
  };
  onPartRead(catalog);

  const shardTable = parseValidDocument(
    SHARD_TABLE_FORMAT,
    await readText(storage, manifest.shardTable),
  );
  const { brands } = manifest.summary;
  const orderedBrands = [
    ...brands.filter(brand => brand === preferredBrand),
    ...brands.filter(brand => brand !== preferredBrand),
  ];
  for (const brand of orderedBrands) {
    const entries = shardTable.filter(entry => entry.brand === brand);
    const shards = await readShards(storage, entries);
    catalog = { ...catalog, shardsByBrand: new Map(catalog.shardsByBrand).set(brand, shards) };
    onPartRead(catalog);
  }
  return { catalog, manifest, shardTable };
}
