import { buildSongId, type Performer, type Song } from '../songs/song';

/** The values that the records of one shard share. */
export interface RecordContext {
  brand: string;
  /** The distinct `updatedAt` values; an import gives all of its songs the same one. */
  timestamps: string[];
}

/** Precedes each of a record's work IDs. JSON escapes control characters, so no text has it. */
export const WORK_ID_PREFIX = '\v';
const FIELDS_PREFIX = '\t';
/** Stands for an absent or empty field. It is shorter than `null`, and no stored field can be 0. */
const EMPTY = 0;

/**
 * Stored by position, the frequent fields first. To add a field, append it here and raise
 * `SONG_FIELDS_VERSION`; records without it stay readable.
 */
const OPTIONAL_FIELDS = [
  'mainTitle',
  'releaseDate',
  'artistAliases',
  'titleReadings',
  'titleAliases',
  'series',
  'subtitle',
  'versionLabel',
  'koreanTitle',
  'seriesAliases',
  'highestNote',
  'artworkUrl',
  'chartTags',
  'popularRank',
  'newRank',
  'classicRank',
] as const satisfies (keyof Song)[];

/** A catalog that was downloaded under a lower version stays in use until it is downloaded again. */
export const SONG_FIELDS_VERSION = 2;

type OrEmpty<Value> = Value | typeof EMPTY;

type PerformerRecord = [
  /** Empty if it equals the song's `artist`. */
  name?: OrEmpty<string>,
  aliases?: OrEmpty<string[]>,
  readings?: OrEmpty<string[]>,
  isGuest?: OrEmpty<true>,
  /** Empty if it equals the name. */
  id?: OrEmpty<string>,
];

type SongFields = [
  title: string,
  artist: string,
  timestampIndex: number,
  popularity: number,
  performers: PerformerRecord[],
  equivalentSongs: [brand: string, number: string][],
  ...optionalFields: unknown[],
];

/** Replaces each falsy value and empty array with `EMPTY`, and drops the trailing ones. */
function compactValues(values: unknown[]): unknown[] {
  const compacted = values.map(value =>
    !value || (Array.isArray(value) && value.length === 0) ? EMPTY : value,
  );
  while (compacted[compacted.length - 1] === EMPTY) {
    compacted.pop();
  }
  return compacted;
}

function encodePerformer(
  { id, name, aliases, readings, isGuest }: Performer,
  artist: string,
): unknown[] {
  return compactValues([name !== artist && name, aliases, readings, isGuest, id !== name && id]);
}

function decodePerformer(record: PerformerRecord, artist: string): Performer {
  const name = record[0] || artist;
  return {
    id: record[4] || name,
    name,
    aliases: record[1] || undefined,
    readings: record[2] || undefined,
    isGuest: record[3] || undefined,
  };
}

/**
 * Encodes `song` as one line: its number, its work IDs and a JSON array of the other fields.
 * `timestamps` must contain its `updatedAt`.
 */
export function encodeRecord(song: Song, timestamps: readonly string[]): string {
  const fields: unknown[] = [
    song.title,
    song.artist,
    timestamps.indexOf(song.updatedAt),
    song.popularity,
    song.performers.map(performer => encodePerformer(performer, song.artist)),
    song.equivalentSongs.map(link => [link.brand, link.number]),
  ];
  const optionalFields = compactValues(OPTIONAL_FIELDS.map(name => song[name]));
  const identifiers = [song.number].concat(song.workId ?? '', song.formerWorkIds ?? []);
  return (
    identifiers.join(WORK_ID_PREFIX) + FIELDS_PREFIX + JSON.stringify(fields.concat(optionalFields))
  );
}

export function getRecordNumber(record: string): string {
  return record.slice(0, record.indexOf(WORK_ID_PREFIX));
}

export function decodeRecord(record: string, { brand, timestamps }: RecordContext): Song {
  const fieldsOffset = record.indexOf(FIELDS_PREFIX);
  const identifiers = record.slice(0, fieldsOffset).split(WORK_ID_PREFIX);
  const fields: SongFields = JSON.parse(record.slice(fieldsOffset));
  const number = identifiers[0] ?? '';
  const song: Song = {
    id: buildSongId(brand, number),
    brand,
    number,
    workId: identifiers[1] || undefined,
    formerWorkIds: identifiers.length > 2 ? identifiers.slice(2) : undefined,
    title: fields[0],
    artist: fields[1],
    updatedAt: timestamps[fields[2]] ?? '',
    popularity: fields[3],
    performers: fields[4].map(performer => decodePerformer(performer, fields[1])),
    equivalentSongs: fields[5].map(link => ({
      songId: buildSongId(link[0], link[1]),
      brand: link[0],
      number: link[1],
    })),
    artistAliases: [],
    titleAliases: [],
    chartTags: [],
  };
  const optionalSongFields: Partial<Record<keyof Song, unknown>> = song;
  fields.slice(6).forEach((value, index) => {
    const name = OPTIONAL_FIELDS[index];
    if (name && value !== EMPTY) {
      optionalSongFields[name] = value;
    }
  });
  return song;
}
