import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import { getLyrics } from '../api/generated/sdk.gen';
import { readResponse } from '../api/read-response';
import { logError } from '../logging/logger';
import type { Services } from '../services/services';
import {
  areLyricsExpired,
  readLyricsEntry,
  writeLyricsEntry,
  type StoredLyrics,
} from './lyrics-storage';

export type LyricsDependencies = Pick<Services, 'apiClient' | 'keyValueStorage'>;

export interface LyricsSong {
  id: string;
  /** Absent for a favorite's snapshot. */
  updatedAt?: string;
}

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

/** An import can have added lyrics, or given the song's number to another song. */
function needsRevalidation({ lyrics, fetchedAt }: StoredLyrics, updatedAt?: string): boolean {
  const hasSongChanged = updatedAt !== undefined && Date.parse(updatedAt) > Date.parse(fetchedAt);
  return lyrics === null || hasSongChanged;
}

/**
 * Returns the lyrics of the song, or `null` if the server has none.
 * Throws if the request fails and the device has neither pinned nor unexpired lyrics.
 */
export async function loadLyrics(
  { apiClient, keyValueStorage }: LyricsDependencies,
  { id: songId, updatedAt }: LyricsSong,
): Promise<string | null> {
  const stored = await readLyricsEntry(keyValueStorage, songId);
  const isUsable = stored !== null && (stored.isPinned || !areLyricsExpired(stored));
  if (isUsable && !needsRevalidation(stored, updatedAt)) {
    return stored.lyrics;
  }
  try {
    const fetched = await fetchLyrics(apiClient, songId);
    const isPinned = stored?.isPinned ?? false;
    await writeLyricsEntry(keyValueStorage, songId, { ...fetched, isPinned }).catch(logError);
    return fetched.lyrics;
  } catch (error) {
    if (isUsable) {
      return stored.lyrics;
    }
    throw error;
  }
}
