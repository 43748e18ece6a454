import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { ApiError } from '../api/api-error';
import { useSavedVideos } from '../favorites/FavoritesProvider';
import { useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import type { VideoRef } from '../services/video-search';
import { useSavedVideoRefresh } from './use-saved-video-refresh';
import { useVideoQuery } from './use-video-query';
import { loadSongVideos } from './video-cache';
import { findPlayableVideo, mergeVideos } from './video-list';
import { useVideoPlatform } from './video-platform';
import { getKaraokeSong, type VideoSource } from './video-source';
import { useVideos } from './VideosProvider';

// Applies to results in memory. `loadSongVideos` applies the stored cache's 7 days.
const STALE_TIME_MS = 5 * 60 * 1000;

/**
 * `deferred`: the daily budget is low, so the search waits for a tap. `limited`: the budget or the
 * client's quota is used up. `down`: our server or the platform answered with an error.
 */
export type SearchFailure = 'offline' | 'unreachable' | 'deferred' | 'limited' | 'down';

export interface VideoList {
  query: string;
  /** The videos that were saved when the caller mounted, followed by the search results. */
  videos: VideoRef[];
  status: 'pending' | 'success' | SearchFailure;
  /** Searches with `isAutomatic: false`, which a low budget does not refuse. */
  searchOnTap: () => void;
}

function classifyError(error: Error): SearchFailure {
  if (!(error instanceof ApiError) || error.kind !== 'http') {
    return 'unreachable';
  }
  if (error.code === 'video_budget_low') {
    return 'deferred';
  }
  return error.status === 429 ? 'limited' : 'down';
}

interface VideoListOptions {
  /** The user did not ask for these videos. */
  isAutomatic: boolean;
  /** Searches only if no saved video can play. */
  isSearchOptional?: boolean;
  /** Delays the search. */
  isSuspended?: boolean;
}

/** The caller must remount for another `source`. */
export function useVideoList(
  source: VideoSource,
  { isAutomatic, isSearchOptional = false, isSuspended = false }: VideoListOptions,
): VideoList {
  const { keyValueStorage, videoSearch } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const platform = useVideoPlatform();
  const song = getKaraokeSong(source);
  const savedVideos = useSavedVideos(song);
  // A bookmark must not move its row, or a second tap would toggle another video.
  const [pinnedVideos] = useState(savedVideos);
  const { query, isQueryFinal } = useVideoQuery(source);
  const queryKey = ['videos', query];
  const isSearchSkipped = useVideos(
    ({ blockedVideos }) =>
      isSearchOptional && findPlayableVideo(pinnedVideos, blockedVideos) !== undefined,
  );

  function loadVideos(options: { isAutomatic: boolean }): Promise<VideoRef[]> {
    const searchVideos = () => videoSearch.search(query, options);
    return song
      ? loadSongVideos(keyValueStorage, { songId: song.id, query, platform, searchVideos })
      : searchVideos();
  }

  function searchOnTap(): void {
    const queryFn = () => loadVideos({ isAutomatic: false });
    queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
  }

  const {
    data: results,
    error,
    isFetching,
  } = useQuery({
    queryKey,
    queryFn: () => loadVideos({ isAutomatic }),
    enabled: isQueryFinal && !isSearchSkipped && !isSuspended,
    staleTime: ({ state }) => (state.data?.length ? STALE_TIME_MS : 0),
    refetchOnReconnect: ({ state }) => !state.data?.length,
  });

  function getStatus(): VideoList['status'] {
    if (!isOnline) {
      return 'offline';
    }
    // A failed refetch does not hide loaded results.
    if (results?.length || isSearchSkipped) {
      return 'success';
    }
    if (isFetching || isSuspended) {
      return 'pending';
    }
    if (error) {
      return classifyError(error);
    }
    return results ? 'success' : 'pending';
  }

  const status = getStatus();
  useSavedVideoRefresh(song, results, status !== 'pending');

  // A tap can join the automatic search of another screen, which the server then refuses.
  const repeatDeferredSearch = useEffectEvent(searchOnTap);
  useEffect(() => {
    if (status === 'deferred' && !isAutomatic && !isSuspended) {
      repeatDeferredSearch();
    }
  }, [status, isAutomatic, isSuspended]);

  // Results are withheld offline, because none of them can play.
  const videos = mergeVideos(pinnedVideos, (isOnline && results) || [], savedVideos);
  return { query, videos, status, searchOnTap };
}
