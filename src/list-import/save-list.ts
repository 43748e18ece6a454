import {
  getDefaultFolderId,
  MAX_FAVORITE_COUNT,
  MAX_FOLDER_COUNT,
  MAX_MEMO_LENGTH,
  type Favorite,
  type FavoritesCollection,
} from '../favorites/collection';
import { findFavorite } from '../favorites/favorite-lookup';
import { truncateMemo } from '../favorites/favorite-operations';
import { assertWithinLimit } from '../favorites/favorites-error';
import { assignFolders, createEndSortOrderLookup } from '../favorites/folder-membership';
import { findFolderNameError, isSameFolderName } from '../favorites/folder-name';
import { createFolder } from '../favorites/folder-operations';
import { createFavorite } from '../favorites/folder-selection';
import type { RecordIdentity } from '../favorites/record-identity';
import { getNextSortOrder } from '../favorites/sort-order';
import { getSongId, listSongIds, type SavedSong } from '../songs/saved-song';
import type { SongMatch } from '../songs/song-matches';
import type { ListEntry } from './list-entry';

export interface ListSong extends Pick<ListEntry, 'keyOffset' | 'memo' | 'folderName'> {
  song: SavedSong;
  songMatches?: SongMatch[];
}

/** One folder for all songs, or the folders that the list names. */
export type FolderTarget = { folderId: string } | { folderNames: string[] };

/** One song of a list, with every line that gives it. */
interface SongGroup {
  /** Absent for a song that is not a favorite yet. */
  favoriteId?: string;
  /** The first line, whose key and memo a new favorite gets. */
  first: ListSong;
}

export interface SavePlan {
  target: FolderTarget;
  /** The lines to save, in the order of the list. */
  lines: { group: SongGroup; folderName?: string }[];
  /** The distinct songs of `lines`. */
  songCount: number;
  /** The distinct songs that exceed `MAX_FAVORITE_COUNT`. */
  omittedSongCount: number;
  /** The new favorites whose memo exceeds `MAX_MEMO_LENGTH`. */
  truncatedMemoCount: number;
  newFolderNames: string[];
  /** The listed folders that cannot be created. Their songs go to the default folder. */
  omittedFolderNames: string[];
}

function planFolders(
  { folders }: FavoritesCollection,
  folderNames: readonly string[],
): Pick<SavePlan, 'newFolderNames' | 'omittedFolderNames'> {
  const allFolders: { name: string }[] = [...folders];
  const omittedFolderNames: string[] = [];
  for (const name of new Set(folderNames)) {
    const errorCode = findFolderNameError(name, allFolders);
    if (errorCode === null && allFolders.length < MAX_FOLDER_COUNT) {
      allFolders.push({ name });
    } else if (errorCode !== 'name_duplicate') {
      omittedFolderNames.push(name);
    }
  }
  const newFolderNames = allFolders.slice(folders.length).map(({ name }) => name);
  return { newFolderNames, omittedFolderNames };
}

/** Returns what saving `songs` would add to `collection`, and what its limits leave out. */
export function planSave(
  collection: FavoritesCollection,
  songs: readonly ListSong[],
  target: FolderTarget,
  matches: readonly SongMatch[],
): SavePlan {
  const groupsById = new Map<string, SongGroup>();
  const lines = songs.map(listSong => {
    const favoriteId = findFavorite(collection.favorites, listSong.song, matches)?.id;
    const ids = favoriteId === undefined ? listSongIds(listSong.song) : [favoriteId];
    const group = ids.map(id => groupsById.get(id)).find(Boolean) ?? {
      favoriteId,
      first: listSong,
    };
    groupsById.set(favoriteId ?? getSongId(listSong.song), group);
    return { group, folderName: listSong.folderName };
  });
  const groups = [...new Set(groupsById.values())];
  const newGroups = groups.filter(({ favoriteId }) => favoriteId === undefined);
  const freeCount = Math.max(MAX_FAVORITE_COUNT - collection.favorites.length, 0);
  const omittedGroups = new Set(newGroups.slice(freeCount));
  const newMemos = newGroups.slice(0, freeCount).map(({ first }) => first.memo?.trim() ?? '');
  return {
    target,
    lines: lines.filter(({ group }) => !omittedGroups.has(group)),
    songCount: groups.length - omittedGroups.size,
    omittedSongCount: omittedGroups.size,
    truncatedMemoCount: newMemos.filter(memo => memo.length > MAX_MEMO_LENGTH).length,
    ...planFolders(collection, 'folderNames' in target ? target.folderNames : []),
  };
}

/** Returns a function that maps a line's `folderName` to the ID of the folder that gets its song. */
function createFolderFinder(
  { folders }: FavoritesCollection,
  target: FolderTarget,
): (folderName: string | undefined) => string {
  const defaultFolderId = getDefaultFolderId(folders);
  if ('folderId' in target) {
    const exists = folders.some(({ id }) => id === target.folderId);
    return () => (exists ? target.folderId : defaultFolderId);
  }
  const idsByName = new Map<string | undefined, string | undefined>(
    [...new Set(target.folderNames)].map(name => [
      name,
      folders.find(folder => isSameFolderName(folder.name, name))?.id,
    ]),
  );
  return folderName => idsByName.get(folderName) ?? defaultFolderId;
}

/** Appends the songs of `plan` to their folders. A song that is saved already keeps its key and memo. */
export function applySavePlan(
  collection: FavoritesCollection,
  plan: SavePlan,
  createIdentity: () => RecordIdentity,
): FavoritesCollection {
  const withFolders = plan.newFolderNames.reduce(
    (current, name) => createFolder(current, { ...createIdentity(), name }),
    collection,
  );
  const findFolderId = createFolderFinder(withFolders, plan.target);
  const favoritesById = new Map(collection.favorites.map(favorite => [favorite.id, favorite]));
  const newIdsByGroup = new Map<SongGroup, string>();
  const getEndSortOrder = createEndSortOrderLookup(collection.favorites);
  const firstSortOrder = getNextSortOrder(collection.favorites.map(({ sortOrder }) => sortOrder));

  function addFavorite(group: SongGroup): Favorite {
    const { song, keyOffset = 0, memo = '' } = group.first;
    const favorite = createFavorite(song, createIdentity(), firstSortOrder + newIdsByGroup.size);
    newIdsByGroup.set(group, favorite.id);
    return { ...favorite, keyOffset, memo: truncateMemo(memo) };
  }

  for (const [index, { group, folderName }] of plan.lines.entries()) {
    const id = newIdsByGroup.get(group) ?? group.favoriteId ?? '';
    const favorite = favoritesById.get(id) ?? addFavorite(group);
    const folderId = findFolderId(folderName);
    if (!favorite.folderIds.includes(folderId)) {
      const folderIds = [...favorite.folderIds, folderId];
      const sortOrder = getEndSortOrder(folderId) + index;
      favoritesById.set(
        favorite.id,
        assignFolders(favorite, folderIds, () => sortOrder),
      );
    }
  }
  assertWithinLimit('favoriteCount', favoritesById.size);
  return { folders: withFolders.folders, favorites: [...favoritesById.values()] };
}
