import { logError } from '../logging/logger';
import { runInTimeSlices, type Steps } from '../services/time-slice';
import type { ResolvedSong } from '../songs/resolve-saved-song';
import type { SongSummary } from '../songs/song';
import { getSongKey } from '../songs/song-identity';
import { createTaskQueue } from '../storage/task-queue';
import { fetchLyrics, readSongLyrics, updateEntry, type LyricsDependencies } from './load-lyrics';
import {
  areLyricsExpired,
  removeExpiredLyrics,
  updatePins,
  writeLyricsEntry,
} from './lyrics-storage';

// Limits the load on the server, since a restored backup can need 2,000 requests.
const REQUEST_INTERVAL_MS = 250;

interface PinOptions {
  canDownload: boolean;
  /** Stops the work that remains. */
  signal: AbortSignal;
}

/**
 * Makes the result of `resolveSongs` the pinned set, and downloads the lyrics of those in the
 * catalog. A failure stops the downloads, and the next call continues them.
 */
type PinLyrics = (resolveSongs: Steps<ResolvedSong[]>, options: PinOptions) => Promise<void>;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

function getPinKey(song: SongSummary): string {
  return `${song.id}/${getSongKey(song)}`;
}

function listSongs(results: ResolvedSong[], status: ResolvedSong['status']): SongSummary[] {
  return results.filter(result => result.status === status).map(({ song }) => song);
}

export function createLyricsPinner({
  apiClient,
  keyValueStorage: storage,
}: LyricsDependencies): PinLyrics {
  const enqueueTask = createTaskQueue();
  // Songs whose pinned lyrics were checked since launch. A later call reads only the other songs.
  let checkedKeys = new Set<string>();
  let hasRemovedExpiredLyrics = false;

  async function updateStorage(songs: readonly SongSummary[]): Promise<void> {
    checkedKeys = new Set(songs.map(getPinKey).filter(key => checkedKeys.has(key)));
    await updatePins(storage, songs);
    if (!hasRemovedExpiredLyrics) {
      hasRemovedExpiredLyrics = true;
      await removeExpiredLyrics(storage);
    }
  }

  async function downloadLyrics(results: ResolvedSong[], signal: AbortSignal): Promise<void> {
    const removedSongIds = new Set(listSongs(results, 'removed').map(song => song.id));
    const songs = listSongs(results, 'available').filter(song => !checkedKeys.has(getPinKey(song)));
    let isFirstRequest = true;
    for (const song of songs) {
      if (signal.aborted) {
        return;
      }
      // A number has one pinned value. If two favorites share a reassigned number, the removed song
      // keeps it, because only the lyrics of the other can be downloaded again.
      const canPin = !removedSongIds.has(song.id);
      const storedEntry = await readSongLyrics(storage, song);
      if (!storedEntry || areLyricsExpired(storedEntry) || (canPin && !storedEntry.isPinned)) {
        if (!isFirstRequest) {
          await waitForDelay(REQUEST_INTERVAL_MS);
        }
        isFirstRequest = false;
        const entry = updateEntry(storedEntry, await fetchLyrics(apiClient, song, signal));
        await writeLyricsEntry(storage, song.id, { ...entry, isPinned: entry.isPinned || canPin });
      }
      checkedKeys.add(getPinKey(song));
    }
  }

  return (resolveSongs, { canDownload, signal }) =>
    enqueueTask(async () => {
      try {
        const results = await runInTimeSlices(resolveSongs, signal);
        await updateStorage(results.map(({ song }) => song));
        if (canDownload) {
          await downloadLyrics(results, signal);
        }
      } catch (error) {
        if (!signal.aborted) {
          logError(error);
        }
      }
    });
}
