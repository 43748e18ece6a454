import {
  getSortOrderInFolder,
  type Favorite,
  type FavoritesCollection,
} from '../favorites/collection';
import type { History, SungSong } from '../history/history';
import { getSongId } from '../songs/saved-song';
import { listMatchedSongs, type SongMatch } from '../songs/song-matches';
import { hashText } from '../storage/hash-text';

// The server's limits. With them, the longest history takes about a third of the 12 MB of a backup.
export const MAX_PERFORMANCE_COUNT = 25_000;
export const MAX_SUNG_SONG_COUNT = 8_000;

/** What a backup carries, whether it is on the phone or in the backup. */
export interface BackupContent {
  collection: FavoritesCollection;
  matches: SongMatch[];
  history: History;
  highestNote: number | null;
}

export function countPerformances({ songs }: History): number {
  return songs.reduce((count, record) => count + record.performances.length, 0);
}

/** Returns the latest part of `history` that fits in a backup, which is usually `history` itself. */
export function limitHistory(history: History): History {
  if (
    history.songs.length <= MAX_SUNG_SONG_COUNT &&
    countPerformances(history) <= MAX_PERFORMANCE_COUNT
  ) {
    return history;
  }
  const latestFirst = history.songs
    .flatMap(record => record.performances.map(({ sungAt }) => ({ record, sungAt })))
    .sort((first, second) => second.sungAt - first.sungAt);
  const keptCounts = new Map<SungSong, number>();
  for (const { record } of latestFirst.slice(0, MAX_PERFORMANCE_COUNT)) {
    if (keptCounts.has(record) || keptCounts.size < MAX_SUNG_SONG_COUNT) {
      keptCounts.set(record, (keptCounts.get(record) ?? 0) + 1);
    }
  }
  const songs = Array.from(keptCounts, ([record, keptCount]) => ({
    ...record,
    performances: record.performances.slice(-keptCount),
  }));
  return { songs };
}

function describeFavorite(favorite: Favorite, matches: SongMatch[]): string {
  return [
    favorite.id,
    favorite.folderIds.map(id => id + getSortOrderInFolder(favorite, id)).sort(),
    favorite.keyOffset,
    favorite.memo,
    favorite.savedVideos.map(video => video.videoId),
    listMatchedSongs(matches, favorite.songSnapshot).map(getSongId).sort(),
  ].join('/');
}

/**
 * Returns a text that changes with each edit that a backup would carry. It ignores the order of
 * records, and what the app refreshes by itself: song snapshots and video titles.
 */
export function hashContent({ collection, matches, history, highestNote }: BackupContent): string {
  const sections = [
    collection.folders.map(({ id, name, sortOrder }) => [id, name, sortOrder].join('/')),
    collection.favorites.map(favorite => describeFavorite(favorite, matches)),
    limitHistory(history).songs.map(record => record.performances.map(item => item.sungAt).join()),
  ];
  const sectionHashes = sections.map(lines => {
    const text = lines.sort().join('\n');
    return `${text.length}:${hashText(text)}`;
  });
  return [...sectionHashes, highestNote].join('/');
}
