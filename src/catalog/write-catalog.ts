import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { writeLargeValues } from '../storage/large-values';
import { removeKeys } from '../storage/remove-keys';
import { writeDocument } from '../storage/stored-document';
import type { Catalog } from './catalog';
import { CatalogStorageError } from './catalog-failure';
import {
  CATALOG_KEY_PREFIX,
  MANIFEST_FORMAT,
  MANIFEST_KEY,
  type CatalogPart,
  type KeysByPart,
  type Manifest,
} from './manifest';

/** Returns a prefix such as `cache/catalog/7/` that no stored key has. */
async function findUnusedKeyPrefix(storage: KeyValueStorage): Promise<string> {
  const generations = (await storage.getAllKeys())
    .filter(key => key.startsWith(CATALOG_KEY_PREFIX))
    .map(key => parseInt(key.slice(CATALOG_KEY_PREFIX.length), 10) || 0);
  return `${CATALOG_KEY_PREFIX}${Math.max(0, ...generations) + 1}/`;
}

async function writePartsAndManifest(
  storage: KeyValueStorage,
  catalog: Catalog,
  previousKeys: KeysByPart,
): Promise<KeysByPart> {
  const keyPrefix = await findUnusedKeyPrefix(storage);
  const keysByPart = new Map<CatalogPart, string>();

  function assignKeys<Name>(parts: ReadonlyMap<Name, CatalogPart>): [Name, string][] {
    return [...parts].map(([name, part]) => {
      const key = previousKeys.get(part) ?? keyPrefix + keysByPart.size;
      keysByPart.set(part, key);
      return [name, key];
    });
  }

  const manifest: Manifest = {
    summary: catalog.summary,
    chartKeys: assignKeys(catalog.chartsByBrand),
    listKeys: assignKeys(catalog.listsByBrand),
    shardKeys: Object.fromEntries(
      [...catalog.shardsByBrand].map(([brand, shards]) => [brand, assignKeys(shards)]),
    ),
  };
  const newParts = [...keysByPart].filter(([part]) => !previousKeys.has(part));
  try {
    await writeLargeValues(
      storage,
      newParts.map(([part, key]) => [key, part.text]),
    );
    await writeDocument(storage, MANIFEST_KEY, MANIFEST_FORMAT, manifest);
  } catch (error) {
    await removeKeys(storage, key => key.startsWith(keyPrefix)).catch(logError);
    throw error;
  }
  return keysByPart;
}

/**
 * Replaces the stored catalog, whose parts have `previousKeys`. New parts go under unused keys,
 * and the manifest write is the only step that a reader can observe, so a failure or process
 * termination at any point leaves one of the two catalogs whole.
 */
export async function writeCatalog(
  storage: KeyValueStorage,
  catalog: Catalog,
  previousKeys: KeysByPart,
): Promise<KeysByPart> {
  const keysByPart = await writePartsAndManifest(storage, catalog, previousKeys).catch(error => {
    throw new CatalogStorageError(
      `Writing version=${catalog.summary.version} failed: ${String(error)}`,
    );
  });
  const usedKeys = new Set([MANIFEST_KEY, ...keysByPart.values()]);
  await removeKeys(storage, key => key.startsWith(CATALOG_KEY_PREFIX) && !usedKeys.has(key)).catch(
    logError,
  );
  return keysByPart;
}
