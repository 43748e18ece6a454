import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import { getLyrics } from '../api/generated/sdk.gen';
import { readResponse } from '../api/read-response';
import { hasSameTitleOrArtist, type SongIdentity } from '../songs/song-identity';
import { logError } from '../logging/logger';
import type { Services } from '../services/services';
import {
  areLyricsExpired,
  readLyricsEntry,
  writeLyricsEntry,
  type StoredLyrics,
} from './lyrics-storage';

export type LyricsDependencies = Pick<Services, 'apiClient' | 'keyValueStorage'>;

export interface LyricsSong extends SongIdentity {
  id: string;
  /** Absent for a favorite's snapshot. */
  updatedAt?: string;
}

export async function fetchLyrics(
  apiClient: ApiClient,
  { id: songId, title, artist }: LyricsSong,
  signal?: AbortSignal,
): Promise<StoredLyrics> {
  const fetchedAt = new Date().toISOString();
  const song = { title, artist };
  try {
    const { lyrics } = await readResponse(
      getLyrics({ client: apiClient, signal, path: { songId } }),
    );
    return { lyrics, fetchedAt, song };
  } catch (error) {
    if (hasHttpStatus(error, 404)) {
      return { lyrics: null, fetchedAt, song };
    }
    throw error;
  }
}

function hasSongChanged({ fetchedAt }: StoredLyrics, { updatedAt }: LyricsSong): boolean {
  return updatedAt !== undefined && Date.parse(updatedAt) > Date.parse(fetchedAt);
}

/** Names alone are not sufficient: lyrics can be pinned under another brand's spelling of them. */
function isNumberReassigned(stored: StoredLyrics, song: LyricsSong): boolean {
  return hasSongChanged(stored, song) && !hasSameTitleOrArtist(stored.song, song);
}

/**
 * Returns the lyrics of the song, or `null` if the server has none.
 * Throws if the request fails and the device has neither pinned nor unexpired lyrics.
 */
export async function loadLyrics(
  { apiClient, keyValueStorage }: LyricsDependencies,
  song: LyricsSong,
): Promise<string | null> {
  const stored = await readLyricsEntry(keyValueStorage, song.id);
  const isUsable =
    stored !== null &&
    (stored.isPinned || !areLyricsExpired(stored)) &&
    !isNumberReassigned(stored, song);
  // Importing lyrics does not change the song, so a stored `null` is always revalidated.
  if (isUsable && stored.lyrics !== null && !hasSongChanged(stored, song)) {
    return stored.lyrics;
  }
  try {
    const fetched = await fetchLyrics(apiClient, song);
    const isPinned = stored?.isPinned ?? false;
    await writeLyricsEntry(keyValueStorage, song.id, { ...fetched, isPinned }).catch(logError);
    return fetched.lyrics;
  } catch (error) {
    if (isUsable) {
      return stored.lyrics;
    }
    throw error;
  }
}
