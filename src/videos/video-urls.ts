import type { ApiClient } from '../api/api-client';
import type { GetPlayerPageData, RedirectToWatchPageData } from '../api/generated/types.gen';
import type { VideoPlatform } from '../services/video-search';

export function buildPlayerPageUrl(apiClient: ApiClient, videoId: string): string {
  return apiClient.buildUrl<GetPlayerPageData>({
    url: '/videos/{video_id}/player',
    path: { video_id: videoId },
  });
}

export function buildWatchPageUrl(apiClient: ApiClient, videoId: string): string {
  return apiClient.buildUrl<RedirectToWatchPageData>({
    url: '/videos/{video_id}/watch',
    path: { video_id: videoId },
  });
}

export function buildSearchPageUrl(platform: VideoPlatform, query: string): string | undefined {
  return platform.searchPageUrl?.replace('{query}', encodeURIComponent(query));
}
