import { countPerformances, hashContent, limitHistory } from '../../src/backup/backup-content';
import { UNSORTED_FOLDER, type Favorite } from '../../src/favorites/collection';
import { createSongMatch } from '../../src/songs/song-matches';
import { buildFavorite, buildFavorites, buildFolder } from '../favorites/build-collection';
import { OTHER_KY_SONG } from '../songs/saved-song-samples';
import {
  buildContent,
  buildLongHistory,
  buildVideoRefs,
  type ContentFields,
} from './build-content';

const FAVORITE = buildFavorite();

function hashFields(fields: ContentFields): string {
  return hashContent(buildContent({ favorites: [FAVORITE], ...fields }));
}

function editFavorite(fields: Partial<Favorite>): ContentFields {
  return { favorites: [{ ...FAVORITE, ...fields }] };
}

describe('limitHistory', () => {
  it.each([
    ['25,000 performances', buildLongHistory(3, 10_000), 25_000, 5_000],
    ['8,000 songs', buildLongHistory(8_002), 8_000, 2],
  ])('keeps the latest %s', (_description, history, expectedCount, expectedOldestTime) => {
    const limitedHistory = limitHistory(history);

    const times = limitedHistory.songs.map(({ performances }) => performances[0]!.sungAt);
    expect([countPerformances(limitedHistory), Math.min(...times)]).toEqual([
      expectedCount,
      expectedOldestTime,
    ]);
  });
});

describe('hashContent', () => {
  it.each<[string, ContentFields]>([
    ['a folder', { folders: [buildFolder()] }],
    ['a key', editFavorite({ keyOffset: 1 })],
    ['a memo', editFavorite({ memo: '1절만' })],
    ['a video', editFavorite({ savedVideos: buildVideoRefs('a') })],
    ['a position', editFavorite({ folderSortOrders: { [UNSORTED_FOLDER.id]: 3 } })],
    ['a match', { matches: [createSongMatch(FAVORITE.songSnapshot, OTHER_KY_SONG)] }],
    ['a performance', { history: buildLongHistory(1) }],
    ['the highest note', { highestNote: 69 }],
  ])('changes with %s', (_description, fields) => {
    expect(hashFields(fields)).not.toBe(hashFields({}));
  });

  it('ignores a respelled song', () => {
    const songSnapshot = { ...FAVORITE.songSnapshot, title: '사랑 했지만' };

    expect(hashFields(editFavorite({ songSnapshot }))).toBe(hashFields({}));
  });

  it('ignores the order of records', () => {
    expect(hashFields({ favorites: buildFavorites(3).reverse() })).toBe(
      hashFields({ favorites: buildFavorites(3) }),
    );
  });
});
