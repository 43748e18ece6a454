import { getRowSong } from '../../src/search/brand-index';
import { searchCatalog } from '../../src/search/search-catalog';
import { createBrandSearch } from '../../src/search/search-songs';
import { buildIndex } from './build-index';

const TJ_INDEX = buildIndex([
  {
    number: '11491',
    title: '소주 한 잔',
    equivalentSongs: [{ songId: 'ky-9431', brand: 'KY', number: '9431' }],
  },
  { number: '9431', title: 'Ditto 2' },
  { number: '555', title: '밤편지' },
]);
const KY_INDEX = buildIndex(
  [
    {
      number: '9431',
      title: '소주 한 잔',
      titleAliases: ['여보세요 나야'],
      equivalentSongs: [{ songId: 'tj-11491', brand: 'TJ', number: '11491' }],
    },
    { number: '555', title: 'Ditto' },
  ],
  'KY',
);

function searchTj(query: string) {
  const response = searchCatalog(createBrandSearch(TJ_INDEX), [TJ_INDEX, KY_INDEX], query);
  return {
    numbers: response.results.map(({ row }) => getRowSong(TJ_INDEX, row).number),
    otherBrandSongId: response.otherBrandSong?.id,
  };
}

describe('a number with its brand', () => {
  it.each(['TJ 11491', '태진 11491번', 'tj 011491 찾아줘'])('finds the song by %s', query => {
    expect(searchTj(query).numbers).toEqual(['11491']);
  });

  it.each(['KY 9431', '금영 9431'])('gives the linked number for %s', query => {
    expect(searchTj(query).numbers).toEqual(['11491']);
  });

  it("never gives the searched brand's unrelated song with that number", () => {
    expect(searchTj('KY 555')).toEqual({ numbers: [], otherBrandSongId: 'ky-555' });
  });
});

describe('a song on the other brand', () => {
  it('is reported when the searched brand has only longer titles', () => {
    expect(searchTj('ditto')).toEqual({ numbers: ['9431'], otherBrandSongId: 'ky-555' });
  });

  it.each(['밤편지', '소주', '여보세요 나야', '없는 노래 제목'])(
    'is not reported for %s',
    query => {
      expect(searchTj(query).otherBrandSongId).toBeUndefined();
    },
  );
});
