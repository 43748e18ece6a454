import { z } from 'zod';

/** Favorites store this value, so a change needs a migration in `FAVORITE_FORMAT`. */
export const videoRefSchema = z.object({
  videoId: z.string(),
  title: z.string(),
  channel: z.string(),
  thumbnailUrl: z.string(),
  fetchedAt: z.iso.datetime({ offset: true }),
});

export type VideoRef = z.infer<typeof videoRefSchema>;

export interface VideoSearch {
  /** Resolves with at most 10 videos, or rejects if the search is slow, unreachable or refused. */
  search(query: string): Promise<VideoRef[]>;
}
