import type { ApiClient } from '../api/api-client';
import { searchVideos } from '../api/generated/sdk.gen';
import { readResponse } from '../api/read-response';
import { videoRefSchema, type VideoRef, type VideoSearch } from '../services/video-search';

export function createVideoSearch(apiClient: ApiClient): VideoSearch {
  return {
    async search(query) {
      const { videos } = await readResponse(
        searchVideos({ client: apiClient, query: { q: query } }),
      );
      return videos.map(video => videoRefSchema.parse(video satisfies VideoRef));
    },
  };
}
