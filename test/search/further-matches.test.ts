import { searchSongs } from '../../src/search/search-songs';
import { buildSearch, searchTitles } from './build-index';

describe('incomplete last syllable', () => {
  it.each([
    { missing: 'final', query: '밤펴', title: '밤편지' },
    { missing: 'second vowel', query: '사고', title: '사과' },
    { missing: 'second final', query: '나의살', title: '나의 삶' },
    { missing: 'next vowel', query: '살', title: '사랑' },
    { missing: 'next vowel after a cluster', query: '밤펹', title: '밤편지' },
    { missing: 'final inside a title', query: '비우사', title: '가을비 우산속' },
  ])('finds $title by $query, which lacks the $missing', ({ query, title }) => {
    expect(searchTitles([{ title }], query)).toEqual([title]);
  });

  it('does not change a typed vowel', () => {
    expect(searchTitles([{ title: '밤편지' }], '밤파')).toEqual([]);
  });

  it('follows the direct matches', () => {
    const songs = [{ title: '사랑', popularRank: 1 }, { title: '바람과 함께 사라지다' }];

    expect(searchTitles(songs, '사라')).toEqual(['바람과 함께 사라지다', '사랑']);
  });
});

describe('artist with title', () => {
  const songs = [
    { title: '좋은 날 (Live)', mainTitle: '좋은 날', artist: '아이유', artistAliases: ['IU'] },
    { title: '좋은 날', artist: '멜로망스' },
    { title: '봄날', artist: '방탄소년단' },
    {
      title: '너밖에 몰라',
      artist: '효린(Feat.매드클라운)',
      performers: [{ id: '효린', name: '효린' }],
    },
  ];

  it('finds the song although a cover has the artist in its title', () => {
    const cover = { title: '봄날(방탄소년단)', mainTitle: '봄날', artist: '무명' };

    expect(searchTitles([...songs, cover], '봄날 방탄소년단')).toContain('봄날');
  });

  it.each([
    '아이유 좋은날',
    '좋은날아이유',
    'IU 좋은 날',
    '아이유 좋으',
    '좋은날 아이',
    '아이유 ㅈㅇㄴ',
    'ㅇㅇㅇ ㅈㅇㄴ',
  ])('finds only the song of that artist by %s', query => {
    expect(searchTitles(songs, query)).toEqual(['좋은 날 (Live)']);
  });

  it('accepts the start of the artist before a whole title', () => {
    expect(searchTitles(songs, '방탄 봄날')).toEqual(['봄날']);
  });

  it('accepts the lead artist as a whole name', () => {
    expect(searchTitles(songs, '효린 너밖')).toEqual(['너밖에 몰라']);
  });

  it('does not combine the artist and title of different songs', () => {
    expect(searchTitles(songs, '아이유 봄날')).toEqual([]);
  });

  it('puts the whole title before a longer one', () => {
    const artistSongs = [
      { title: '봄날은 간다', artist: '김윤아' },
      { title: '봄날', artist: '김윤아' },
    ];

    expect(searchTitles(artistSongs, '김윤아 봄날')).toEqual(['봄날', '봄날은 간다']);
  });

  it('follows the direct matches', () => {
    expect(
      searchTitles([...songs, { title: '방탄소년단 봄날 메들리' }], '방탄소년단 봄날'),
    ).toEqual(['방탄소년단 봄날 메들리', '봄날']);
  });
});

describe('corrections', () => {
  it.each([
    { kind: 'Hangul typed in the Latin layout', query: 'qkavuswl', title: '밤편지' },
    { kind: 'a shifted key in the Latin layout', query: 'Rhcrlf', title: '꽃길' },
    { kind: 'compound letters in the Latin layout', query: 'rhoscksgdk', title: '괜찮아' },
    { kind: 'Latin typed in the Hangul layout', query: 'ㅠㅅㄴ', title: 'BTS' },
    { kind: 'a wrong syllable', query: '가울비우산속', title: '가을비 우산속' },
    { kind: 'a missing letter', query: 'firstove', title: 'First Love' },
    { kind: 'an extra letter', query: 'xfirstlove', title: 'First Love' },
    { kind: 'swapped letters', query: 'lvoe', title: 'Love' },
  ])('finds a similar result despite $kind', ({ query, title }) => {
    expect(searchSongs(buildSearch([{ title }]), query)).toMatchObject({
      songCount: 1,
      isApproximate: true,
    });
  });

  it.each(['싸이, 아이유 어땠을까', '어땠을까 싸이 아이유'])(
    'ignores the second performer in %s',
    query => {
      const songs = [
        { title: '어땠을까', artist: '싸이' },
        { title: '어땠을까 (OST)', mainTitle: '어땠을까', artist: '김나영' },
      ];

      expect(searchTitles(songs, query)[0]).toBe('어땠을까');
    },
  );

  it('corrects a typo in an artist', () => {
    expect(searchTitles([{ title: '봄날', artist: '방탄소년단' }], '방턴소년단')).toEqual(['봄날']);
  });

  it('corrects a wrong vowel in a short title', () => {
    expect(searchTitles([{ title: '밤편지' }], '범편지')).toEqual(['밤편지']);
  });

  it('corrects two wrong vowels', () => {
    expect(searchTitles([{ title: '가을비 우산속' }], '가울비우선속')).toEqual(['가을비 우산속']);
  });

  it('corrects nothing when the query has a match', () => {
    expect(searchTitles([{ title: 'Love' }, { title: 'Live' }], 'live')).toEqual(['Live']);
  });

  it('prefers the correction that keeps the initials', () => {
    const songs = [{ title: '사랑의 로터리' }, { title: '사랑의 배터리' }];

    expect(searchTitles(songs, '사랑의베터리')).toEqual(['사랑의 배터리', '사랑의 로터리']);
  });
});
