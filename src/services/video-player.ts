import type { ComponentType } from 'react';

/** `unavailable` means that the platform blocked or removed the video; `failed`, a load error. */
export type PlayerStatus = 'loading' | 'ready' | 'unavailable' | 'failed';

export interface VideoPlayerProps {
  /** The server's player page for one video. */
  pageUrl: string;
  onStatusChange: (status: PlayerStatus) => void;
}

/** Fills its parent, starts playing when it mounts, and stops when it unmounts. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;

/** Returns whether `message` is one of the two statuses that the player page posts. */
export function isPlayerPageMessage(message: unknown): message is 'ready' | 'unavailable' {
  return message === 'ready' || message === 'unavailable';
}
