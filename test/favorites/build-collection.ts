import { createHash } from 'node:crypto';

import {
  type Favorite,
  type Folder,
  type FavoritesCollection,
  UNSORTED_FOLDER,
} from '../../src/favorites/collection';
import { createSavedSong } from '../../src/songs/saved-song';
import type { SongSummary } from '../../src/songs/song';
import { buildSong } from '../support/build-song';

const CREATED_AT = '2026-01-01T00:00:00Z';

/** Returns the same UUID for the same `seed`. */
export function buildUuid(seed: string): string {
  const digest = createHash('sha256').update(seed).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Returns a folder whose `id` follows `name` unless it is overridden. */
export function buildFolder(overrides: Partial<Folder> = {}): Folder {
  const { name = 'Duets' } = overrides;
  return {
    id: buildUuid(name),
    name,
    sortOrder: 1,
    isDefault: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns a favorite of `song` in Unsorted, whose order in each folder follows `sortOrder`. */
export function buildFavorite({
  song = buildSong(),
  ...overrides
}: Partial<Favorite> & { song?: SongSummary } = {}): Favorite {
  const { folderIds = [UNSORTED_FOLDER.id], sortOrder = 0, songId = song.id } = overrides;
  return {
    id: buildUuid(songId),
    songId,
    songSnapshot: createSavedSong(song),
    folderIds,
    folderSortOrders: Object.fromEntries(folderIds.map(folderId => [folderId, sortOrder])),
    savedVideos: [],
    sortOrder,
    addedAt: CREATED_AT,
    keyOffset: 0,
    memo: '',
    ...overrides,
  };
}

/** Returns a collection of Unsorted followed by `folders`. */
export function buildCollection({
  folders = [],
  favorites = [],
}: Partial<FavoritesCollection> = {}): FavoritesCollection {
  return { folders: [UNSORTED_FOLDER, ...folders], favorites };
}

/** Returns folders named `Folder 1` to `Folder <folderCount>`. */
export function buildFolders(folderCount: number): Folder[] {
  return Array.from({ length: folderCount }, (_, index) =>
    buildFolder({ name: `Folder ${index + 1}`, sortOrder: index + 1 }),
  );
}

/** Returns favorites titled `Song 1` to `Song <favoriteCount>`, numbered from 100001. */
export function buildFavorites(
  favoriteCount: number,
  overrides: Partial<Favorite> = {},
): Favorite[] {
  return Array.from({ length: favoriteCount }, (_, index) => {
    const song = buildSong({ number: String(100_001 + index), title: `Song ${index + 1}` });
    return buildFavorite({ song, sortOrder: index, ...overrides });
  });
}
