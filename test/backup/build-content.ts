import type { BackupContent } from '../../src/backup/backup-content';
import type { FavoritesCollection } from '../../src/favorites/collection';
import type { History } from '../../src/history/history';
import type { VideoRef } from '../../src/services/video-search';
import { createSavedSong } from '../../src/songs/saved-song';
import { buildCollection } from '../favorites/build-collection';
import { buildSong } from '../support/build-song';

export type ContentFields = Partial<Omit<BackupContent, 'collection'> & FavoritesCollection>;

/** Unsorted precedes `folders`. */
export function buildContent({ folders, favorites, ...fields }: ContentFields = {}): BackupContent {
  const collection = buildCollection({ folders, favorites });
  return { collection, matches: [], history: { songs: [] }, highestNote: null, ...fields };
}

export function buildVideoRefs(...videoIds: string[]): VideoRef[] {
  return videoIds.map(videoId => ({
    videoId,
    title: `Video ${videoId}`,
    channel: 'Karaoke',
    thumbnailUrl: '',
    fetchedAt: '2026-12-24T12:00:00Z',
  }));
}

/** The performances have `sungAt` from 0 upward, song after song. */
export function buildLongHistory(songCount: number, performancesPerSong = 1): History {
  const songs = Array.from({ length: songCount }, (_, songIndex) => ({
    id: String(songIndex),
    song: createSavedSong(buildSong({ number: String(songIndex + 1) })),
    performances: Array.from({ length: performancesPerSong }, (_item, index) => ({
      sungAt: songIndex * performancesPerSong + index,
      night: '1970-01-01',
    })),
  }));
  return { songs };
}
