import { buildSongFilter } from '../../src/search/song-filter';
import { runToCompletion } from '../../src/services/time-slice';

const SONGS = [
  { number: '1', title: '밤편지', artist: '아이유' },
  { number: '1', title: '봄날', artist: '방탄소년단', popularity: 900 },
  { number: '3', title: '좋은 날', artist: '아이유', popularity: 500 },
];

function filterTitles(query: string, songs = SONGS): string[] {
  const termsBySong = runToCompletion(buildSongFilter(songs, song => song))(query);
  return songs.filter(song => termsBySong.has(song)).map(song => song.title);
}

it.each([
  { query: 'ㅇㅇㅇ', expectedTitles: ['밤편지', '좋은 날'] },
  { query: 'bomnal', expectedTitles: ['봄날'] },
  { query: '1', expectedTitles: ['밤편지', '봄날'] },
  { query: '없는 곡목', expectedTitles: [] },
])('keeps $expectedTitles for "$query"', ({ query, expectedTitles }) => {
  expect(filterTitles(query)).toEqual(expectedTitles);
});

it('keeps more songs than a search lists', () => {
  expect(
    filterTitles(
      '밤',
      Array.from({ length: 300 }, () => ({ ...SONGS[0]! })),
    ),
  ).toHaveLength(300);
});
