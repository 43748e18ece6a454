import type { Performer, Song as ApiSong } from '../api/generated/types.gen';
import type { SavedSong } from './saved-song';

export type { Performer };

/** One number on one brand. The server derives its fields; see docs/import.md. */
export interface Song extends Omit<ApiSong, 'workId'> {
  /** Absent in a catalog that release 1.0.0 stored, until the app downloads it again. */
  workId?: string;
}

/** A song to display: a catalog `Song`, or the fields of a `SavedSong` that the catalog lacks. */
export type SongSummary = Partial<Song> &
  Pick<Song, 'id' | 'brand' | 'number' | 'title' | 'artist' | 'equivalentSongs'> & {
    /** The saved song that `resolveSavedSong` was given, if that has another brand or number. */
    resolvedFrom?: SavedSong;
  };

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

/** Returns the lead performer's name, which is the same for credits such as `IU` and `아이유`. */
export function getLeadName(song: Pick<SavedSong, 'artist' | 'performers'>): string {
  return song.performers?.[0]?.name ?? song.artist;
}
