import { z } from 'zod';

import type { Column } from './column';
import type { SearchIndex } from './search-index';

/** Raise this when the layout, the names, the normalization or the sound keys change. */
export const INDEX_VERSION = 2;

const ITEM_SEPARATOR = '\f';
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a value stays under 1 MB.
const MAX_VALUE_LENGTH = 300_000;

export const indexLayoutSchema = z.object({
  rankedRowCount: z.int(),
  /** For each list of the index, the lengths of the values that hold it. */
  valueLengths: z.array(z.array(z.int())),
});

export interface SerializedIndex {
  layout: z.infer<typeof indexLayoutSchema>;
  values: string[];
}

function joinItems(items: readonly string[]): string[] {
  const values: string[] = [];
  let start = 0;
  let length = 0;
  items.forEach((item, index) => {
    length += item.length + ITEM_SEPARATOR.length;
    if (index === items.length - 1 || length + (items[index + 1]?.length ?? 0) > MAX_VALUE_LENGTH) {
      values.push(items.slice(start, index + 1).join(ITEM_SEPARATOR));
      start = index + 1;
      length = 0;
    }
  });
  return values;
}

export function serializeIndex({
  columns,
  rankedRowCount,
  ...index
}: SearchIndex): SerializedIndex {
  const valuesByList = [
    ...[columns.number, columns.title, columns.artist, columns.series].flatMap(column => [
      column.texts,
      column.initials,
      column.blocksByGram,
    ]),
    index.songKeys,
    index.originalRows,
    index.highestNotes,
    index.versionRows,
    index.performerRows,
    index.sounds,
  ].map(joinItems);
  const valueLengths = valuesByList.map(values => values.map(value => value.length));
  return { layout: { rankedRowCount, valueLengths }, values: valuesByList.flat() };
}

/** Reverses `serializeIndex`. Throws if a value does not have the length that `layout` gives. */
export function openIndex({ layout, values }: SerializedIndex): SearchIndex {
  let listIndex = 0;
  let valueIndex = 0;

  function readList(): string[] {
    const itemsByValue = (layout.valueLengths[listIndex++] ?? []).map(expectedLength => {
      const value = values[valueIndex++];
      if (value?.length !== expectedLength) {
        throw new Error(`Index value has length=${value?.length}, expected ${expectedLength}`);
      }
      return value.split(ITEM_SEPARATOR);
    });
    return new Array<string>().concat(...itemsByValue);
  }

  function readColumn(): Column {
    return { texts: readList(), initials: readList(), blocksByGram: readList() };
  }

  return {
    rankedRowCount: layout.rankedRowCount,
    columns: {
      number: readColumn(),
      title: readColumn(),
      artist: readColumn(),
      series: readColumn(),
    },
    songKeys: readList(),
    originalRows: readList(),
    highestNotes: readList(),
    versionRows: readList(),
    performerRows: readList(),
    sounds: readList(),
  };
}
