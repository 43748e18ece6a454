import { z } from 'zod';

import type { VideoRef } from '../api/generated/types.gen';
import { zVideoRef } from '../api/generated/zod.gen';
import type { SongSummary } from '../catalog/song';
import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import type { Services } from '../services/services';
import { CACHE_KEY_PREFIX } from '../storage/cache-keys';
import { readDocument, writeDocument, type DocumentFormat } from '../storage/stored-document';
import { searchSongVideos } from './video-queries';

const VIDEO_CACHE_TTL_MS = 7 * 24 * 60 * 60 * 1000;
const VIDEO_CACHE_KEY_PREFIX = `${CACHE_KEY_PREFIX}videos/`;

interface VideoCache {
  songId: string;
  videos: VideoRef[];
  fetchedAt: string;
}

const VIDEO_CACHE_FORMAT: DocumentFormat<VideoCache> = {
  schemaVersion: 1,
  schema: z.object({ songId: z.string(), videos: z.array(zVideoRef), fetchedAt: z.iso.datetime() }),
};

export function isWithinVideoCacheTtl(timestamp: string): boolean {
  // The absolute value expires an entry that was written while the clock was far ahead.
  return Math.abs(Date.now() - Date.parse(timestamp)) < VIDEO_CACHE_TTL_MS;
}

async function readFreshVideos(storage: KeyValueStorage, key: string): Promise<VideoRef[] | null> {
  const document = await readDocument(storage, key, VIDEO_CACHE_FORMAT);
  const isFresh = document.status === 'valid' && isWithinVideoCacheTtl(document.value.fetchedAt);
  return isFresh ? document.value.videos : null;
}

/** Returns the cached videos of `song`, or searches for them. A storage failure is only logged. */
export async function loadSongVideos(
  { keyValueStorage, videoSearch }: Pick<Services, 'keyValueStorage' | 'videoSearch'>,
  song: SongSummary,
): Promise<VideoRef[]> {
  const key = VIDEO_CACHE_KEY_PREFIX + song.id;
  const cachedVideos = await readFreshVideos(keyValueStorage, key).catch(logError);
  if (cachedVideos) {
    return cachedVideos;
  }
  const videos = await searchSongVideos(videoSearch, song);
  if (videos.length > 0) {
    const cache = { songId: song.id, videos, fetchedAt: new Date().toISOString() };
    await writeDocument(keyValueStorage, key, VIDEO_CACHE_FORMAT, cache).catch(logError);
  }
  return videos;
}

export async function deleteExpiredVideoCaches(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  for (const key of keys.filter(candidate => candidate.startsWith(VIDEO_CACHE_KEY_PREFIX))) {
    if ((await readFreshVideos(storage, key)) === null) {
      await storage.removeItem(key);
    }
  }
}
