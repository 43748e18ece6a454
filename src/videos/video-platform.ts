import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import type { VideoPlatform, VideoRef, VideoSearch } from '../services/video-search';
import { DAY_MS, isExpired } from '../storage/cache-expiry';

export function getPlatformQueryOptions(videoSearch: VideoSearch) {
  return queryOptions({
    queryKey: ['videoPlatform'],
    queryFn: () => videoSearch.getPlatform(),
    staleTime: DAY_MS,
    gcTime: Infinity,
  });
}

/** Returns `undefined` until the server has described the platform. */
export function useVideoPlatform(): VideoPlatform | undefined {
  return useQuery(getPlatformQueryOptions(useServices().videoSearch)).data;
}

/** Returns whether the platform's terms require a new copy of the title and thumbnail of `video`. */
export function isOutdated(video: VideoRef, platform: VideoPlatform | undefined): boolean {
  return platform !== undefined && isExpired(video.fetchedAt, platform.maxAgeDays * DAY_MS);
}
