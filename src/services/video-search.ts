import { z } from 'zod';

import type { VideoPlatform } from '../api/generated/types.gen';

export type { VideoPlatform };

/** Favorites store this value, so a change needs a migration in `FAVORITE_FORMAT`. */
export const videoRefSchema = z.object({
  videoId: z.string(),
  title: z.string(),
  channel: z.string(),
  thumbnailUrl: z.string(),
  fetchedAt: z.iso.datetime({ offset: true }),
});

export type VideoRef = z.infer<typeof videoRefSchema>;

/** Each method rejects if its request is slow, unreachable or refused. */
export interface VideoSearch {
  /**
   * Resolves with at most 10 videos. `isAutomatic` means that no tap asked for the search, which
   * the server then refuses while the platform's daily budget is low.
   */
  search(query: string, options?: { isAutomatic: boolean }): Promise<VideoRef[]>;
  /** Resolves with the current title and thumbnail. It needs `VideoPlatform.supportsLookup`. */
  lookUpVideo(videoId: string): Promise<VideoRef>;
  getPlatform(): Promise<VideoPlatform>;
}
