import { logError } from '../logging/logger';
import { serializeShard } from '../search/shard-format';
import type { KeyValueStorage } from '../services/key-value-storage';
import { removeKeys } from '../storage/remove-keys';
import { serializeDocument, writeDocument } from '../storage/stored-document';
import type { Catalog } from './catalog';
import { CatalogStorageError } from './catalog-failure';
import {
  CATALOG_KEY_PREFIX,
  CHARTS_FORMAT,
  MANIFEST_FORMAT,
  MANIFEST_KEY,
  SHARD_TABLE_FORMAT,
  type ShardEntry,
  type PersistedCatalog,
} from './catalog-formats';
import { createTextWriter, getChunkKeys, type TextWriter } from './chunked-text';

async function writeChangedShards(
  writer: TextWriter,
  active: PersistedCatalog | null,
  catalog: Catalog,
): Promise<ShardEntry[]> {
  const activeEntriesByShard = new Map(
    active?.shardTable.map(entry => [
      active.catalog.shardsByBrand.get(entry.brand)?.get(entry.shardIndex),
      entry,
    ]),
  );
  const shardTable: ShardEntry[] = [];
  for (const [brand, shards] of catalog.shardsByBrand) {
    for (const [shardIndex, shard] of shards) {
      const reference =
        activeEntriesByShard.get(shard) ??
        (await writer.writeText(`${brand}-${shardIndex}`, serializeShard(shard)));
      shardTable.push({ ...reference, brand, shardIndex });
    }
  }
  return shardTable;
}

/** Writes the parts of `catalog` that `active` lacks, under keys that `active` does not use. */
async function stageCatalog(
  storage: KeyValueStorage,
  active: PersistedCatalog | null,
  catalog: Catalog,
): Promise<PersistedCatalog> {
  const generation = (active?.manifest.generation ?? 0) + 1;
  const writer = createTextWriter(storage, `${CATALOG_KEY_PREFIX}${generation}/`);
  const shardTable = await writeChangedShards(writer, active, catalog);
  const manifest = {
    generation,
    summary: catalog.summary,
    charts:
      active?.catalog.chartSongs === catalog.chartSongs
        ? active.manifest.charts
        : await writer.writeText('charts', serializeDocument(CHARTS_FORMAT, catalog.chartSongs)),
    shardTable: await writer.writeText(
      'shard-table',
      serializeDocument(SHARD_TABLE_FORMAT, shardTable),
    ),
  };
  await writer.flushWrites();
  return { catalog, manifest, shardTable };
}

/** Removes the replaced values, and those that a failed or killed write left behind. */
export function removeOrphanedKeys(
  storage: KeyValueStorage,
  active: PersistedCatalog | null,
): Promise<void> {
  const references = active
    ? [active.manifest.charts, active.manifest.shardTable, ...active.shardTable]
    : [];
  const activeKeys = new Set([MANIFEST_KEY, ...references.flatMap(getChunkKeys)]);
  return removeKeys(
    storage,
    key => key.startsWith(CATALOG_KEY_PREFIX) && !activeKeys.has(key),
  ).catch(logError);
}

/**
 * Replaces `active` with `catalog`. The manifest write is the only step that a reader can observe,
 * so a failure or process termination at any point leaves one of the two catalogs whole.
 */
export async function writeCatalog(
  storage: KeyValueStorage,
  active: PersistedCatalog | null,
  catalog: Catalog,
): Promise<PersistedCatalog> {
  try {
    const staged = await stageCatalog(storage, active, catalog);
    await writeDocument(storage, MANIFEST_KEY, MANIFEST_FORMAT, staged.manifest);
    await removeOrphanedKeys(storage, staged);
    return staged;
  } catch (error) {
    await removeOrphanedKeys(storage, active);
    throw new CatalogStorageError(
      `Writing version=${catalog.summary.version} failed: ${String(error)}`,
    );
  }
}
