import { addPerformances, removePerformances } from '../history/history';
import { addSongMatches, listMatchedSongs, type SongMatch } from '../songs/song-matches';
import { countPerformances, limitHistory, type BackupContent } from './backup-content';
import { mergeCollections, type CollectionConflicts } from './merge-collections';

export interface MergeConflicts extends CollectionConflicts {
  /** The backup's highest note, if the phone keeps another. */
  highestNote: number | null;
  /** The oldest performances, which stay on the phone but exceed the limits of a backup. */
  excessPerformanceCount: number;
}

export interface ContentMerge {
  content: BackupContent;
  conflicts: MergeConflicts;
}

/** A song keeps the match that it has on a brand. */
function mergeMatches(matches: SongMatch[], otherMatches: SongMatch[]): SongMatch[] {
  const additions = otherMatches.filter(
    ({ song, matchedSong }) =>
      !listMatchedSongs(matches, song).some(({ brand }) => brand === matchedSong.brand),
  );
  return addSongMatches({ matches }, additions).matches;
}

/** Implements "Keep both". Where only one value fits, it is that of `phone`. */
export function mergeContent(
  phone: BackupContent,
  backup: BackupContent,
  generateId: () => string,
): ContentMerge {
  const { collection, conflicts } = mergeCollections(
    phone.collection,
    backup.collection,
    generateId,
  );
  const history = addPerformances(
    phone.history,
    removePerformances(backup.history, phone.history.songs).songs,
  );
  const highestNote = phone.highestNote ?? backup.highestNote;
  return {
    content: {
      collection,
      matches: mergeMatches(phone.matches, backup.matches),
      history,
      highestNote,
    },
    conflicts: {
      ...conflicts,
      highestNote: backup.highestNote === highestNote ? null : backup.highestNote,
      excessPerformanceCount: countPerformances(history) - countPerformances(limitHistory(history)),
    },
  };
}
