import { useQuery } from '@tanstack/react-query';

import { useSavedVideos } from '../favorites/FavoritesProvider';
import { useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import type { VideoRef } from '../services/video-search';
import { loadSongVideos } from './video-cache';
import { mergeVideos, type VideoSource } from './video-list';
import { buildSongQuery, searchVideosByText } from './video-queries';

// Applies to the copy in memory. `loadSongVideos` applies the stored cache's 7 days.
const STALE_TIME_MS = 5 * 60 * 1000;

export interface VideoList {
  /** The saved videos, followed by the search results once `status` is `success`. */
  videos: VideoRef[];
  status: 'pending' | 'success' | 'error';
  /** Joins or repeats the search. Resolves with its results, or `undefined` if it fails. */
  loadResults: () => Promise<VideoRef[] | undefined>;
}

export function useVideoList({ song, query }: VideoSource): VideoList {
  const services = useServices();
  const isOnline = useIsOnline();
  const savedVideos = useSavedVideos(song);
  const { data, status, refetch } = useQuery({
    queryKey: song ? ['songVideos', song.id, buildSongQuery(song)] : ['videos', query],
    queryFn: () =>
      song ? loadSongVideos(services, song) : searchVideosByText(services.videoSearch, query),
    staleTime: STALE_TIME_MS,
  });

  // Cached results are withheld offline, because none of them can play.
  if (!isOnline) {
    return { videos: savedVideos, status: 'error', loadResults: async () => undefined };
  }
  return {
    videos: mergeVideos(savedVideos, data ?? []),
    status,
    loadResults: async () => (await refetch({ cancelRefetch: false })).data,
  };
}
