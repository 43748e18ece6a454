import { UNSORTED_FOLDER } from '../../src/favorites/collection';
import { reorderFavorite } from '../../src/favorites/favorite-operations';
import {
  createFolder,
  deleteFolder,
  renameFolder,
  reorderFolder,
} from '../../src/favorites/folder-operations';
import { buildCollection, buildFolder, buildFolders } from './build-collection';
import {
  BALLAD_FAVORITE,
  BALLADS,
  buildEntry,
  DUETS,
  findFavoriteById,
  listFolderNames,
  listTitles,
  SAMPLE_COLLECTION,
  SHARED_FAVORITE,
} from './sample-collection';

describe('createFolder', () => {
  it('appends a folder with the trimmed name', () => {
    const collection = createFolder(SAMPLE_COLLECTION, buildFolder({ name: ' Rock ' }));

    expect(listFolderNames(collection)).toEqual(['Unsorted', 'Ballads', 'Duets', 'Rock']);
  });

  it('accepts the 50th folder', () => {
    const collection = buildCollection({ folders: buildFolders(48) });

    expect(createFolder(collection, DUETS).folders).toHaveLength(50);
  });

  it('refuses the 51st folder', () => {
    const collection = buildCollection({ folders: buildFolders(49) });

    expect(() => createFolder(collection, DUETS)).toThrow('folderCount=51 exceeds limit=50');
  });
});

describe('renameFolder', () => {
  it('accepts a change of letter case in the same name', () => {
    const collection = renameFolder(SAMPLE_COLLECTION, DUETS.id, 'DUETS');

    expect(listFolderNames(collection)).toEqual(['Unsorted', 'Ballads', 'DUETS']);
  });

  it('refuses the name of another folder', () => {
    expect(() => renameFolder(SAMPLE_COLLECTION, DUETS.id, 'ballads')).toThrow('name="ballads"');
  });

  it('refuses Unsorted', () => {
    expect(() => renameFolder(SAMPLE_COLLECTION, UNSORTED_FOLDER.id, 'Rock')).toThrow(
      'default folder',
    );
  });
});

describe('deleteFolder', () => {
  it('appends the songs that only it held to Unsorted, in its order', () => {
    const reorderedCollection = reorderFavorite(
      SAMPLE_COLLECTION,
      buildEntry(BALLAD_FAVORITE, BALLADS),
      0,
    );

    const collection = deleteFolder(reorderedCollection, BALLADS.id);

    expect(listTitles(collection, UNSORTED_FOLDER)).toEqual(['체념', '좋니', '밤편지']);
  });

  it('leaves a song of several folders in the others', () => {
    const collection = deleteFolder(SAMPLE_COLLECTION, BALLADS.id);

    expect(findFavoriteById(collection, SHARED_FAVORITE.id)?.folderIds).toEqual([DUETS.id]);
  });

  it('refuses Unsorted', () => {
    expect(() => deleteFolder(SAMPLE_COLLECTION, UNSORTED_FOLDER.id)).toThrow('default folder');
  });
});

describe('reorderFolder', () => {
  it('moves a folder up', () => {
    const collection = reorderFolder(SAMPLE_COLLECTION, DUETS.id, 0);

    expect(listFolderNames(collection)).toEqual(['Duets', 'Unsorted', 'Ballads']);
  });

  it('moves Unsorted down', () => {
    const collection = reorderFolder(SAMPLE_COLLECTION, UNSORTED_FOLDER.id, 2);

    expect(listFolderNames(collection)).toEqual(['Ballads', 'Duets', 'Unsorted']);
  });
});
