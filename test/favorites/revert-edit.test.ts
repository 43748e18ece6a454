import { type FavoritesCollection, UNSORTED_FOLDER } from '../../src/favorites/collection';
import { moveToFolder, removeFromFolder, setMemo } from '../../src/favorites/favorite-operations';
import type { CollectionEdit } from '../../src/favorites/favorites-store';
import { createFolder, deleteFolder, renameFolder } from '../../src/favorites/folder-operations';
import { revertEdit } from '../../src/favorites/revert-edit';
import {
  buildCollection,
  buildFavorite,
  buildFavorites,
  buildFolder,
  buildFolders,
  buildUuid,
} from './build-collection';
import {
  BALLADS,
  buildEntry,
  DUETS,
  findFavoriteById,
  LINKED_FAVORITE,
  LINKED_TJ_SONG,
  listFolderNames,
  listTitles,
  SAMPLE_COLLECTION,
} from './sample-collection';

const AFTER_REMOVAL = removeFromFolder(SAMPLE_COLLECTION, buildEntry(LINKED_FAVORITE, BALLADS));
const AFTER_DELETION = deleteFolder(SAMPLE_COLLECTION, BALLADS.id);

function revertAfter(
  after: FavoritesCollection,
  laterEdit: CollectionEdit = current => current,
): FavoritesCollection {
  return revertEdit({ before: SAMPLE_COLLECTION, after, current: laterEdit(after) });
}

describe('revertEdit', () => {
  it('returns a removed song to its position', () => {
    expect(listTitles(revertAfter(AFTER_REMOVAL), BALLADS)).toEqual(['밤편지', '잔소리', '좋니']);
  });

  it('returns a deleted folder to its position', () => {
    expect(listFolderNames(revertAfter(AFTER_DELETION))).toEqual(['Unsorted', 'Ballads', 'Duets']);
  });

  it('returns the songs of a deleted folder', () => {
    expect(revertAfter(AFTER_DELETION).favorites).toEqual(SAMPLE_COLLECTION.favorites);
  });

  it('keeps a later rename of another folder', () => {
    const collection = revertAfter(AFTER_DELETION, current =>
      renameFolder(current, DUETS.id, 'Rock'),
    );

    expect(listFolderNames(collection)).toEqual(['Unsorted', 'Ballads', 'Rock']);
  });

  it('keeps a later memo on a song that the edit moved', () => {
    const collection = revertAfter(AFTER_DELETION, current =>
      setMemo(current, LINKED_FAVORITE.id, '1절만'),
    );

    expect(findFavoriteById(collection, LINKED_FAVORITE.id)).toEqual({
      ...LINKED_FAVORITE,
      memo: '1절만',
    });
  });

  it('keeps a folder that a moved song entered later', () => {
    const collection = revertAfter(AFTER_DELETION, current =>
      moveToFolder(current, buildEntry(LINKED_FAVORITE, UNSORTED_FOLDER), DUETS.id),
    );

    expect(findFavoriteById(collection, LINKED_FAVORITE.id)?.folderIds).toEqual([
      DUETS.id,
      BALLADS.id,
    ]);
  });

  it('does not duplicate a removed song that was starred again', () => {
    const newFavorite = buildFavorite({ song: LINKED_TJ_SONG, id: buildUuid('again') });

    const { favorites } = revertAfter(AFTER_REMOVAL, current => ({
      ...current,
      favorites: [...current.favorites, newFavorite],
    }));

    expect(favorites.filter(({ songId }) => songId === 'tj-48879')).toEqual([newFavorite]);
  });

  it('moves a song starred after a restore to Unsorted when its folder is reverted', () => {
    const restoredFolder = buildFolder({ name: 'Rock' });
    const restoredCollection = buildCollection({
      folders: [restoredFolder],
      favorites: buildFavorites(2),
    });
    const laterFavorite = buildFavorite({ folderIds: [restoredFolder.id] });

    const collection = revertAfter(restoredCollection, current => ({
      ...current,
      favorites: [...current.favorites, laterFavorite],
    }));

    expect(listTitles(collection, UNSORTED_FOLDER)).toEqual(['체념', '사랑했지만']);
  });

  it('refuses when a later folder took the name', () => {
    expect(() =>
      revertAfter(AFTER_DELETION, current => renameFolder(current, DUETS.id, 'ballads')),
    ).toThrow('Duplicate in names');
  });

  it('refuses when later folders reached the limit', () => {
    expect(() =>
      revertAfter(AFTER_DELETION, current => buildFolders(48).reduce(createFolder, current)),
    ).toThrow('folderCount=51');
  });
});
