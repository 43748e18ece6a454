import { z } from 'zod';

import type { CatalogSummary } from '../catalog/catalog';
import type { KeyValueStorage } from '../services/key-value-storage';
import { CACHE_KEY_PREFIX } from '../storage/cache-keys';
import { readLargeValues, writeLargeValues } from '../storage/large-values';
import { removeKeys } from '../storage/remove-keys';
import { readDocument, writeDocument, type DocumentFormat } from '../storage/stored-document';
import { INDEX_VERSION, indexLayoutSchema, openIndex, serializeIndex } from './index/index-format';
import type { SearchIndex } from './index/search-index';

const headerSchema = z.object({ fingerprint: z.string(), layout: indexLayoutSchema });

const HEADER_FORMAT: DocumentFormat<z.infer<typeof headerSchema>> = {
  schemaVersion: 1,
  schema: headerSchema,
};

/** Identifies the songs and the code from which an index is built. */
export function getIndexFingerprint({
  catalogId,
  version,
  songFieldsVersion,
  downloadedAt,
}: CatalogSummary): string {
  return [INDEX_VERSION, catalogId, version, songFieldsVersion, downloadedAt].join('/');
}

export function getIndexKey(brand: string, name: 'header' | number | ''): string {
  return `${CACHE_KEY_PREFIX}search/${brand}/${name}`;
}

/** Returns `null` unless the stored index has `fingerprint`. Rejects if it is damaged or unreadable. */
export async function readIndex(
  storage: KeyValueStorage,
  brand: string,
  fingerprint: string,
): Promise<SearchIndex | null> {
  const header = await readDocument(storage, getIndexKey(brand, 'header'), HEADER_FORMAT);
  if (header.status !== 'valid' || header.value.fingerprint !== fingerprint) {
    return null;
  }
  const { layout } = header.value;
  const keys = layout.valueLengths.flat().map((_, valueIndex) => getIndexKey(brand, valueIndex));
  const values = await readLargeValues(storage, keys);
  return openIndex({ layout, values: values.map(value => value ?? '') });
}

/** The header is removed first and written last, so an interrupted write leaves no index. */
export async function writeIndex(
  storage: KeyValueStorage,
  brand: string,
  fingerprint: string,
  index: SearchIndex,
): Promise<void> {
  await storage.removeItem(getIndexKey(brand, 'header'));
  await removeKeys(storage, key => key.startsWith(getIndexKey(brand, '')));
  const { layout, values } = serializeIndex(index);
  await writeLargeValues(
    storage,
    values.map((value, valueIndex) => [getIndexKey(brand, valueIndex), value]),
  );
  await writeDocument(storage, getIndexKey(brand, 'header'), HEADER_FORMAT, {
    fingerprint,
    layout,
  });
}
