// The only conversions between the app's types and the API's. `satisfies` fails to compile when one
// side gains a required field, and `parse` removes the fields that the other side does not know.

import type {
  BackupBlob,
  Favorite as ApiFavorite,
  Folder as ApiFolder,
  PutBackupData,
} from '../api/generated/types.gen';
import { zFavorite, zFolder } from '../api/generated/zod.gen';
import {
  favoriteSchema,
  folderSchema,
  type Favorite,
  type FavoritesCollection,
  type Folder,
} from '../favorites/collection';
import { repairFolderReferences } from '../favorites/folder-membership';
import { createSongMatch, listMatchedSongs, type SongMatch } from '../songs/song-matches';

export const BACKUP_VERSION = 1;

function convertFavorite(favorite: Favorite, matches: readonly SongMatch[]): ApiFavorite {
  const songs = listMatchedSongs(matches, favorite.songSnapshot);
  const matchedSongs = songs.length > 0 ? songs : undefined;
  return zFavorite.parse({ ...favorite, matchedSongs } satisfies ApiFavorite);
}

/** Each favorite carries the user's `matches` of its song. */
export function convertToBackup(
  { folders, favorites }: FavoritesCollection,
  matches: readonly SongMatch[],
): PutBackupData['body'] {
  return {
    version: BACKUP_VERSION,
    folders: folders.map(folder => zFolder.parse(folder satisfies ApiFolder)),
    favorites: favorites.map(favorite => convertFavorite(favorite, matches)),
  };
}

export function convertFromBackup({ folders, favorites }: BackupBlob): FavoritesCollection {
  return repairFolderReferences({
    folders: folders.map(folder => folderSchema.parse(folder satisfies Folder)),
    favorites: favorites.map(favorite => favoriteSchema.parse(favorite satisfies Favorite)),
  });
}

export function convertMatchesFromBackup({ favorites }: BackupBlob): SongMatch[] {
  return favorites.flatMap(({ songSnapshot, matchedSongs = [] }) =>
    matchedSongs.map(matchedSong => createSongMatch(songSnapshot, matchedSong)),
  );
}
