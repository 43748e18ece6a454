import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { isExpired } from '../storage/cache-expiry';
import { CACHE_KEY_PREFIX } from '../storage/cache-keys';
import { readDocument, writeDocument, type DocumentFormat } from '../storage/stored-document';
import { createTaskQueue } from '../storage/task-queue';
import { VIDEO_CACHE_TTL_MS } from './video-cache';

const BLOCKED_VIDEOS_KEY = `${CACHE_KEY_PREFIX}blocked-videos`;

const BLOCKED_VIDEOS_FORMAT: DocumentFormat<[videoId: string, blockedAt: string][]> = {
  schemaVersion: 1,
  schema: z.array(z.tuple([z.string(), z.iso.datetime()])),
};

export interface VideosState {
  /** Maps a `videoId` to the time at which the platform refused to play it. */
  blockedVideos: ReadonlyMap<string, string>;
  /** Replaces `blockedVideos` with the stored entries that have not expired. */
  loadBlockedVideos(): Promise<void>;
  setVideoBlocked(videoId: string, isBlocked: boolean): Promise<void>;
}

/** The actions log storage errors and never reject: without its entry, a video is tried again. */
export function createVideosStore(storage: KeyValueStorage): StoreApi<VideosState> {
  const enqueueTask = createTaskQueue();

  return createStore<VideosState>((setState, getState) => ({
    blockedVideos: new Map(),

    loadBlockedVideos: () =>
      enqueueTask(async () => {
        const document = await readDocument(storage, BLOCKED_VIDEOS_KEY, BLOCKED_VIDEOS_FORMAT);
        const entries = (document.status === 'valid' ? document.value : []).filter(
          ([, blockedAt]) => !isExpired(blockedAt, VIDEO_CACHE_TTL_MS),
        );
        setState({ blockedVideos: new Map(entries) });
      }).catch(logError),

    setVideoBlocked: (videoId, isBlocked) =>
      enqueueTask(async () => {
        const blockedVideos = new Map(getState().blockedVideos);
        if (isBlocked) {
          blockedVideos.set(videoId, new Date().toISOString());
        } else if (!blockedVideos.delete(videoId)) {
          return;
        }
        setState({ blockedVideos });
        await writeDocument(storage, BLOCKED_VIDEOS_KEY, BLOCKED_VIDEOS_FORMAT, [...blockedVideos]);
      }).catch(logError),
  }));
}
