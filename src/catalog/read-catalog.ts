import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { readLargeValues } from '../storage/large-values';
import { parseDocument } from '../storage/stored-document';
import { openBrandLists } from './browse-lists';
import { putBrandFirst, type Catalog } from './catalog';
import { MANIFEST_FORMAT, MANIFEST_KEY, type CatalogPart, type KeysByPart } from './manifest';
import { readVersion1Catalog } from './read-version-1-catalog';
import { openShard } from './shard';

export interface ReadOptions {
  /** The brand to read before the others. The default is the catalog's first brand. */
  preferredBrand: string | null;
  /** Receives the catalog once its charts and browse lists are read, and again after each brand. */
  onPartRead: (catalog: Catalog) => void;
}

interface ReadResult {
  catalog: Catalog | null;
  keysByPart: KeysByPart;
  /** The catalog was converted from an older format, and is not yet stored in the current one. */
  isConverted: boolean;
}

/** Omits a part that is missing or invalid. Rejects if storage fails, and never writes to it. */
export async function readCatalog(
  storage: KeyValueStorage,
  options: ReadOptions,
): Promise<ReadResult> {
  const keysByPart = new Map<CatalogPart, string>();
  let isDamaged = false;

  async function readParts<Name, Part extends CatalogPart>(
    entries: [Name, string][],
    openPart: (text: string) => Part,
  ): Promise<Map<Name, Part>> {
    const texts = await readLargeValues(
      storage,
      entries.map(([, key]) => key),
    );
    const parts = new Map<Name, Part>();
    entries.forEach(([name, key], index) => {
      try {
        const part = openPart(texts[index] ?? '');
        parts.set(name, part);
        keysByPart.set(part, key);
      } catch (error) {
        logError(`The catalog value under key=${key} is invalid: ${String(error)}`);
        isDamaged = true;
      }
    });
    return parts;
  }

  const manifestText = await storage.getItem(MANIFEST_KEY);
  const manifest = parseDocument(MANIFEST_FORMAT, manifestText);
  if (manifest.status !== 'valid') {
    const catalog = await readVersion1Catalog(storage, manifestText, options.onPartRead);
    return { catalog, keysByPart, isConverted: catalog !== null };
  }

  const { summary, chartKeys, listKeys, shardKeys } = manifest.value;
  const chartsByBrand = await readParts(chartKeys, openShard);
  const listsByBrand = await readParts(listKeys, openBrandLists);
  let catalog: Catalog = {
    summary,
    chartsByBrand,
    listsByBrand,
    shardsByBrand: new Map(),
    isDamaged,
  };
  options.onPartRead(catalog);
  for (const brand of putBrandFirst(summary.brands, options.preferredBrand)) {
    const shards = await readParts(shardKeys[brand] ?? [], openShard);
    const shardsByBrand = new Map(catalog.shardsByBrand).set(brand, shards);
    catalog = { ...catalog, shardsByBrand, isDamaged };
    options.onPartRead(catalog);
  }
  return { catalog, keysByPart, isConverted: false };
}
