import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsForeground, useIsOnline } from '../services/device-status';
import type { PlayerStatus } from '../services/video-player';
import type { VideoRef } from '../services/video-search';
import type { VideoList } from './use-video-list';
import { findPlayableVideo } from './video-list';
import { useVideos } from './VideosProvider';

const LOAD_TIMEOUT_MS = 15_000;
// A player also reports `ready` for a video that the user leaves at once.
const MIN_PLAY_DURATION_MS = 5_000;

export interface PlayCounter {
  recordPlay: () => void;
  /** The platform blocked the video whose play was recorded last. */
  revokePlay: () => void;
}

export interface Playback {
  /** Undefined until the list has a video. */
  video?: VideoRef;
  /** An `offline` video loads by itself when the connection returns. */
  status: PlayerStatus | 'offline';
  isSuspended: boolean;
  /** The next video of the list that is not known to be blocked. */
  nextVideo?: VideoRef;
  /** Passing the current video retries it after a failure. */
  playVideo: (video: VideoRef) => void;
  handleStatusChange: (status: PlayerStatus) => void;
}

interface PlaybackOptions {
  initialVideo?: VideoRef;
  playCounter: PlayCounter;
  /** The video player is unmounted, as under another screen or an interstitial. */
  isSuspended: boolean;
}

/**
 * Plays `initialVideo`. Without one it plays the list's first playable video, and skips each one
 * that turns out to be blocked until the user selects a video.
 */
export function usePlayback(
  { videos, status: listStatus }: Pick<VideoList, 'videos' | 'status'>,
  { initialVideo, playCounter, isSuspended }: PlaybackOptions,
): Playback {
  const [video, setVideo] = useState(initialVideo);
  const [playerStatus, setPlayerStatus] = useState<PlayerStatus>('loading');
  const [isUserSelection, setIsUserSelection] = useState(initialVideo !== undefined);
  const { blockedVideos, setVideoBlocked } = useVideos(state => state);
  const isOnline = useIsOnline();
  const isActive = useIsForeground() && !isSuspended;
  const nextVideo = findPlayableVideo(videos, blockedVideos, video?.videoId);
  // If all are in `blockedVideos`, the first is tried again, because that entry can be outdated.
  const firstVideo = nextVideo ?? (listStatus === 'pending' ? undefined : videos[0]);

  function loadVideo(videoToLoad: VideoRef): void {
    setVideo(videoToLoad);
    setPlayerStatus('loading');
  }

  if (!video && firstVideo) {
    loadVideo(firstVideo);
  } else if (playerStatus === 'unavailable' && !isUserSelection && nextVideo) {
    loadVideo(nextVideo);
  } else if (playerStatus === 'failed' && !isOnline) {
    setPlayerStatus('loading');
  }
  const status = playerStatus === 'loading' && !isOnline ? 'offline' : playerStatus;

  // An embedded player that cannot be reached reports nothing, and none loads in the background.
  useEffect(() => {
    if (!video || status !== 'loading' || !isActive) {
      return undefined;
    }
    const timer = setTimeout(() => setPlayerStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, video, isActive]);

  const countedVideo = useRef<VideoRef>(undefined);
  const recordPlay = useEffectEvent(playCounter.recordPlay);
  useEffect(() => {
    if (status !== 'ready' || !isActive || countedVideo.current === video) {
      return undefined;
    }
    const timer = setTimeout(() => {
      countedVideo.current = video;
      recordPlay();
    }, MIN_PLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status, video, isActive]);

  function handleStatusChange(nextStatus: PlayerStatus): void {
    setPlayerStatus(nextStatus);
    if (video && (nextStatus === 'ready' || nextStatus === 'unavailable')) {
      setVideoBlocked(video.videoId, nextStatus === 'unavailable');
    }
    if (nextStatus === 'unavailable' && countedVideo.current === video) {
      countedVideo.current = undefined;
      playCounter.revokePlay();
    }
  }

  function playVideo(selectedVideo: VideoRef): void {
    setIsUserSelection(true);
    loadVideo(selectedVideo);
  }

  return { video, status, isSuspended, nextVideo, playVideo, handleStatusChange };
}
