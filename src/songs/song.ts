import type { Performer, Song as ApiSong } from '../api/generated/types.gen';

export type { Performer };

/** One number on one brand. The server derives its fields; see docs/import.md. */
export interface Song extends Omit<ApiSong, 'workId'> {
  /** Absent in a catalog that release 1.0.0 stored, until the app downloads it again. */
  workId?: string;
}

/** The fields that a favorite's snapshot shares with a catalog song. */
export type SongSummary = Pick<
  Song,
  'id' | 'brand' | 'number' | 'title' | 'artist' | 'equivalentSongs' | 'artworkUrl'
>;

export type ChartTag = Song['chartTags'][number];

export const CHART_TAGS: readonly ChartTag[] = ['new', 'popular', 'classic'];

/** Reads a complete catalog, so a song that it does not return does not exist. */
export interface SongLookup {
  findSong(songId: string): Song | undefined;
  /** Returns the songs of `brand` whose `workId` is or was `workId`, most popular first. */
  listWorkSongs(workId: string, brand: string): Song[];
}

export function buildSongId(brand: string, number: string | number): string {
  return `${brand.toLowerCase()}-${number}`;
}

/** Returns, for example, brand `TJ` and number `48879` for `tj-48879`. */
export function parseSongId(songId: string): { brand: string; number: string } {
  const [prefix = '', number = ''] = songId.split('-');
  return { brand: prefix.toUpperCase(), number };
}

/** Returns the title without its subtitle, series, guests and version marker. */
export function getMainTitle(song: Pick<Song, 'title' | 'mainTitle'>): string {
  return song.mainTitle ?? song.title;
}
