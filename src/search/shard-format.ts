import { z } from 'zod';

import type { KeyColumn, Shard } from './shard';

/** Raise this when the layout, the records, the filters or the normalization change. */
const SHARD_SCHEMA_VERSION = 1;
const HEADER_TERMINATOR = '\n';

const headerSchema = z.object({
  schemaVersion: z.literal(SHARD_SCHEMA_VERSION),
  brand: z.string(),
  timestamps: z.array(z.string()),
  songCount: z.number(),
  popularRanks: z.array(z.number()),
  sectionLengths: z.array(z.number()),
});

/** Returns the stored text: a JSON header line, the key columns with their filters, the records. */
export function serializeShard({ keys, records, ...metadata }: Shard): string {
  const sections = [
    keys.number.text,
    keys.number.textFilter,
    ...[keys.title, keys.artist].flatMap(column => [
      column.text,
      column.textFilter,
      column.initials,
      column.initialsFilter,
    ]),
    records.text,
  ];
  const header: z.infer<typeof headerSchema> = {
    schemaVersion: SHARD_SCHEMA_VERSION,
    ...metadata,
    sectionLengths: sections.map(section => section.length),
  };
  return [JSON.stringify(header), HEADER_TERMINATOR, ...sections].join('');
}

/** Reverses `serializeShard` without decoding a song. Throws if `storedText` is not its output. */
export function openShard(storedText: string): Shard {
  let offset = storedText.indexOf(HEADER_TERMINATOR) + 1;
  const header = headerSchema.parse(JSON.parse(storedText.slice(0, offset)));
  const { brand, timestamps, songCount, popularRanks, sectionLengths } = header;

  function readSection(): string {
    const start = offset;
    offset += sectionLengths.shift() ?? 0;
    return storedText.slice(start, offset);
  }

  function readKeyColumn(hasInitials: boolean): KeyColumn {
    const text = readSection();
    const textFilter = readSection();
    const initials = hasInitials ? readSection() : text;
    const initialsFilter = hasInitials ? readSection() : textFilter;
    return { text, rowOffsets: undefined, textFilter, initials, initialsFilter };
  }

  const keys = {
    number: readKeyColumn(false),
    title: readKeyColumn(true),
    artist: readKeyColumn(true),
  };
  const records = { text: readSection(), rowOffsets: undefined };
  if (offset !== storedText.length) {
    throw new Error(`Shard has length=${storedText.length}, but its header declares ${offset}`);
  }
  return { brand, timestamps, songCount, popularRanks, keys, records };
}
