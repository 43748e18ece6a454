import { useEffect, useRef, useState } from 'react';

import { useIsForeground } from '../services/device-status';
import type { PlayerStatus } from '../services/video-player';
import type { VideoRef } from '../services/video-search';
import { useVideos } from './VideosProvider';

const LOAD_TIMEOUT_MS = 15_000;

export interface Playback {
  video: VideoRef;
  status: PlayerStatus;
  hasError: boolean;
  /** Starts `video`. Passing the current video retries it after a failure. */
  playVideo: (video: VideoRef) => void;
  handleStatusChange: (status: PlayerStatus) => void;
}

/** Tracks the current video. `onVideoStart` is not called again when the same video reloads. */
export function usePlayback(initialVideo: VideoRef, onVideoStart: () => void): Playback {
  const [video, setVideo] = useState(initialVideo);
  const [status, setStatus] = useState<PlayerStatus>('loading');
  const startedVideoId = useRef<string>(null);
  const setVideoBlocked = useVideos(state => state.setVideoBlocked);
  const isForeground = useIsForeground();

  // An embedded player that cannot be reached reports nothing, and none loads in the background.
  useEffect(() => {
    if (status !== 'loading' || !isForeground) {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, video, isForeground]);

  function playVideo(nextVideo: VideoRef): void {
    setVideo(nextVideo);
    setStatus('loading');
  }

  function handleStatusChange(nextStatus: PlayerStatus): void {
    setStatus(nextStatus);
    if (nextStatus === 'ready' || nextStatus === 'unavailable') {
      setVideoBlocked(video.videoId, nextStatus === 'unavailable');
    }
    if (nextStatus === 'ready' && startedVideoId.current !== video.videoId) {
      startedVideoId.current = video.videoId;
      onVideoStart();
    }
  }

  const hasError = status === 'unavailable' || status === 'failed';
  return { video, status, hasError, playVideo, handleStatusChange };
}
