import { z } from 'zod';

import { memoizeByIdentity } from '../services/memoize-by-identity';
import { getNight } from '../services/night';
import { createSavedSong, getSongId, savedSongSchema, type SavedSong } from '../songs/saved-song';
import { indexBySong, type SongIdentity } from '../songs/song-identity';
import type { Versions } from '../storage/revert-records';

// These schemas define stored records. A change needs a migration in history-store.ts.
const performanceSchema = z.object({
  /** In milliseconds since 1970. With its song, it identifies the performance on every phone. */
  sungAt: z.int(),
  /** The result of `getNight` when it was sung, so that a later change of time zone cannot alter it. */
  night: z.iso.date(),
});

export const sungSongSchema = z.object({
  id: z.string(),
  song: savedSongSchema,
  /** Oldest first. */
  performances: z.array(performanceSchema).min(1),
});

export type Performance = z.infer<typeof performanceSchema>;
export type SungSong = z.infer<typeof sungSongSchema>;

/** Each song that the user sang, once, with all its performances. */
export interface History {
  songs: SungSong[];
}

// Rows read the index, so it is built once for each immutable list of songs.
const getSongIndex = memoizeByIdentity((songs: SungSong[]) =>
  indexBySong(songs, record => record.song),
);

/** Returns several records only if an import linked their songs after they were sung. */
export function findSungSongs({ songs }: History, song: SongIdentity): SungSong[] {
  return getSongIndex(songs)(song);
}

/** Returns the performances of `records`, oldest first, and each once. */
export function mergePerformances(records: SungSong[]): Performance[] {
  const performances = records.flatMap(record => record.performances);
  const performancesByTime = new Map(performances.map(item => [item.sungAt, item]));
  return [...performancesByTime.values()].sort((first, second) => first.sungAt - second.sungAt);
}

/** Returns a record of one performance, to pass to `addPerformances`. */
export function createSungSong(song: SavedSong, sungAt: number): SungSong {
  const savedSong = createSavedSong(song);
  return {
    id: `${getSongId(savedSong)}/${sungAt}`,
    song: savedSong,
    performances: [{ sungAt, night: getNight(sungAt) }],
  };
}

/**
 * Returns the union of `history` and `additions`, which can be all the songs of another history.
 * A performance that both have counts once, and a song takes the listing of its last performance.
 */
export function addPerformances(history: History, additions: SungSong[]): History {
  const mergedByOriginal = new Map<SungSong, SungSong>();
  const newSongs: SungSong[] = [];
  for (const addition of additions) {
    const records = findSungSongs(history, addition.song);
    const original = records.find(({ id }) => id === addition.id) ?? records[0];
    if (original) {
      const record = mergedByOriginal.get(original) ?? original;
      const performances = mergePerformances([record, addition]);
      const isLatest = performances.at(-1) === addition.performances.at(-1);
      const song = isLatest ? addition.song : record.song;
      mergedByOriginal.set(original, { id: record.id, song, performances });
    } else {
      newSongs.push(addition);
    }
  }
  const songs = history.songs.map(record => mergedByOriginal.get(record) ?? record);
  return { songs: songs.concat(newSongs) };
}

/** Returns `history` without the performances of `removals`, and without the songs left with none. */
export function removePerformances(history: History, removals: SungSong[]): History {
  const remainingByOriginal = new Map<SungSong, SungSong>();
  for (const removal of removals) {
    const removedTimes = new Set(removal.performances.map(({ sungAt }) => sungAt));
    for (const original of findSungSongs(history, removal.song)) {
      const record = remainingByOriginal.get(original) ?? original;
      const performances = record.performances.filter(({ sungAt }) => !removedTimes.has(sungAt));
      remainingByOriginal.set(original, { ...record, performances });
    }
  }
  const songs = history.songs.map(record => remainingByOriginal.get(record) ?? record);
  return { songs: songs.filter(record => record.performances.length > 0) };
}

function listChangedSongs(history: History, other: History): SungSong[] {
  const otherSongs = new Set(other.songs);
  return history.songs.filter(record => !otherSongs.has(record));
}

/** Reverts single performances, so a later performance of the same song stays. */
export function revertHistoryEdit({ before, after, current }: Versions<History>): History {
  const songsBefore = listChangedSongs(before, after);
  const songsAfter = listChangedSongs(after, before);
  const added = removePerformances({ songs: songsAfter }, songsBefore);
  const removed = removePerformances({ songs: songsBefore }, songsAfter);
  return addPerformances(removePerformances(current, added.songs), removed.songs);
}
