import { searchSongs } from '../../src/search/search-songs';
import { buildSearch, listShownSongs, searchTitles } from './build-index';

describe('matching', () => {
  it.each([
    { kind: 'initials', title: '사랑했지만', query: 'ㅅㄹㅎㅈㅁ' },
    { kind: 'fused initials', title: '사랑했지만', query: 'ㅅㅀㅈㅁ' },
    { kind: 'syllables with initials', title: '사랑했지만', query: '사랑ㅎㅈㅁ' },
    { kind: 'initials with Latin letters', title: '가시덩굴 Romance', query: 'ㄱㅅㄷㄱ romance' },
    { kind: 'other spacing', title: '사랑 했지만', query: '사랑했 지 만' },
    { kind: 'a trailing Cheonjiin dot', title: '사랑했지만', query: '사랑ㅎㆍ' },
    { kind: 'its punctuation', title: '!!!', query: '!!!' },
    { kind: 'the other kana script', title: 'コネクト', query: 'こねくと' },
    { kind: 'half-width kana', title: 'コネクト', query: 'ｺﾈｸﾄ' },
    { kind: 'its digits', title: '119', query: '119' },
  ])('finds a title by $kind', ({ title, query }) => {
    expect(searchTitles([{ title }, { title: '밤편지' }], query)).toEqual([title]);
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
      { title: 'Artist', artist: '블루스' },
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

  it('puts a whole title before 300 longer and more popular ones', () => {
    const songs = [
      ...new Array(300).fill({ title: '봄날', popularity: 900 }),
      { title: '봄 (드라마 OST)', mainTitle: '봄' },
    ];

    expect(searchTitles(songs, '봄')[0]).toBe('봄 (드라마 OST)');
  });

  it('orders equal titles by popularity', () => {
    const songs = [
      { title: '거짓말', artist: '조항조', popularity: 500 },
      { title: '거짓말', artist: '빅뱅', popularity: 900 },
    ];

    expect(listShownSongs(buildSearch(songs), '거짓말')[0]?.artist).toBe('빅뱅');
  });

  it("puts the user's own song before 300 more popular ones", () => {
    const songs = [
      ...new Array(300).fill({ title: '봄', popularity: 900 }),
      { number: '1', title: '봄비' },
    ];

    expect(listShownSongs(buildSearch(songs, ['tj-1']), '봄')[0]?.title).toBe('봄비');
  });

  it("puts a charted song before the user's own", () => {
    const songs = [
      { number: '1', title: '봄비' },
      { title: '봄날', popularRank: 9 },
    ];

    expect(listShownSongs(buildSearch(songs, ['tj-1']), '봄')[0]?.title).toBe('봄날');
  });

  it("does not take the user's song on another brand for the same number", () => {
    const songs = [
      { title: '봄날', popularity: 900 },
      { number: '1', title: '봄비' },
    ];

    expect(listShownSongs(buildSearch(songs, ['ky-1']), '봄')[0]?.title).toBe('봄날');
  });

  it('ranks the songs of a named series with the titles', () => {
    const songs = [{ title: '도깨비 방망이' }, { title: 'Beautiful', series: '도깨비' }];

    expect(searchTitles(songs, '도깨비')).toEqual(['Beautiful', '도깨비 방망이']);
  });

  it('ranks the start of a series as a substring', () => {
    const songs = [
      { title: '마음을 드려요', series: '사랑의 불시착', popularity: 900 },
      { title: '사랑의 배터리' },
    ];

    expect(searchTitles(songs, '사랑의')).toEqual(['사랑의 배터리', '마음을 드려요']);
  });

  it.each([
    { songCount: 200, isTruncated: false },
    { songCount: 201, isTruncated: true },
  ])('reports isTruncated=$isTruncated for $songCount matches', ({ songCount, isTruncated }) => {
    const response = searchSongs(buildSearch(new Array(songCount).fill({ title: '봄봄' })), '봄');

    expect(response.results).toHaveLength(200);
    expect(response.isTruncated).toBe(isTruncated);
  });
});
