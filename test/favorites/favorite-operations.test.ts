import { UNSORTED_FOLDER } from '../../src/favorites/collection';
import {
  moveToFolder,
  removeFromFolder,
  removeSavedVideo,
  reorderFavorite,
  saveVideo,
  setMemo,
  shiftKeyOffset,
} from '../../src/favorites/favorite-operations';
import { buildVideo, buildVideos } from '../videos/build-videos';
import { buildCollection, buildFavorite, buildFavorites } from './build-collection';
import {
  BALLAD_FAVORITE,
  BALLADS,
  buildEntry,
  DUETS,
  findFavoriteById,
  LINKED_FAVORITE,
  listTitles,
  SAMPLE_COLLECTION,
  SHARED_FAVORITE,
} from './sample-collection';

describe('removeFromFolder', () => {
  it('keeps the song in its other folders', () => {
    const collection = removeFromFolder(SAMPLE_COLLECTION, buildEntry(SHARED_FAVORITE, BALLADS));

    expect(findFavoriteById(collection, SHARED_FAVORITE.id)?.folderIds).toEqual([DUETS.id]);
  });

  it('removes the favorite with its last folder', () => {
    const collection = removeFromFolder(SAMPLE_COLLECTION, buildEntry(BALLAD_FAVORITE, BALLADS));

    expect(findFavoriteById(collection, BALLAD_FAVORITE.id)).toBeUndefined();
  });
});

describe('moveToFolder', () => {
  it('removes the song from the source folder', () => {
    const collection = moveToFolder(
      SAMPLE_COLLECTION,
      buildEntry(LINKED_FAVORITE, BALLADS),
      DUETS.id,
    );

    expect(listTitles(collection, BALLADS)).toEqual(['잔소리', '좋니']);
  });

  it('appends the song to the target folder', () => {
    const collection = moveToFolder(
      SAMPLE_COLLECTION,
      buildEntry(LINKED_FAVORITE, BALLADS),
      DUETS.id,
    );

    expect(listTitles(collection, DUETS)).toEqual(['잔소리', '밤편지']);
  });

  it('does not list the song twice in a folder that already holds it', () => {
    const collection = moveToFolder(
      SAMPLE_COLLECTION,
      buildEntry(SHARED_FAVORITE, BALLADS),
      DUETS.id,
    );

    expect(findFavoriteById(collection, SHARED_FAVORITE.id)?.folderIds).toEqual([DUETS.id]);
  });
});

describe('reorderFavorite', () => {
  it('moves the song to the target index', () => {
    const collection = reorderFavorite(SAMPLE_COLLECTION, buildEntry(LINKED_FAVORITE, BALLADS), 2);

    expect(listTitles(collection, BALLADS)).toEqual(['잔소리', '좋니', '밤편지']);
  });

  it('does not reorder another folder with the same songs', () => {
    const folderIds = [BALLADS.id, DUETS.id];
    const lastFavorite = buildFavorite({ folderIds, sortOrder: 2 });
    const favorites = [...buildFavorites(2, { folderIds }), lastFavorite];

    const collection = reorderFavorite(
      { ...SAMPLE_COLLECTION, favorites },
      buildEntry(lastFavorite, BALLADS),
      0,
    );

    expect(listTitles(collection, DUETS)).toEqual(['Song 1', 'Song 2', '사랑했지만']);
  });

  it('moves a song between two songs with equal sort orders', () => {
    const lastFavorite = buildFavorite({ sortOrder: 9 });
    const tiedFavorites = buildFavorites(2, { folderSortOrders: { [UNSORTED_FOLDER.id]: 4 } });
    const initial = buildCollection({ favorites: [...tiedFavorites, lastFavorite] });

    const collection = reorderFavorite(initial, buildEntry(lastFavorite, UNSORTED_FOLDER), 1);

    expect(listTitles(collection, UNSORTED_FOLDER)).toEqual(['Song 1', '사랑했지만', 'Song 2']);
  });

  it('does not change the favorites outside the moved range', () => {
    const collection = reorderFavorite(SAMPLE_COLLECTION, buildEntry(LINKED_FAVORITE, BALLADS), 1);

    expect(findFavoriteById(collection, BALLAD_FAVORITE.id)).toBe(BALLAD_FAVORITE);
  });
});

describe('saved videos', () => {
  const video = buildVideo('saved');
  const favorite = buildFavorite({ savedVideos: [...buildVideos('abcd'), video] });
  const fullCollection = buildCollection({ favorites: [favorite] });

  it('refuses a sixth video', () => {
    expect(() => saveVideo(fullCollection, favorite.id, buildVideo('sixth'))).toThrow(
      'savedVideoCount=6 exceeds limit=5',
    );
  });

  it('ignores a video that is already saved', () => {
    expect(saveVideo(fullCollection, favorite.id, video)).toEqual(fullCollection);
  });

  it('removes only the given video', () => {
    const collection = removeSavedVideo(fullCollection, favorite.id, 'saved');

    expect(findFavoriteById(collection, favorite.id)?.savedVideos).toEqual(buildVideos('abcd'));
  });
});

describe('shiftKeyOffset', () => {
  it.each([
    [-2, -2],
    [7, 6],
    [-7, -6],
  ])('turns a shift of %i into the offset %i', (semitoneCount, expectedOffset) => {
    const collection = shiftKeyOffset(SAMPLE_COLLECTION, BALLAD_FAVORITE.id, semitoneCount);

    expect(findFavoriteById(collection, BALLAD_FAVORITE.id)?.keyOffset).toBe(expectedOffset);
  });
});

describe('setMemo', () => {
  it('trims the memo', () => {
    const collection = setMemo(SAMPLE_COLLECTION, BALLAD_FAVORITE.id, ' 2절 생략 ');

    expect(findFavoriteById(collection, BALLAD_FAVORITE.id)?.memo).toBe('2절 생략');
  });

  it('does not split an emoji at the length limit', () => {
    const collection = setMemo(SAMPLE_COLLECTION, BALLAD_FAVORITE.id, `${'가'.repeat(99)}🎤`);

    expect(findFavoriteById(collection, BALLAD_FAVORITE.id)?.memo).toBe('가'.repeat(99));
  });
});
