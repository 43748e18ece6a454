import { sortFavorites } from '../../src/favorites/sort-favorites';
import { buildSong } from '../support/build-song';
import { buildFavorite } from './build-collection';

const IU = [{ id: '아이유', name: '아이유', aliases: ['IU'] }];

const FAVORITES = [
  { title: 'tears', artist: '소찬휘', addedAt: '2026-03-01T00:00:00Z' },
  { title: '좋은 날', artist: 'IU', performers: IU, addedAt: '2026-04-01T08:00:00+09:00' },
  { title: 'Dynamite', artist: 'BTS', addedAt: '2026-04-01T00:00:00Z' },
  { title: '"밤편지"', artist: '아이유', addedAt: '2026-01-01T00:00:00Z' },
].map(({ addedAt, ...song }, index) =>
  buildFavorite({ song: buildSong({ ...song, number: String(index + 1) }), addedAt }),
);

it.each([
  ['manual', ['tears', '좋은 날', 'Dynamite', '"밤편지"']],
  ['title', ['"밤편지"', '좋은 날', 'Dynamite', 'tears']],
  ['artist', ['tears', '"밤편지"', '좋은 날', 'Dynamite']],
  ['dateAdded', ['Dynamite', '좋은 날', 'tears', '"밤편지"']],
  ['mostSung', ['Dynamite', 'tears', '좋은 날', '"밤편지"']],
] as const)('orders by %s as %j', (sort, expectedTitles) => {
  const favorites = sortFavorites(FAVORITES, sort, 'ko', song =>
    song.title === 'Dynamite' ? 3 : 0,
  );

  expect(favorites.map(favorite => favorite.songSnapshot.title)).toEqual(expectedTitles);
});

it('orders artists by their Latin names in English', () => {
  const favorites = sortFavorites(FAVORITES.slice(0, 3), 'artist', 'en', () => 0);

  expect(favorites.map(favorite => favorite.songSnapshot.artist)).toEqual(['소찬휘', 'BTS', 'IU']);
});
