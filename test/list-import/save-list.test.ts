import { UNSORTED_FOLDER, type FavoritesCollection } from '../../src/favorites/collection';
import { generateRecordIdentity } from '../../src/favorites/record-identity';
import {
  applySavePlan,
  planSave,
  type FolderTarget,
  type ListSong,
} from '../../src/list-import/save-list';
import {
  buildCollection,
  buildFavorite,
  buildFavorites,
  buildFolders,
} from '../favorites/build-collection';
import {
  BALLAD_SONG,
  DUETS,
  LINKED_KY_SONG,
  LINKED_TJ_SONG,
  listFolderNames,
  listTitles,
  SAMPLE_COLLECTION,
  SHARED_SONG,
} from '../favorites/sample-collection';
import { buildSong } from '../support/build-song';

const NEW_SONG = buildSong({ number: '9033', title: '고해' });
const TO_DUETS = { folderId: DUETS.id };
const TO_UNSORTED = { folderId: UNSORTED_FOLDER.id };

function saveSongs(
  collection: FavoritesCollection,
  songs: ListSong[],
  target: FolderTarget,
): FavoritesCollection {
  return applySavePlan(collection, planSave(collection, songs, target, []), generateRecordIdentity);
}

describe('saving a list to a folder', () => {
  it('appends the songs in the order of the list', () => {
    const songs = [{ song: NEW_SONG }, { song: SHARED_SONG }, { song: BALLAD_SONG }];

    const collection = saveSongs(SAMPLE_COLLECTION, songs, TO_DUETS);

    expect(listTitles(collection, DUETS)).toEqual(['잔소리', '고해', '좋니']);
  });

  it("gives a new favorite the line's key and memo", () => {
    const collection = saveSongs(
      buildCollection(),
      [{ song: NEW_SONG, keyOffset: -2, memo: '2절' }],
      TO_UNSORTED,
    );

    expect(collection.favorites).toMatchObject([{ keyOffset: -2, memo: '2절' }]);
  });

  it('counts the memos beyond 100 characters before it saves them', () => {
    const songs = [
      { song: NEW_SONG, memo: '가'.repeat(101) },
      { song: BALLAD_SONG, memo: '가'.repeat(100) },
    ];

    expect(planSave(buildCollection(), songs, TO_UNSORTED, []).truncatedMemoCount).toBe(1);
  });

  it('keeps the key and memo of a song that is saved on another brand', () => {
    const favorites = [buildFavorite({ song: LINKED_TJ_SONG, keyOffset: 1, memo: '내 메모' })];

    const collection = saveSongs(
      buildCollection({ folders: [DUETS], favorites }),
      [{ song: LINKED_KY_SONG, keyOffset: -2, memo: '2절' }],
      TO_DUETS,
    );

    expect(collection.favorites).toMatchObject([
      { keyOffset: 1, memo: '내 메모', folderIds: [UNSORTED_FOLDER.id, DUETS.id] },
    ]);
  });

  it('saves a song once that the list gives on both brands', () => {
    const songs = [{ song: LINKED_TJ_SONG }, { song: LINKED_KY_SONG }];

    expect(saveSongs(buildCollection(), songs, TO_UNSORTED).favorites).toHaveLength(1);
  });

  it('counts the new songs beyond 2,000 as omitted, and still files the saved ones', () => {
    const favorites = buildFavorites(1_999);
    const songs = [NEW_SONG, BALLAD_SONG, buildSong({ number: '100001' })].map(song => ({ song }));

    const plan = planSave(buildCollection({ favorites }), songs, TO_UNSORTED, []);

    expect(plan).toMatchObject({ songCount: 2, omittedSongCount: 1 });
  });
});

describe('saving a list to its own folders', () => {
  it('creates the missing folders in order, whatever the language of the default folder', () => {
    const folderNames = ['미분류', 'Trot', 'duets', 'Empty'];

    const collection = saveSongs(SAMPLE_COLLECTION, [], { folderNames });

    expect(listFolderNames(collection)).toEqual(['Unsorted', 'Ballads', 'Duets', 'Trot', 'Empty']);
  });

  it('makes one favorite of a song in two folders', () => {
    const folderNames = ['미분류', 'duets'];
    const songs = folderNames.map(folderName => ({ song: NEW_SONG, folderName }));

    const collection = saveSongs(buildCollection({ folders: [DUETS] }), songs, { folderNames });

    expect(collection.favorites).toMatchObject([{ folderIds: [UNSORTED_FOLDER.id, DUETS.id] }]);
  });

  describe('with 50 folders', () => {
    const folders = buildFolders(49);
    const songs = [{ song: NEW_SONG, folderName: 'Trot' }];
    const target = { folderNames: ['Trot'] };

    it('names the folder that is omitted', () => {
      expect(planSave(buildCollection({ folders }), songs, target, []).omittedFolderNames).toEqual([
        'Trot',
      ]);
    });

    it('puts its songs in the default folder', () => {
      expect(
        listTitles(saveSongs(buildCollection({ folders }), songs, target), UNSORTED_FOLDER),
      ).toEqual(['고해']);
    });
  });
});
