import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../services/key-value-storage';
import { createSavedSong, getSongId, savedSongSchema, type SavedSong } from '../songs/saved-song';
import { isSameSong } from '../songs/song-identity';
import { defineListTable, type CollectionFormat } from '../storage/collection-format';
import { createCollectionStore, type CollectionState } from '../storage/collection-store';

const MAX_RECENT_SONG_COUNT = 10;

const recentSongSchema = z.object({ id: z.string(), song: savedSongSchema });

/** The songs that the user looked up, latest first. */
export interface RecentSongs {
  songs: z.infer<typeof recentSongSchema>[];
}

const RECENT_SONGS_FORMAT: CollectionFormat<RecentSongs> = {
  tables: { songs: defineListTable('recent-songs/list', recentSongSchema) },
  damageNoticeKey: 'recent-songs/damage-notice',
};

export function removeRecentSong({ songs }: RecentSongs, song: SavedSong): RecentSongs {
  const id = getSongId(song);
  return { songs: songs.filter(record => record.id !== id && !isSameSong(record.song, song)) };
}

export function addRecentSong(recentSongs: RecentSongs, song: SavedSong): RecentSongs {
  const record = { id: getSongId(song), song: createSavedSong(song) };
  const { songs } = removeRecentSong(recentSongs, song);
  return { songs: [record, ...songs].slice(0, MAX_RECENT_SONG_COUNT) };
}

export type RecentSongsState = CollectionState<RecentSongs>;

export function createRecentSongsStore(storage: KeyValueStorage): StoreApi<RecentSongsState> {
  return createCollectionStore(storage, RECENT_SONGS_FORMAT, ({ before }) => before);
}
