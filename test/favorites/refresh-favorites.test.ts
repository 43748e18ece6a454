import type { Favorite, FavoritesCollection } from '../../src/favorites/collection';
import { findSnapshotUpdates, refreshFavorites } from '../../src/favorites/refresh-favorites';
import { runToCompletion } from '../../src/services/time-slice';
import type { Song } from '../../src/songs/song';
import {
  buildCatalog,
  KY_SONG,
  MR_SONG,
  relistSong,
  TJ_SONG,
  unlinkSong,
} from '../songs/saved-song-samples';
import { buildVideos } from '../videos/build-videos';
import { buildCollection, buildFavorite } from './build-collection';
import { BALLADS, DUETS } from './sample-collection';

function refreshWith(collection: FavoritesCollection, songs: Song[]): FavoritesCollection {
  const updates = runToCompletion(findSnapshotUpdates(collection.favorites, buildCatalog(songs)));
  return refreshFavorites(collection, updates);
}

function refreshSongs(savedSongs: Song[], catalogSongs: Song[]): string[] {
  const favorites = savedSongs.map((song, sortOrder) => buildFavorite({ song, sortOrder }));
  return refreshWith(buildCollection({ favorites }), catalogSongs).favorites.map(
    favorite => favorite.songId,
  );
}

it('returns the same collection when no song changed', () => {
  const collection = buildCollection({ favorites: [buildFavorite({ song: TJ_SONG })] });

  expect(refreshWith(collection, [TJ_SONG, KY_SONG])).toBe(collection);
});

it('stores the new number of a moved song', () => {
  expect(refreshSongs([TJ_SONG], [relistSong(TJ_SONG, '90001')])).toEqual(['tj-90001']);
});

it.each([
  ['an MR', MR_SONG],
  ['a duplicate', relistSong(TJ_SONG, '90001')],
])('keeps a song and %s of it apart', (_description, song) => {
  expect(refreshSongs([TJ_SONG, song], [TJ_SONG, song])).toEqual(['tj-33962', song.id]);
});

it("keeps both saved numbers when only one song links to the other's", () => {
  const duplicateSong = relistSong(KY_SONG, '58260');
  const songs = [TJ_SONG, duplicateSong];

  expect(refreshSongs(songs, [...songs, KY_SONG])).toEqual(['ky-58260']);
});

describe('two favorites that an import links', () => {
  function linkFavorites(tjFields: Partial<Favorite>, kyFields: Partial<Favorite>): Favorite[] {
    const favorites = [
      buildFavorite({ song: unlinkSong(TJ_SONG), ...tjFields }),
      buildFavorite({ song: { ...unlinkSong(KY_SONG), workId: 'old' }, sortOrder: 1, ...kyFields }),
    ];
    const songs = [TJ_SONG, { ...KY_SONG, formerWorkIds: ['old'] }];
    return refreshWith(buildCollection({ folders: [BALLADS, DUETS], favorites }), songs).favorites;
  }

  it('become one in the folders of both, at their positions', () => {
    expect(linkFavorites({ folderIds: [BALLADS.id] }, { folderIds: [DUETS.id] })).toMatchObject([
      { folderSortOrders: { [BALLADS.id]: 0, [DUETS.id]: 1 } },
    ]);
  });

  it.each([
    [{ memo: '2절부터' }, { memo: '간주 점프' }, { memo: '2절부터 / 간주 점프' }],
    [{ memo: '2절부터' }, { memo: '2절부터' }, { memo: '2절부터' }],
    [{}, { keyOffset: 2 }, { keyOffset: 2, memo: '' }],
    [{ keyOffset: -2 }, { keyOffset: 1 }, { keyOffset: -2, memo: 'KY +1' }],
  ])('join %j and %j as %j', (tjFields, kyFields, expectedFields) => {
    expect(linkFavorites(tjFields, kyFields)).toMatchObject([expectedFields]);
  });

  it('have the videos of both, each once', () => {
    expect(
      linkFavorites({ savedVideos: buildVideos('ab') }, { savedVideos: buildVideos('bc') }),
    ).toMatchObject([{ savedVideos: buildVideos('abc') }]);
  });

  it.each([
    ['memos', { memo: '가'.repeat(60) }, { memo: '나'.repeat(60) }],
    ['videos', { savedVideos: buildVideos('abc') }, { savedVideos: buildVideos('def') }],
  ])('stay two while their %s exceed the limit of one', (_description, tjFields, kyFields) => {
    expect(linkFavorites(tjFields, kyFields)).toMatchObject([tjFields, kyFields]);
  });
});
