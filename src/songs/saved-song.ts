// The user's data stores these values. A change needs a migration in each format that includes them.

import { z } from 'zod';

const equivalentSongSchema = z.object({
  songId: z.string(),
  brand: z.string(),
  number: z.string(),
});

export const savedSongSchema = z.object({
  songId: z.string(),
  /** A copy of the song's fields, which displays it without the catalog. */
  songSnapshot: z.object({
    brand: z.string(),
    number: z.string(),
    title: z.string(),
    artist: z.string(),
    equivalentSongs: z.array(equivalentSongSchema),
    artworkUrl: z.string().nullish(),
  }),
});

export type SavedSong = z.infer<typeof savedSongSchema>;
export type SongSnapshot = SavedSong['songSnapshot'];
export type EquivalentSong = z.infer<typeof equivalentSongSchema>;
