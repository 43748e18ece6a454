import { z } from 'zod';

import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { runInTimeSlices } from '../services/time-slice';
import { buildSongId, type ChartTag, type Song } from '../songs/song';
import { readLargeValues } from '../storage/large-values';
import { applyChanges } from './apply-changes';
import { catalogSummarySchema, NO_SONGS, type Catalog } from './catalog';

/** Version 1 divides a text among the keys `key/0`, `key/1` and so on. */
const textReferenceSchema = z.object({ key: z.string(), chunkCount: z.int() });

const manifestSchema = z.object({
  schemaVersion: z.literal(1),
  value: z.object({
    summary: catalogSummarySchema.omit({ hasLyrics: true, songFieldsVersion: true }),
    charts: textReferenceSchema,
    shardTable: textReferenceSchema,
  }),
});

const shardTableSchema = z.object({ value: z.array(textReferenceSchema) });

const shardHeaderSchema = z.object({
  brand: z.string(),
  timestamps: z.array(z.string()),
  sectionLengths: z.array(z.int()),
});

type Version1Song = Omit<Song, 'performers' | 'popularity'>;

type Version1Record = [
  number: string,
  title: string,
  artist: string,
  timestampIndex: number,
  artistAliases?: string[] | null,
  equivalentSongs?: [brand: string, number: string][] | null,
  releaseDate?: string | null,
  titleAliases?: string[] | null,
  artworkUrl?: string | null,
  chartTags?: ChartTag[] | null,
  popularRank?: number | null,
  newRank?: number | null,
  classicRank?: number | null,
];

/** Only the server interprets credits, so the whole credit stands as one performer. */
function convertSong(song: Version1Song): Song {
  const { artist, artistAliases } = song;
  const performers = artist ? [{ id: artist, name: artist, aliases: artistAliases }] : [];
  return { ...song, performers, popularity: 0 };
}

function parseCharts(text: string): Song[] {
  const document: { value: Version1Song[] } = JSON.parse(text);
  return document.value.map(convertSong);
}

/** A shard is a JSON header line and sections, of which the last has one JSON record a line. */
function parseShard(text: string): Song[] {
  const headerLength = text.indexOf('\n') + 1;
  const header = shardHeaderSchema.parse(JSON.parse(text.slice(0, headerLength)));
  const { brand, timestamps, sectionLengths } = header;
  const keysLength = sectionLengths.slice(0, -1).reduce((sum, length) => sum + length, 0);
  if (text.length !== headerLength + keysLength + (sectionLengths.pop() ?? 0)) {
    throw new Error(`A shard's length=${text.length} differs from that in its header`);
  }
  const lines = text.slice(headerLength + keysLength).split('\n');
  return lines.filter(Boolean).map(line => {
    const record: Version1Record = JSON.parse(line);
    return convertSong({
      id: buildSongId(brand, record[0]),
      brand,
      number: record[0],
      title: record[1],
      artist: record[2],
      updatedAt: timestamps[record[3]] ?? '',
      artistAliases: record[4] ?? [],
      equivalentSongs: (record[5] ?? []).map(([linkedBrand, number]) => ({
        songId: buildSongId(linkedBrand, number),
        brand: linkedBrand,
        number,
      })),
      releaseDate: record[6] ?? undefined,
      titleAliases: record[7] ?? [],
      artworkUrl: record[8] ?? undefined,
      chartTags: record[9] ?? [],
      popularRank: record[10] ?? undefined,
      newRank: record[11] ?? undefined,
      classicRank: record[12] ?? undefined,
    });
  });
}

function parseOrLog<Value>(text: string, parseText: (text: string) => Value): Value | undefined {
  try {
    return parseText(text);
  } catch (error) {
    logError(`A version 1 catalog value is invalid: ${String(error)}`);
    return undefined;
  }
}

/**
 * Converts the catalog that release 1.0.0 stored, or returns `null` if `manifestText` is not its
 * manifest. `onChartsRead` receives a catalog of only the charts. Rejects if storage fails.
 */
export async function readVersion1Catalog(
  storage: KeyValueStorage,
  manifestText: string | null,
  onChartsRead: (catalog: Catalog) => void,
): Promise<Catalog | null> {
  const manifest =
    manifestText && parseOrLog(manifestText, text => manifestSchema.parse(JSON.parse(text)).value);
  if (!manifest) {
    return null;
  }
  const summary = { ...manifest.summary, hasLyrics: false, songFieldsVersion: 1 };
  let isDamaged = false;

  async function readItems<Item>(
    { key, chunkCount }: z.infer<typeof textReferenceSchema>,
    parseText: (text: string) => Item[],
  ): Promise<Item[]> {
    const keys = Array.from({ length: chunkCount }, (_, chunkIndex) => `${key}/${chunkIndex}`);
    const items = parseOrLog((await readLargeValues(storage, keys)).join(''), parseText);
    isDamaged ||= items === undefined;
    return items ?? [];
  }

  const chartSongs = await readItems(manifest.charts, parseCharts);
  const { chartsByBrand } = await runInTimeSlices(
    applyChanges(NO_SONGS, { songs: chartSongs, removedSongIds: [] }),
  );
  onChartsRead({ ...NO_SONGS, chartsByBrand, summary, listsByBrand: new Map(), isDamaged });

  let catalogSongs = { ...NO_SONGS, chartsByBrand };
  const shardReferences = await readItems(
    manifest.shardTable,
    text => shardTableSchema.parse(JSON.parse(text)).value,
  );
  for (const reference of shardReferences) {
    const songs = await readItems(reference, parseShard);
    catalogSongs = await runInTimeSlices(applyChanges(catalogSongs, { songs, removedSongIds: [] }));
  }
  return { ...catalogSongs, summary, listsByBrand: new Map(), isDamaged };
}
