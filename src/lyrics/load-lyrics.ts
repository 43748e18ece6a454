import type { ApiClient } from '../api/api-client';
import { hasHttpStatus } from '../api/api-error';
import { getLyrics } from '../api/generated/sdk.gen';
import { readResponse } from '../api/read-response';
import { logError } from '../logging/logger';
import type { KeyValueStorage } from '../services/key-value-storage';
import type { Services } from '../services/services';
import type { SongSummary } from '../songs/song';
import { isSameWork } from '../songs/song-identity';
import {
  areLyricsExpired,
  readLyricsEntries,
  writeLyricsEntry,
  type LyricsEntry,
  type StoredLyrics,
} from './lyrics-storage';

export type LyricsDependencies = Pick<Services, 'apiClient' | 'keyValueStorage'>;

export async function fetchLyrics(
  apiClient: ApiClient,
  { id: songId, title, artist, workId, versionLabel }: SongSummary,
  signal?: AbortSignal,
): Promise<StoredLyrics> {
  const fetchedAt = new Date().toISOString();
  const song = { title, artist, workId, versionLabel };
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

function hasSongChanged({ fetchedAt }: StoredLyrics, { updatedAt }: SongSummary): boolean {
  return updatedAt !== undefined && Date.parse(updatedAt) > Date.parse(fetchedAt);
}

/** Skips the lyrics of another song that had or has the number of `song`. */
export async function readSongLyrics(
  storage: KeyValueStorage,
  song: SongSummary,
): Promise<LyricsEntry | undefined> {
  const entries = await readLyricsEntries(storage, song.id);
  return entries.find(
    entry =>
      isSameWork(entry.song, song) ||
      // Release 1.0.0 stored the favorite's spelling for a linked song, such as `IU` for `아이유`.
      (entry.song.workId === undefined && song.updatedAt && !hasSongChanged(entry, song)),
  );
}

/**
 * Returns the lyrics of the song, or `null` if there are none. The number of a song that
 * `isRemoved` is not requested, because the server would answer for the song that has it now.
 * Throws if the request fails and the device has neither pinned nor unexpired lyrics.
 */
export async function loadLyrics(
  { apiClient, keyValueStorage }: LyricsDependencies,
  song: SongSummary,
  { isRemoved } = { isRemoved: false },
): Promise<string | null> {
  const storedEntry = await readSongLyrics(keyValueStorage, song);
  if (isRemoved) {
    return storedEntry?.lyrics ?? null;
  }
  const isUsable = storedEntry && (storedEntry.isPinned || !areLyricsExpired(storedEntry));
  // An import of lyrics does not change `song.updatedAt`, so `lyrics: null` is requested again.
  if (isUsable && storedEntry.lyrics !== null && !hasSongChanged(storedEntry, song)) {
    return storedEntry.lyrics;
  }
  try {
    const entry = updateEntry(storedEntry, await fetchLyrics(apiClient, song));
    await writeLyricsEntry(keyValueStorage, song.id, entry).catch(logError);
    return entry.lyrics;
  } catch (error) {
    if (isUsable) {
      return storedEntry.lyrics;
    }
    throw error;
  }
}

/** Pinned lyrics stay when the server has none, such as under the new number of a moved song. */
export function updateEntry(
  storedEntry: LyricsEntry | undefined,
  fetchedLyrics: StoredLyrics,
): LyricsEntry {
  return storedEntry?.isPinned
    ? { ...fetchedLyrics, lyrics: fetchedLyrics.lyrics ?? storedEntry.lyrics, isPinned: true }
    : { ...fetchedLyrics, isPinned: false };
}
