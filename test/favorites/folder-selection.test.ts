import { UNSORTED_FOLDER } from '../../src/favorites/collection';
import { applyFolderSelection, type FolderSelection } from '../../src/favorites/folder-selection';
import { buildSong } from '../support/build-song';
import { buildVideo } from '../videos/build-videos';
import { buildCollection, buildFavorite, buildFavorites, buildUuid } from './build-collection';
import {
  BALLAD_SONG,
  BALLADS,
  DUETS,
  findFavoriteById,
  LINKED_FAVORITE,
  LINKED_KY_SONG,
  LINKED_TJ_SONG,
  listTitles,
  SAMPLE_COLLECTION,
} from './sample-collection';

function buildSelection(overrides: Partial<FolderSelection> = {}): FolderSelection {
  return {
    song: buildSong(),
    folderIds: [UNSORTED_FOLDER.id],
    newFolders: [],
    favoriteIdentity: { id: buildUuid('new'), createdAt: '2026-02-01T00:00:00Z' },
    ...overrides,
  };
}

describe('applyFolderSelection', () => {
  it('appends a new favorite to each checked folder', () => {
    const selection = buildSelection({ folderIds: [UNSORTED_FOLDER.id, DUETS.id] });

    const collection = applyFolderSelection(SAMPLE_COLLECTION, selection);

    expect(listTitles(collection, UNSORTED_FOLDER)).toEqual(['체념', '사랑했지만']);
    expect(listTitles(collection, DUETS)).toEqual(['잔소리', '사랑했지만']);
  });

  it('creates a new folder with the song in it', () => {
    const selection = buildSelection({ folderIds: [DUETS.id], newFolders: [DUETS] });

    expect(listTitles(applyFolderSelection(buildCollection(), selection), DUETS)).toEqual([
      '사랑했지만',
    ]);
  });

  it('changes only the folders of an existing favorite', () => {
    const selection = buildSelection({ song: LINKED_TJ_SONG, folderIds: [BALLADS.id, DUETS.id] });

    const collection = applyFolderSelection(SAMPLE_COLLECTION, selection);

    expect(findFavoriteById(collection, LINKED_FAVORITE.id)).toEqual({
      ...LINKED_FAVORITE,
      folderIds: [BALLADS.id, DUETS.id],
      folderSortOrders: { [BALLADS.id]: 0, [DUETS.id]: 2 },
    });
  });

  it('edits the favorite of another brand instead of adding a second one', () => {
    const initial = buildCollection({ folders: [BALLADS], favorites: [LINKED_FAVORITE] });

    const collection = applyFolderSelection(initial, buildSelection({ song: LINKED_KY_SONG }));

    expect(collection.favorites).toMatchObject([
      { songId: 'tj-48879', folderIds: [UNSORTED_FOLDER.id] },
    ]);
  });

  it('keeps the old favorite when the song that took its number is starred', () => {
    const song = { ...BALLAD_SONG, title: '응급실', workId: 'another-work' };

    const collection = applyFolderSelection(
      SAMPLE_COLLECTION,
      buildSelection({ song, folderIds: [BALLADS.id] }),
    );

    expect(listTitles(collection, BALLADS)).toEqual(['밤편지', '잔소리', '좋니', '응급실']);
  });

  it('removes the favorite when no folder is checked', () => {
    const selection = buildSelection({ song: LINKED_TJ_SONG, folderIds: [] });

    const collection = applyFolderSelection(SAMPLE_COLLECTION, selection);

    expect(findFavoriteById(collection, LINKED_FAVORITE.id)).toBeUndefined();
  });

  it('saves a pending video with the new favorite', () => {
    const video = buildVideo('a');

    const collection = applyFolderSelection(buildCollection(), buildSelection({ video }));

    expect(collection.favorites).toMatchObject([{ savedVideos: [video] }]);
  });

  it('refuses favorite 2,001', () => {
    const fullCollection = buildCollection({ favorites: buildFavorites(2000) });

    expect(() => applyFolderSelection(fullCollection, buildSelection())).toThrow(
      'favoriteCount=2001 exceeds limit=2000',
    );
  });

  it('changes the folders of an existing favorite at the limit', () => {
    const favorites = [...buildFavorites(1999), buildFavorite()];
    const fullCollection = buildCollection({ folders: [DUETS], favorites });

    const collection = applyFolderSelection(
      fullCollection,
      buildSelection({ folderIds: [DUETS.id] }),
    );

    expect(listTitles(collection, DUETS)).toEqual(['사랑했지만']);
  });
});
