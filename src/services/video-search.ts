import type { VideoRef } from '../api/generated/types.gen';

export interface VideoSearch {
  /** Resolves with at most 10 videos, or rejects if the search is slow, unreachable or refused. */
  search(query: string): Promise<VideoRef[]>;
}
