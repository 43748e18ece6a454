import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage';
import { DAY_MS, isExpired, removeExpiredDocuments } from '../storage/cache-expiry';
import { CACHE_KEY_PREFIX } from '../storage/cache-keys';
import { parseDocument, writeDocument, type DocumentFormat } from '../storage/stored-document';
import { updateUserDocument } from '../storage/user-document';

const LYRICS_TTL_MS = 30 * DAY_MS;
const CACHED_KEY_PREFIX = `${CACHE_KEY_PREFIX}lyrics/`;
// Outside CACHE_KEY_PREFIX, so Clear cache keeps these.
const PINNED_KEY_PREFIX = 'pinned-lyrics/';

const storedLyricsSchema = z.object({
  /** `null` records that the server has no lyrics for the song. */
  lyrics: z.string().nullable(),
  fetchedAt: z.iso.datetime(),
  /** The names of the song at `fetchedAt`, to detect that its number now has another song. */
  song: z.object({ title: z.string(), artist: z.string() }),
});

export type StoredLyrics = z.infer<typeof storedLyricsSchema>;

const LYRICS_FORMAT: DocumentFormat<StoredLyrics> = {
  schemaVersion: 1,
  schema: storedLyricsSchema,
  migrations: {},
};

interface LyricsEntry extends StoredLyrics {
  isPinned: boolean;
}

async function listSongIds(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix)).map(key => key.slice(keyPrefix.length));
}

async function moveValue(
  storage: KeyValueStorage,
  sourceKey: string,
  targetKey: string,
): Promise<void> {
  const value = await storage.getItem(sourceKey);
  if (value !== null) {
    await storage.setItem(targetKey, value);
    await storage.removeItem(sourceKey);
  }
}

export function areLyricsExpired({ fetchedAt }: StoredLyrics): boolean {
  return isExpired(fetchedAt, LYRICS_TTL_MS);
}

export async function readLyricsEntry(
  storage: KeyValueStorage,
  songId: string,
): Promise<LyricsEntry | null> {
  const pinnedKey = PINNED_KEY_PREFIX + songId;
  const cachedKey = CACHED_KEY_PREFIX + songId;
  // One read of both keys cannot miss a value that is being moved between them.
  const values = await storage.getMany([pinnedKey, cachedKey]);
  const document = parseDocument(LYRICS_FORMAT, values[pinnedKey] ?? values[cachedKey]);
  return document.status === 'valid'
    ? { ...document.value, isPinned: Boolean(values[pinnedKey]) }
    : null;
}

export function writeLyricsEntry(
  storage: KeyValueStorage,
  songId: string,
  { isPinned, ...storedLyrics }: LyricsEntry,
): Promise<void> {
  // Pinned lyrics can be the only copy, once their song has left the catalog.
  return isPinned
    ? updateUserDocument(storage, PINNED_KEY_PREFIX + songId, LYRICS_FORMAT, () => storedLyrics)
    : writeDocument(storage, CACHED_KEY_PREFIX + songId, LYRICS_FORMAT, storedLyrics);
}

/**
 * Pins the cached lyrics of `songIds` and moves all other pinned lyrics to the cache. They are not
 * deleted, so that undoing the removal of a favorite pins them again without a download.
 */
export async function updatePins(
  storage: KeyValueStorage,
  songIds: ReadonlySet<string>,
): Promise<void> {
  const pinnedSongIds = new Set(await listSongIds(storage, PINNED_KEY_PREFIX));
  for (const songId of await listSongIds(storage, CACHED_KEY_PREFIX)) {
    if (songIds.has(songId) && !pinnedSongIds.has(songId)) {
      await moveValue(storage, CACHED_KEY_PREFIX + songId, PINNED_KEY_PREFIX + songId);
    }
  }
  for (const songId of pinnedSongIds) {
    if (!songIds.has(songId)) {
      await moveValue(storage, PINNED_KEY_PREFIX + songId, CACHED_KEY_PREFIX + songId);
    }
  }
}

export function removeExpiredLyrics(storage: KeyValueStorage): Promise<void> {
  return removeExpiredDocuments(storage, {
    keyPrefix: CACHED_KEY_PREFIX,
    format: LYRICS_FORMAT,
    ttlMs: LYRICS_TTL_MS,
  });
}
