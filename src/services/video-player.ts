import type { ComponentType } from 'react';

/** `unavailable` means that the platform blocked or removed the video; `failed`, a load error. */
export type PlayerStatus = 'loading' | 'ready' | 'unavailable' | 'failed';

interface PlayerListener {
  onStatusChange: (status: PlayerStatus) => void;
  /** Called once, at the end of the video, if the server's provider file has an `ended_pattern`. */
  onEnded?: () => void;
}

export interface VideoPlayerProps extends PlayerListener {
  /** The server's player page for one video. */
  pageUrl: string;
}

/** Fills its parent, starts playing when it mounts, and stops when it unmounts. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;

/** Passes a message of the player page to `listener`, and ignores any other `message`. */
export function dispatchPlayerMessage(message: unknown, listener: PlayerListener): void {
  if (message === 'ready' || message === 'unavailable' || message === 'failed') {
    listener.onStatusChange(message);
  } else if (message === 'ended') {
    listener.onEnded?.();
  }
}
