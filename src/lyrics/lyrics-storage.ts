import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage';
import type { SongSummary } from '../songs/song';
import { isSameVersion, isSameWork } from '../songs/song-identity';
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
  /** The song at `fetchedAt`. Its number can later belong to another song. */
  song: z.object({
    title: z.string(),
    artist: z.string(),
    workId: z.string().optional(),
    versionLabel: z.string().optional(),
  }),
});

export type StoredLyrics = z.infer<typeof storedLyricsSchema>;

const LYRICS_FORMAT: DocumentFormat<StoredLyrics> = {
  schemaVersion: 2,
  schema: storedLyricsSchema,
  migrations: { 1: lyrics => lyrics },
};

export interface LyricsEntry extends StoredLyrics {
  isPinned: boolean;
}

async function listStoredSongIds(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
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

/** Returns the pinned entry of `songId`, then the cached one. They can be of different songs. */
export async function readLyricsEntries(
  storage: KeyValueStorage,
  songId: string,
): Promise<LyricsEntry[]> {
  const pinnedKey = PINNED_KEY_PREFIX + songId;
  const keys = [pinnedKey, CACHED_KEY_PREFIX + songId];
  // One read of both keys cannot miss a value that is being moved between them.
  const values = await storage.getMany(keys);
  return keys.flatMap(key => {
    const document = parseDocument(LYRICS_FORMAT, values[key]);
    return document.status === 'valid' ? { ...document.value, isPinned: key === pinnedKey } : [];
  });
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

/** Returns the new ID, among `songs`, of the song whose lyrics are pinned under `formerSongId`. */
async function findMovedSongId(
  storage: KeyValueStorage,
  formerSongId: string,
  songs: readonly SongSummary[],
): Promise<string | undefined> {
  const [entry] = songs.length > 0 ? await readLyricsEntries(storage, formerSongId) : [];
  return entry?.lyrics
    ? songs.find(song => isSameWork(entry.song, song) && isSameVersion(entry.song, song))?.id
    : undefined;
}

/**
 * Pins the cached lyrics of `songs` and moves all other pinned lyrics to the cache. They are not
 * deleted, so that undoing the removal of a favorite pins them again without a download.
 */
export async function updatePins(
  storage: KeyValueStorage,
  songs: readonly SongSummary[],
): Promise<void> {
  const songIds = new Set(songs.map(song => song.id));
  const pinnedSongIds = new Set(await listStoredSongIds(storage, PINNED_KEY_PREFIX));
  const cachedSongIds = new Set(await listStoredSongIds(storage, CACHED_KEY_PREFIX));
  const unpinnedSongs = songs.filter(song => !pinnedSongIds.has(song.id));
  for (const { id } of unpinnedSongs.filter(song => cachedSongIds.has(song.id))) {
    await moveValue(storage, CACHED_KEY_PREFIX + id, PINNED_KEY_PREFIX + id);
  }
  for (const songId of [...pinnedSongIds].filter(id => !songIds.has(id))) {
    const newSongId = await findMovedSongId(storage, songId, unpinnedSongs);
    const targetKey = newSongId ? PINNED_KEY_PREFIX + newSongId : CACHED_KEY_PREFIX + songId;
    await moveValue(storage, PINNED_KEY_PREFIX + songId, targetKey);
  }
}

export function removeExpiredLyrics(storage: KeyValueStorage): Promise<void> {
  return removeExpiredDocuments(storage, {
    keyPrefix: CACHED_KEY_PREFIX,
    format: LYRICS_FORMAT,
    ttlMs: LYRICS_TTL_MS,
  });
}
