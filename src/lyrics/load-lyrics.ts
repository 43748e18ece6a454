import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import { getLyrics } from '../api/generated/sdk.gen';
import { readResponse } from '../api/read-response';
import { logError } from '../logging/logger';
import type { Services } from '../services/services';
import { areLyricsExpired, readLyrics, writeLyrics, type StoredLyrics } from './lyrics-storage';

export type LyricsDependencies = Pick<Services, 'apiClient' | 'keyValueStorage'>;

export async function fetchLyrics(
  apiClient: ApiClient,
  songId: string,
  signal?: AbortSignal,
): Promise<StoredLyrics> {
  const fetchedAt = new Date().toISOString();
  try {
    const { lyrics } = await readResponse(
      getLyrics({ client: apiClient, signal, path: { songId } }),
    );
    return { lyrics, fetchedAt };
  } catch (error) {
    if (hasHttpStatus(error, 404)) {
      return { lyrics: null, fetchedAt };
    }
    throw error;
  }
}

/**
 * Returns the lyrics of `songId`, or `null` if the server has none.
 * Throws if the request fails and the device has neither pinned nor unexpired lyrics.
 */
export async function loadLyrics(
  { apiClient, keyValueStorage }: LyricsDependencies,
  songId: string,
): Promise<string | null> {
  const stored = await readLyrics(keyValueStorage, songId);
  const isUsable = stored !== null && (stored.isPinned || !areLyricsExpired(stored));
  // A stored `null` is requested again, because the lyrics may have been imported since.
  if (isUsable && stored.lyrics !== null) {
    return stored.lyrics;
  }
  try {
    const fetched = await fetchLyrics(apiClient, songId);
    const isPinned = stored?.isPinned ?? false;
    await writeLyrics(keyValueStorage, songId, { ...fetched, isPinned }).catch(logError);
    return fetched.lyrics;
  } catch (error) {
    if (isUsable) {
      return stored.lyrics;
    }
    throw error;
  }
}
