import type { ApiClient } from '../api/api-client';
import { getVideoMetadata, getVideoPlatform, searchVideos } from '../api/generated/sdk.gen';
import { readResponse } from '../api/read-response';
import { videoRefSchema, type VideoRef, type VideoSearch } from '../services/video-search';

export function createVideoSearch(client: ApiClient): VideoSearch {
  return {
    async search(query, options) {
      const { videos } = await readResponse(
        searchVideos({ client, query: { q: query, automatic: options?.isAutomatic || undefined } }),
      );
      return videos.map(video => videoRefSchema.parse(video satisfies VideoRef));
    },
    async lookUpVideo(videoId) {
      const video = await readResponse(getVideoMetadata({ client, path: { video_id: videoId } }));
      return videoRefSchema.parse(video satisfies VideoRef);
    },
    getPlatform: () => readResponse(getVideoPlatform({ client })),
  };
}
