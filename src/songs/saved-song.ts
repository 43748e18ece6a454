// The user's data stores these values. A change needs a migration in each format that includes them.

import { z } from 'zod';

import { buildSongId, type SongSummary } from './song';

const MAX_PERFORMER_COUNT = 16;
const MAX_ALIAS_COUNT = 3;

const equivalentSongSchema = z.object({
  songId: z.string(),
  brand: z.string(),
  number: z.string(),
});

const performerSchema = z.object({
  // `id` must not come first; see `StoredRecord`.
  name: z.string(),
  id: z.string(),
  aliases: z.array(z.string()).optional(),
});

export const savedSongSchema = z.object({
  brand: z.string(),
  number: z.string(),
  title: z.string(),
  artist: z.string(),
  equivalentSongs: z.array(equivalentSongSchema),
  artworkUrl: z.string().nullish(),
  /** Absent, with the fields below, in a song that release 1.0.0 saved. */
  workId: z.string().optional(),
  mainTitle: z.string().optional(),
  subtitle: z.string().optional(),
  series: z.string().optional(),
  versionLabel: z.string().optional(),
  koreanTitle: z.string().optional(),
  performers: z.array(performerSchema).optional(),
});

/** A copy of one listing, which displays it without the catalog. A catalog `Song` also fits. */
export type SavedSong = z.infer<typeof savedSongSchema>;

export function getSongId({ brand, number }: Pick<SavedSong, 'brand' | 'number'>): string {
  return buildSongId(brand, number);
}

/** Returns the ID of `song` and those of its links. */
export function listSongIds(song: SavedSong): string[] {
  return [getSongId(song)].concat(song.equivalentSongs.map(link => link.songId));
}

/** Returns the song that the user saved on another brand, if `song` stands for one, or else `song`. */
export function getSourceSong(song: SavedSong | SongSummary): SavedSong {
  const source = 'resolvedFrom' in song ? song.resolvedFrom : undefined;
  return source && source.brand !== song.brand ? source : song;
}

/** Returns the value to store for `song`. Equal songs serialize identically. */
export function createSavedSong(song: SavedSong | SongSummary): SavedSong {
  const source = getSourceSong(song);
  return {
    brand: source.brand,
    number: source.number,
    title: source.title,
    artist: source.artist,
    equivalentSongs: source.equivalentSongs.map(({ songId, brand, number }) => ({
      songId,
      brand,
      number,
    })),
    artworkUrl: source.artworkUrl ?? undefined,
    workId: source.workId,
    mainTitle: source.mainTitle,
    subtitle: source.subtitle,
    series: source.series,
    versionLabel: source.versionLabel,
    koreanTitle: source.koreanTitle,
    performers: source.performers?.slice(0, MAX_PERFORMER_COUNT).map(({ name, id, aliases }) => ({
      name,
      id,
      aliases: aliases?.slice(0, MAX_ALIAS_COUNT),
    })),
  };
}

export function createSongSummary(savedSong: SavedSong): SongSummary {
  return { ...savedSong, id: getSongId(savedSong), artworkUrl: savedSong.artworkUrl ?? undefined };
}
