import { searchSongs } from '../../src/search/search-songs';
import { buildIndex, searchTitles } from './build-index';

describe('matching', () => {
  it.each([
    { kind: 'initials', title: '사랑했지만', query: 'ㅅㄹㅎㅈㅁ' },
    { kind: 'fused initials', title: '사랑했지만', query: 'ㅅㅀㅈㅁ' },
    { kind: 'syllables with initials', title: '사랑했지만', query: '사랑ㅎㅈㅁ' },
    { kind: 'initials with Latin letters', title: '가시덩굴 Romance', query: 'ㄱㅅㄷㄱ romance' },
    { kind: 'other spacing', title: '사랑 했지만', query: '사랑했 지 만' },
    { kind: 'a trailing Cheonjiin dot', title: '사랑했지만', query: '사랑ㅎㆍ' },
    { kind: 'its punctuation', title: '!!!', query: '!!!' },
    { kind: 'its digits', title: '119', query: '119' },
  ])('finds a title by $kind', ({ title, query }) => {
    expect(searchSongs(buildIndex([{ title }, { title: '밤편지' }]), query)).toMatchObject({
      results: [{ song: { title } }],
      isApproximate: false,
    });
  });

  it('requires the syllables of a mixed query to be equal', () => {
    expect(searchTitles([{ title: '소리해' }, { title: '사랑해' }], '사ㄹㅎ')).toEqual(['사랑해']);
  });

  it('finds the songs of an artist by an alias', () => {
    expect(
      searchTitles([{ title: '밤편지', artist: '아이유', artistAliases: ['IU'] }], 'iu'),
    ).toEqual(['밤편지']);
  });

  it('finds a title by its Korean reading', () => {
    expect(
      searchTitles([{ title: '雪の華', titleAliases: ['유키노 하나'] }], '유키노하나'),
    ).toEqual(['雪の華']);
  });

  it('does not match across two aliases', () => {
    expect(searchTitles([{ artistAliases: ['가나', '다라'] }], '나다')).toEqual([]);
  });

  it('finds nothing for a blank query', () => {
    expect(searchTitles([{ artist: '' }], ' ')).toEqual([]);
  });

  it('finds nothing for a pasted text of 10,000 characters', () => {
    expect(searchTitles([{ title: '라라라라' }], '라'.repeat(10_000))).toEqual([]);
  });
});

describe('ranking', () => {
  it('orders exact number, title prefix, artist prefix and substring', () => {
    const songs = [
      { number: '1', title: 'Substring 24', popularRank: 1 },
      { number: '2', title: 'Artist', artist: '24K' },
      { number: '3', title: '24시간' },
      { number: '24', title: 'Number' },
    ];

    expect(searchTitles(songs, '24')).toEqual(['Number', '24시간', 'Artist', 'Substring 24']);
  });

  it('ranks a partial number as a substring', () => {
    const songs = [
      { number: '245', title: 'Number' },
      { title: 'Artist', artist: '24K' },
    ];

    expect(searchTitles(songs, '24')).toEqual(['Artist', 'Number']);
  });

  it('ranks a title alias as a title', () => {
    const songs = [
      { title: 'Artist', artist: '블루' },
      { title: 'Blueming', titleAliases: ['블루밍'] },
    ];

    expect(searchTitles(songs, '블루')).toEqual(['Blueming', 'Artist']);
  });

  it('orders a tier by popularRank, with unranked songs last', () => {
    const songs = [
      { title: '봄' },
      { title: '봄비', popularRank: 9 },
      { title: '봄날', popularRank: 2 },
    ];

    expect(searchTitles(songs, '봄')).toEqual(['봄날', '봄비', '봄']);
  });

  it.each(['봄', '봄 (드라마 OST)', '봄 (Feat.가인(BEG))', '봄 (드라마'])(
    'puts the title %s before 300 longer ones',
    title => {
      const songs = [...new Array(300).fill({ title: '봄날' }), { title }];

      expect(searchTitles(songs, '봄')[0]).toBe(title);
    },
  );

  it.each([
    { songCount: 200, isTruncated: false },
    { songCount: 201, isTruncated: true },
  ])('reports isTruncated=$isTruncated for $songCount matches', ({ songCount, isTruncated }) => {
    const response = searchSongs(buildIndex(new Array(songCount).fill({ title: '봄봄' })), '봄');

    expect(response.results).toHaveLength(200);
    expect(response.isTruncated).toBe(isTruncated);
  });
});
