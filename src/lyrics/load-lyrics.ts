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

/**
 * Requires that `song` changed after the download. Different names alone prove nothing, because
 * the entry of a linked song stores the favorite's spelling, such as `IU` where `song` has `아이유`.
 */
function isNumberReassigned(storedEntry: StoredLyrics, song: LyricsSong): boolean {
  return hasSongChanged(storedEntry, song) && !hasSameTitleOrArtist(storedEntry.song, song);
}

/**
 * Returns the lyrics of the song, or `null` if the server has none.
 * Throws if the request fails and the device has neither pinned nor unexpired lyrics.
 */
export async function loadLyrics(
  { apiClient, keyValueStorage }: LyricsDependencies,
  song: LyricsSong,
): Promise<string | null> {
  const storedEntry = await readLyricsEntry(keyValueStorage, song.id);
  const isUsable =
    storedEntry !== null &&
    (storedEntry.isPinned || !areLyricsExpired(storedEntry)) &&
    !isNumberReassigned(storedEntry, song);
  // An import of lyrics does not change `song.updatedAt`, so `lyrics: null` is requested again.
  if (isUsable && storedEntry.lyrics !== null && !hasSongChanged(storedEntry, song)) {
    return storedEntry.lyrics;
  }
  try {
    const fetchedEntry = await fetchLyrics(apiClient, song);
    const isPinned = storedEntry?.isPinned ?? false;
    await writeLyricsEntry(keyValueStorage, song.id, { ...fetchedEntry, isPinned }).catch(logError);
    return fetchedEntry.lyrics;
  } catch (error) {
    if (isUsable) {
      return storedEntry.lyrics;
    }
    throw error;
  }
}
