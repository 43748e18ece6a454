import { z } from 'zod';

import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import { type VideoPlatform, type VideoRef, videoRefSchema } from '../services/video-search';
import { DAY_MS, isExpired, removeExpiredDocuments } from '../storage/cache-expiry';
import { CACHE_KEY_PREFIX } from '../storage/cache-keys';
import { readDocument, writeDocument, type DocumentFormat } from '../storage/stored-document';
import { isOutdated } from './video-platform';

export const VIDEO_CACHE_TTL_MS = 7 * DAY_MS;
const VIDEO_CACHE_KEY_PREFIX = `${CACHE_KEY_PREFIX}videos/`;

const videoCacheSchema = z.object({
  songId: z.string(),
  /** Differs from the song's current query once its number is given to another song. */
  query: z.string(),
  videos: z.array(videoRefSchema),
  fetchedAt: z.iso.datetime(),
});

const VIDEO_CACHE_FORMAT: DocumentFormat<z.infer<typeof videoCacheSchema>> = {
  schemaVersion: 1,
  schema: videoCacheSchema,
};

interface SongSearch {
  songId: string;
  query: string;
  platform?: VideoPlatform;
  searchVideos: () => Promise<VideoRef[]>;
}

/** Returns the song's cached videos, or searches for them. A storage failure is only logged. */
export async function loadSongVideos(
  storage: KeyValueStorage,
  { songId, query, platform, searchVideos }: SongSearch,
): Promise<VideoRef[]> {
  const key = VIDEO_CACHE_KEY_PREFIX + songId;
  const document = await readDocument(storage, key, VIDEO_CACHE_FORMAT).catch(logError);
  if (
    document?.status === 'valid' &&
    document.value.query === query &&
    !isExpired(document.value.fetchedAt, VIDEO_CACHE_TTL_MS) &&
    !document.value.videos.some(video => isOutdated(video, platform))
  ) {
    return document.value.videos;
  }
  const videos = await searchVideos();
  if (videos.length > 0) {
    const cache = { songId, query, videos, fetchedAt: new Date().toISOString() };
    await writeDocument(storage, key, VIDEO_CACHE_FORMAT, cache).catch(logError);
  }
  return videos;
}

export function removeExpiredVideoCaches(storage: KeyValueStorage): Promise<void> {
  return removeExpiredDocuments(storage, {
    keyPrefix: VIDEO_CACHE_KEY_PREFIX,
    format: VIDEO_CACHE_FORMAT,
    ttlMs: VIDEO_CACHE_TTL_MS,
  });
}
