import type { Favorite, Folder } from '../favorites/collection';
import { hasSavedVideo } from '../favorites/favorite-operations';
import { findNamesake } from '../favorites/merge-folders';
import { removePerformances, type History } from '../history/history';
import { getSongId } from '../songs/saved-song';
import { listMatchedSongs } from '../songs/song-matches';
import { countPerformances, type BackupContent } from './backup-content';
import { createCounterpartLookup } from './merge-collections';

// An unconfirmed upload must not remove this many records of a kind, nor most of them.
const LARGE_LOSS_COUNTS = { favorites: 10, folders: 3, performances: 50 };

/** What one side has and the other lacks, which is lost if the other replaces it. */
export interface Difference {
  favorites: Favorite[];
  /** Songs of both sides that have a folder, key, memo, video or match only on this one. */
  editedFavorites: Favorite[];
  folders: Folder[];
  history: History;
  highestNote: number | null;
}

/** Returns what `content` has and `other` lacks. The order of songs and folders does not count. */
export function findDifference(content: BackupContent, other: BackupContent): Difference {
  const { folders, favorites } = content.collection;
  const findCounterpart = createCounterpartLookup(other.collection.favorites);
  const namesakeIds = new Map(
    folders.map(folder => [folder.id, findNamesake(other.collection.folders, folder)?.id]),
  );

  function hasOwnDetails(favorite: Favorite, counterpart: Favorite): boolean {
    const otherMatchIds = listMatchedSongs(other.matches, counterpart.songSnapshot).map(getSongId);
    return (
      favorite.folderIds.some(id => !counterpart.folderIds.includes(namesakeIds.get(id) ?? '')) ||
      (favorite.keyOffset !== 0 && favorite.keyOffset !== counterpart.keyOffset) ||
      !counterpart.memo.includes(favorite.memo) ||
      favorite.savedVideos.some(({ videoId }) => !hasSavedVideo(counterpart, videoId)) ||
      listMatchedSongs(content.matches, favorite.songSnapshot)
        .map(getSongId)
        .some(songId => songId !== counterpart.songId && !otherMatchIds.includes(songId))
    );
  }

  const missingFavorites: Favorite[] = [];
  const editedFavorites: Favorite[] = [];
  for (const favorite of favorites) {
    const counterpart = findCounterpart(favorite);
    if (!counterpart) {
      missingFavorites.push(favorite);
    } else if (hasOwnDetails(favorite, counterpart)) {
      editedFavorites.push(favorite);
    }
  }
  return {
    favorites: missingFavorites,
    editedFavorites,
    folders: folders.filter(({ id }) => namesakeIds.get(id) === undefined),
    history: removePerformances(content.history, other.history.songs),
    highestNote: content.highestNote === other.highestNote ? null : content.highestNote,
  };
}

export function isEmptyDifference(difference: Difference): boolean {
  const { favorites, editedFavorites, folders, history, highestNote } = difference;
  const lists = [favorites, editedFavorites, folders, history.songs];
  return highestNote === null && lists.every(list => list.length === 0);
}

function isLargeShare(lostCount: number, totalCount: number, limit: number): boolean {
  return lostCount >= limit || (lostCount > 1 && lostCount > totalCount / 2);
}

/** Tells whether replacing `backup` with `phone` would remove much of `onlyInBackup`. */
export function isLargeLoss(
  onlyInBackup: Difference,
  backup: BackupContent,
  phone: BackupContent,
): boolean {
  const { favorites, folders } = backup.collection;
  // A renamed folder keeps its ID.
  const deletedFolders = onlyInBackup.folders.filter(
    ({ id }) => !phone.collection.folders.some(folder => folder.id === id),
  );
  return (
    isLargeShare(onlyInBackup.favorites.length, favorites.length, LARGE_LOSS_COUNTS.favorites) ||
    isLargeShare(deletedFolders.length, folders.length, LARGE_LOSS_COUNTS.folders) ||
    isLargeShare(
      countPerformances(onlyInBackup.history),
      countPerformances(backup.history),
      LARGE_LOSS_COUNTS.performances,
    )
  );
}
