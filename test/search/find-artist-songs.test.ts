import type { Song } from '../../src/catalog/song';
import { findArtistSongs } from '../../src/search/find-artist-songs';
import { buildIndex } from './build-index';

function findCredits(
  songs: Partial<Song>[],
  artist: string,
  artistAliases: string[] = [],
): string[] {
  return findArtistSongs(buildIndex(songs), { artist, artistAliases }).map(song => song.artist);
}

it('matches whole names only', () => {
  expect(
    findCredits([{ artist: '비' }, { artist: '비투비' }, { artist: '린,아이비' }], '비'),
  ).toEqual(['비']);
});

it('includes the songs filed under an alias', () => {
  expect(findCredits([{ artist: 'IU' }], '아이유', ['IU'])).toEqual(['IU']);
});

it('includes the duets that the artist leads or shares', () => {
  const credits = ['IU(Feat.슈가)', 'IU,나윤권', '성시경,IU'];

  expect(
    findCredits(
      credits.map(artist => ({ artist })),
      'IU',
    ),
  ).toEqual(credits);
});

it('does not list the group of a member', () => {
  const songs = [{ artist: 'EXO' }, { artist: '첸(EXO)' }, { artist: '백현' }];

  expect(findCredits(songs, '백현(EXO)')).toEqual(['백현']);
});

it('does not list another artist with the same guest', () => {
  const songs = [{ artist: '지코(Feat.IU)', artistAliases: ['Feat. 아이유'] }];

  expect(findCredits(songs, '에픽하이(Feat.IU)', ['Feat. 아이유'])).toEqual([]);
});

it('finds nothing for an empty artist', () => {
  expect(findCredits([{ artist: '' }], '')).toEqual([]);
});

it('returns more than 200 songs', () => {
  expect(findCredits(new Array(250).fill({ artist: '나훈아' }), '나훈아')).toHaveLength(250);
});
