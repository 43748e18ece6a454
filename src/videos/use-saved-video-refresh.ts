import { useEffect, useEffectEvent } from 'react';

import { updateSavedVideos } from '../favorites/favorite-operations';
import { useFavorite, useFavorites } from '../favorites/FavoritesProvider';
import { logError } from '../logging/logger';
import { useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import type { VideoRef } from '../services/video-search';
import type { SongSummary } from '../songs/song';
import { isOutdated, useVideoPlatform } from './video-platform';

/**
 * Refreshes the outdated saved videos of `song` once its search has settled: from `results`, or
 * else by a lookup. A video that the platform no longer has stays as the user saved it.
 */
export function useSavedVideoRefresh(
  song: SongSummary | undefined,
  results: VideoRef[] | undefined,
  isSearchSettled: boolean,
): void {
  const { videoSearch } = useServices();
  const platform = useVideoPlatform();
  const isOnline = useIsOnline();
  const favorite = useFavorite(song);
  const applyEdit = useFavorites(state => state.applyEdit);

  async function findCurrentVideo({ videoId }: VideoRef): Promise<VideoRef[]> {
    const result = results?.find(video => video.videoId === videoId);
    if (result) {
      return [result];
    }
    try {
      return platform?.supportsLookup ? [await videoSearch.lookUpVideo(videoId)] : [];
    } catch (error) {
      logError(error);
      return [];
    }
  }

  // `favorite` is not a dependency, because the rollback of a failed write would repeat the refresh.
  const refreshSavedVideos = useEffectEvent(async () => {
    const outdatedVideos = favorite?.savedVideos.filter(video => isOutdated(video, platform)) ?? [];
    const currentVideos = (await Promise.all(outdatedVideos.map(findCurrentVideo))).flat();
    if (favorite && currentVideos.length > 0) {
      applyEdit(collection => updateSavedVideos(collection, favorite.id, currentVideos));
    }
  });

  useEffect(() => {
    if (platform && isOnline && isSearchSettled) {
      refreshSavedVideos();
    }
  }, [platform, isOnline, isSearchSettled]);
}
