import type { SongIdentity } from '../songs/song-identity';
import { logError } from '../logging/logger';
import { createTaskQueue } from '../storage/task-queue';
import { fetchLyrics, type LyricsDependencies } from './load-lyrics';
import {
  areLyricsExpired,
  readLyricsEntry,
  removeExpiredLyrics,
  updatePins,
  writeLyricsEntry,
} from './lyrics-storage';

// Limits the load on the server, since a restored backup can need 2,000 requests.
const REQUEST_INTERVAL_MS = 250;

interface PinOptions {
  canDownload: boolean;
  /** Stops the downloads. */
  signal: AbortSignal;
}

export type SongsById = ReadonlyMap<string, SongIdentity>;

/** Makes `songs` the pinned set. A failure stops the downloads, and the next call continues them. */
type PinLyrics = (songs: SongsById, options: PinOptions) => Promise<void>;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

export function createLyricsPinner({
  apiClient,
  keyValueStorage: storage,
}: LyricsDependencies): PinLyrics {
  const enqueueTask = createTaskQueue();
  // Songs whose pinned lyrics were checked since launch. A later call reads only the other songs.
  let currentSongIds = new Set<string>();
  let hasRemovedExpiredLyrics = false;

  async function updateStorage(songIds: readonly string[]): Promise<void> {
    currentSongIds = new Set(songIds.filter(songId => currentSongIds.has(songId)));
    await updatePins(storage, new Set(songIds));
    if (!hasRemovedExpiredLyrics) {
      hasRemovedExpiredLyrics = true;
      await removeExpiredLyrics(storage);
    }
  }

  async function downloadLyrics(songs: SongsById, signal: AbortSignal): Promise<void> {
    let isFirstRequest = true;
    for (const [songId, song] of [...songs].filter(([id]) => !currentSongIds.has(id))) {
      if (signal.aborted) {
        return;
      }
      const storedEntry = await readLyricsEntry(storage, songId);
      if (!storedEntry?.isPinned || areLyricsExpired(storedEntry)) {
        if (!isFirstRequest) {
          await waitForDelay(REQUEST_INTERVAL_MS);
        }
        isFirstRequest = false;
        const fetchedEntry = await fetchLyrics(apiClient, { ...song, id: songId }, signal);
        // A favorite keeps its lyrics after the song leaves the catalog.
        const entry =
          fetchedEntry.lyrics === null && storedEntry?.lyrics ? storedEntry : fetchedEntry;
        await writeLyricsEntry(storage, songId, { ...entry, isPinned: true });
      }
      currentSongIds.add(songId);
    }
  }

  return (songs, { canDownload, signal }) =>
    enqueueTask(async () => {
      try {
        await updateStorage([...songs.keys()]);
        if (canDownload) {
          await downloadLyrics(songs, signal);
        }
      } catch (error) {
        if (!signal.aborted) {
          logError(error);
        }
      }
    });
}
