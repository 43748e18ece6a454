// The only conversions between the app's types and the API's. `satisfies` fails to compile when one
// side gains a required field, and `parse` removes the fields that the other side does not know.

import type {
  BackupBlob,
  Favorite as ApiFavorite,
  Folder as ApiFolder,
  PutBackupData,
  SungSong as ApiSungSong,
} from '../api/generated/types.gen';
import { zFavorite, zFolder } from '../api/generated/zod.gen';
import { favoriteSchema, folderSchema, type Favorite, type Folder } from '../favorites/collection';
import { repairFolderReferences } from '../favorites/folder-membership';
import { createSungSong, type SungSong } from '../history/history';
import { createSavedSong } from '../songs/saved-song';
import { createSongMatch, listMatchedSongs, type SongMatch } from '../songs/song-matches';
import type { BackupContent } from './backup-content';

export const BACKUP_VERSION = 1;

function convertFavorite(favorite: Favorite, matches: readonly SongMatch[]): ApiFavorite {
  const songs = listMatchedSongs(matches, favorite.songSnapshot);
  const matchedSongs = songs.length > 0 ? songs : undefined;
  return zFavorite.parse({ ...favorite, matchedSongs } satisfies ApiFavorite);
}

function convertSungSong({ song, performances }: SungSong): ApiSungSong {
  return {
    song: createSavedSong(song),
    performances: performances.map(({ sungAt, night }) => ({ sungAt, night })),
  };
}

function convertApiSungSong({ song, performances }: ApiSungSong): SungSong {
  const sortedPerformances = performances
    .map(({ sungAt, night }) => ({ sungAt, night }))
    .sort((first, second) => first.sungAt - second.sungAt);
  return {
    ...createSungSong(song, sortedPerformances[0]?.sungAt ?? 0),
    performances: sortedPerformances,
  };
}

/** Each favorite carries the user's `matches` of its song. */
export function convertToBackup({
  collection: { folders, favorites },
  matches,
  history,
  highestNote,
}: BackupContent): PutBackupData['body'] {
  return {
    version: BACKUP_VERSION,
    folders: folders.map(folder => zFolder.parse(folder satisfies ApiFolder)),
    favorites: favorites.map(favorite => convertFavorite(favorite, matches)),
    history: history.songs.map(convertSungSong),
    highestNote: highestNote ?? undefined,
  };
}

export function convertFromBackup({
  folders,
  favorites,
  history = [],
  highestNote,
}: BackupBlob): BackupContent {
  return {
    collection: repairFolderReferences({
      folders: folders.map(folder => folderSchema.parse(folder satisfies Folder)),
      favorites: favorites.map(favorite => favoriteSchema.parse(favorite satisfies Favorite)),
    }),
    matches: favorites.flatMap(({ songSnapshot, matchedSongs = [] }) =>
      matchedSongs.map(matchedSong => createSongMatch(songSnapshot, matchedSong)),
    ),
    history: { songs: history.map(convertApiSungSong) },
    highestNote: highestNote ?? null,
  };
}
