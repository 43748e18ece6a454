import { mergeContent } from '../../src/backup/merge-content';
import {
  listFolderFavorites,
  UNSORTED_FOLDER,
  type Favorite,
} from '../../src/favorites/collection';
import { createSongMatch } from '../../src/songs/song-matches';
import {
  buildFavorite,
  buildFavorites,
  buildFolder,
  buildFolders,
  buildUuid,
} from '../favorites/build-collection';
import {
  KY_SONG,
  MR_SONG,
  OTHER_KY_SONG,
  relistSong,
  saveWithoutWorkId,
  TJ_SONG,
  unlinkSong,
} from '../songs/saved-song-samples';
import {
  buildContent,
  buildLongHistory,
  buildVideoRefs,
  type ContentFields,
} from './build-content';

const NEW_ID = buildUuid('new');
const DUETS = buildFolder({ name: 'Duets' });

function mergeSides(phone: ContentFields, backup: ContentFields) {
  const { content, conflicts } = mergeContent(
    buildContent(phone),
    buildContent(backup),
    () => NEW_ID,
  );
  return { ...content, ...content.collection, conflicts };
}

/** Merges one song that the phone saved on TJ and the backup on KY. */
function mergeSong(phoneFields: Partial<Favorite>, backupFields: Partial<Favorite>) {
  return mergeSides(
    { favorites: [buildFavorite({ song: TJ_SONG, ...phoneFields })] },
    { favorites: [buildFavorite({ song: KY_SONG, ...backupFields })] },
  );
}

describe('folders', () => {
  it('are joined by name, whatever its case', () => {
    const otherFolder = buildFolder({ name: 'DUETS' });
    const favorites = [buildFavorite({ folderIds: [otherFolder.id] })];

    expect(mergeSides({ folders: [DUETS] }, { folders: [otherFolder], favorites })).toMatchObject({
      folders: [UNSORTED_FOLDER, DUETS],
      favorites: [{ folderIds: [DUETS.id] }],
    });
  });

  it('stay under both names after a rename', () => {
    const { folders } = mergeSides({ folders: [{ ...DUETS, name: '듀엣' }] }, { folders: [DUETS] });

    expect(folders.slice(1)).toMatchObject([
      { id: DUETS.id, name: '듀엣' },
      { id: NEW_ID, name: 'Duets' },
    ]);
  });

  it("list the backup's songs after the phone's, in their own order", () => {
    const [first, second, third] = buildFavorites(3) as [Favorite, Favorite, Favorite];
    const movedToTop = { ...second, folderSortOrders: { [UNSORTED_FOLDER.id]: 0 } };
    const movedDown = { ...first, folderSortOrders: { [UNSORTED_FOLDER.id]: 1 } };

    const { favorites } = mergeSides(
      { favorites: [third] },
      { favorites: [movedDown, movedToTop] },
    );

    expect(
      listFolderFavorites(favorites, UNSORTED_FOLDER.id).map(item => item.songSnapshot.title),
    ).toEqual(['Song 3', 'Song 2', 'Song 1']);
  });

  it('above the limit are reported, and their songs go to Unsorted', () => {
    const favorites = [buildFavorite({ folderIds: [DUETS.id] })];

    expect(
      mergeSides({ folders: buildFolders(49) }, { folders: [DUETS], favorites }),
    ).toMatchObject({
      favorites: [{ folderIds: [UNSORTED_FOLDER.id] }],
      conflicts: { folders: [DUETS] },
    });
  });
});

describe('songs', () => {
  it.each([
    ['on another brand', 1, KY_SONG],
    ['as release 1.0.0 saved it', 1, { ...saveWithoutWorkId(KY_SONG), id: KY_SONG.id }],
    ['as an MR', 2, MR_SONG],
    ['under a second number of the brand', 2, relistSong(unlinkSong(TJ_SONG), '99')],
  ])('a work %s gives %i favorites', (_description, expectedCount, song) => {
    const { favorites } = mergeSides(
      { favorites: [buildFavorite({ song: TJ_SONG })] },
      { favorites: [buildFavorite({ song: { ...song, artworkUrl: undefined } })] },
    );

    expect(favorites).toHaveLength(expectedCount);
  });

  it('above the limit are reported', () => {
    const { conflicts } = mergeSides(
      { favorites: buildFavorites(2000) },
      { favorites: [buildFavorite({ song: TJ_SONG })] },
    );

    expect(conflicts.favorites).toMatchObject([{ songId: TJ_SONG.id }]);
  });

  it.each([
    ['1절만', '간주 점프', '1절만 / 간주 점프'],
    ['1절', '1절만', '1절만'],
    ['a / b', 'b / c', 'a / b / c'],
  ])('with the memos "%s" and "%s" get "%s"', (phoneMemo, backupMemo, expectedMemo) => {
    expect(mergeSong({ memo: phoneMemo }, { memo: backupMemo }).favorites).toMatchObject([
      { memo: expectedMemo },
    ]);
  });

  it('report a memo that does not fit', () => {
    expect(mergeSong({ memo: '가'.repeat(99) }, { memo: '1절만' }).conflicts.memos).toMatchObject([
      { text: '1절만' },
    ]);
  });

  it("with two keys keep the phone's, and report the other, which goes into the memo", () => {
    expect(mergeSong({ keyOffset: -2 }, { keyOffset: 1 }).conflicts.keys).toMatchObject([
      { favorite: { keyOffset: -2, memo: 'KY +1' }, otherKeyOffset: 1 },
    ]);
  });

  it('report a sixth video', () => {
    const { conflicts } = mergeSong(
      { savedVideos: buildVideoRefs('a', 'b', 'c', 'd') },
      { savedVideos: buildVideoRefs('d', 'e', 'f') },
    );

    expect(conflicts.videos).toMatchObject([{ video: { videoId: 'f' } }]);
  });

  it("keep the phone's match", () => {
    const song = unlinkSong(TJ_SONG);
    const matches = [createSongMatch(song, OTHER_KY_SONG)];

    expect(mergeSides({ matches }, { matches: [createSongMatch(song, KY_SONG)] }).matches).toEqual(
      matches,
    );
  });
});

it.each([
  [null, 69, 69, null],
  [69, null, 69, null],
  [71, 69, 71, 69],
])('the highest notes %s and %s give %s and report %s', (phoneNote, backupNote, kept, reported) => {
  expect(mergeSides({ highestNote: phoneNote }, { highestNote: backupNote })).toMatchObject({
    highestNote: kept,
    conflicts: { highestNote: reported },
  });
});

it('reports the performances that a backup cannot hold', () => {
  const { conflicts } = mergeSides({ history: buildLongHistory(2, 12_502) }, {});

  expect(conflicts.excessPerformanceCount).toBe(4);
});
