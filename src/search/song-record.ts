import type { Song } from '../catalog/song';

/** The values that the records of one shard share. */
export interface RecordContext {
  brand: string;
  /** The distinct `updatedAt` values; an import gives all of its songs the same one. */
  timestamps: string[];
}

type SongRecord = [
  number: string,
  title: string,
  artist: string,
  timestampIndex: number,
  artistAliases?: string[] | null,
  equivalentSongs?: [brand: string, number: string][] | null,
  releaseDate?: string | null,
  titleAliases?: string[] | null,
  artworkUrl?: string | null,
  chartTags?: Song['chartTags'] | null,
  popularRank?: number | null,
  newRank?: number | null,
  classicRank?: number | null,
  workId?: string | null,
  popularity?: number | null,
  performers?: Song['performers'] | null,
];

function buildSongId(brand: string, number: string): string {
  return `${brand.toLowerCase()}-${number}`;
}

function isEmptyField(value: unknown): boolean {
  return value === undefined || value === null || (Array.isArray(value) && value.length === 0);
}

/** Encodes `song` as a one-line JSON tuple. `timestamps` must contain its `updatedAt`. */
export function encodeRecord(song: Song, timestamps: readonly string[]): string {
  const record: SongRecord = [
    song.number,
    song.title,
    song.artist,
    timestamps.indexOf(song.updatedAt),
    song.artistAliases,
    song.equivalentSongs.map(({ brand, number }) => [brand, number]),
    song.releaseDate,
    song.titleAliases,
    song.artworkUrl,
    song.chartTags,
    song.popularRank,
    song.newRank,
    song.classicRank,
    song.workId,
    song.popularity,
    song.performers,
  ];
  while (isEmptyField(record[record.length - 1])) {
    record.pop();
  }
  return JSON.stringify(record);
}

export function decodeRecord(text: string, context: RecordContext): Song {
  const record: SongRecord = JSON.parse(text);
  return {
    id: buildSongId(context.brand, record[0]),
    brand: context.brand,
    number: record[0],
    title: record[1],
    artist: record[2],
    updatedAt: context.timestamps[record[3]] ?? '',
    artistAliases: record[4] ?? [],
    equivalentSongs: (record[5] ?? []).map(([brand, number]) => ({
      songId: buildSongId(brand, number),
      brand,
      number,
    })),
    releaseDate: record[6] ?? undefined,
    titleAliases: record[7] ?? [],
    artworkUrl: record[8] ?? undefined,
    chartTags: record[9] ?? [],
    popularRank: record[10] ?? undefined,
    newRank: record[11] ?? undefined,
    classicRank: record[12] ?? undefined,
    workId: record[13] ?? '',
    popularity: record[14] ?? 0,
    performers: record[15] ?? [],
  };
}
