import { listOtherVersions } from '../../src/search/brand-index';
import { searchSongs } from '../../src/search/search-songs';
import type { Song } from '../../src/songs/song';
import { buildSearch, listShownSongs, searchTitles } from './build-index';

function buildCredit(...namesByPerformer: string[][]): Partial<Song> {
  const performers = namesByPerformer.map(([name = '', ...aliases]) => ({
    id: name,
    name,
    aliases,
  }));
  return { artist: performers.map(({ name }) => name).join(), performers };
}

const SONGS: Partial<Song>[] = [
  { title: 'Hype boy', titleReadings: ['하이프 보이'], ...buildCredit(['NewJeans']) },
  { title: 'Bohemian Rhapsody', titleReadings: ['보히미언 랩소디'], ...buildCredit(['Queen']) },
  { title: 'Tears', titleReadings: ['티어스'], ...buildCredit(['소찬휘']) },
  {
    title: 'Sugar',
    artist: 'Maroon 5',
    performers: [{ id: 'Maroon 5', name: 'Maroon 5', readings: ['머룬 파이브'] }],
  },
  { title: '夜に駆ける', titleReadings: ['요루니 카케루'], ...buildCredit(['YOASOBI']) },
  { title: '강남스타일', ...buildCredit(['싸이']) },
  { title: '보고 싶다', ...buildCredit(['김범수']) },
  { title: '야생화', ...buildCredit(['박효신']) },
  { title: '흔들리는 꽃들 속에서 네 샴푸향이 느껴진거야', ...buildCredit(['장범준']) },
  { title: 'All For You', ...buildCredit(['서인국'], ['정은지']) },
  { title: '먼지가 되어', ...buildCredit(['정준영'], ['로이킴']) },
  { title: '여수 밤바다', ...buildCredit(['버스커 버스커']) },
  { title: '다시 만난 세계', titleAliases: ['다만세'], ...buildCredit(['소녀시대', '소시']) },
  { title: '모든 날, 모든 순간', ...buildCredit(['폴킴']) },
  { title: '벌써 일년', ...buildCredit(['브라운 아이즈']) },
  { title: '소주 한 잔', ...buildCredit(['임창정']) },
  { title: '10점 만점에 10점', ...buildCredit(['2PM']) },
  { title: 'MORE & MORE', ...buildCredit(['TWICE']) },
  { title: '안동역에서', number: '1102', ...buildCredit(['진성']) },
  { title: '좋니', ...buildCredit(['윤종신']) },
  { title: '오래된 노래', ...buildCredit(['스탠딩 에그']) },
  { title: '나를 찾아줘', ...buildCredit(['지코']) },
  { title: '낭만에 대하여', ...buildCredit(['최백호']) },
  { title: '걱정 말아요 그대', ...buildCredit(['이적']) },
  { title: '첫눈처럼 너에게 가겠다', series: '도깨비', ...buildCredit(['에일리']) },
  { title: '紅蓮華', series: '鬼滅の刃', seriesAliases: ['귀멸의 칼날'], ...buildCredit(['LiSA']) },
  { title: '비밀번호 486', ...buildCredit(['윤하']) },
  { title: '거리에서', ...buildCredit(['성시경']) },
  { title: '밤편지', ...buildCredit(['아이유']) },
];

describe.each<[string, Record<string, string>]>([
  [
    'a foreign name in Hangul',
    {
      하입보이: 'Hype boy',
      '보헤미안 랩소디': 'Bohemian Rhapsody',
      마룬파이브: 'Sugar',
      요아소비: '夜に駆ける',
      '소찬휘 티얼스': 'Tears',
    },
  ],
  [
    'another script',
    {
      'gangnam style': '강남스타일',
      bogoshipda: '보고 싶다',
      'park hyo shin': '야생화',
      'sung si kyung': '거리에서',
      'yoru ni kakeru': '夜に駆ける',
      よるにかける: '夜に駆ける',
      'kim bum soo bogo sipda': '보고 싶다',
    },
  ],
  [
    'words in any order',
    {
      '장범준 샴푸향': '흔들리는 꽃들 속에서 네 샴푸향이 느껴진거야',
      '정은지 all for you': 'All For You',
      '로이킴 정준영 먼지가 되어': '먼지가 되어',
      'queen rhapsody': 'Bohemian Rhapsody',
      '버스커 여수': '여수 밤바다',
      'ㅂㅎㅅ ㅇㅅㅎ': '야생화',
      '그대 걱정말아요': '걱정 말아요 그대',
    },
  ],
  ['an abbreviation', { '소시 다만세': '다시 만난 세계', 모날모순: '모든 날, 모든 순간' }],
  [
    'numbers and symbols',
    {
      '벌써 1년': '벌써 일년',
      '소주 1잔': '소주 한 잔',
      십점만점에십점: '10점 만점에 10점',
      'more and more twice': 'MORE & MORE',
      '비밀번호 사팔육': '비밀번호 486',
      '임창정 소주 1잔': '소주 한 잔',
    },
  ],
  [
    'a spoken sentence',
    {
      '안동역에서 찾아줘': '안동역에서',
      '윤종신이 부른 좋니': '좋니',
      '1102번': '안동역에서',
      '아이유의 밤편지 번호 좀 알려 주세요': '밤편지',
      '아 그 뭐더라 윤종신 좋니 그거 쪼까 찾아줘잉': '좋니',
      '박효신 노래': '야생화',
      '나를 찾아줘': '나를 찾아줘',
      '오래된 노래 틀어줘': '오래된 노래',
    },
  ],
  [
    'a half-remembered title',
    {
      '낭만에 대해서': '낭만에 대하여',
      '첫눈처럼 너에게 갈게': '첫눈처럼 너에게 가겠다',
      '밤편지 (Live)': '밤편지',
    },
  ],
  ['a drama or anime', { '도깨비 ost': '첫눈처럼 너에게 가겠다', '귀멸의 칼날': '紅蓮華' }],
])('%s', (_kind, titlesByQuery) => {
  it.each(Object.entries(titlesByQuery))('finds by %s only %s', (query, title) => {
    expect(searchTitles(SONGS, query)).toEqual([title]);
  });
});

it.each([
  'asdfghjkl',
  '뷁뛟쀍',
  '우주 고양이 탱고',
  '아이유 우주 고양이',
  'ㅋㅌㅊㅍㅋㅌㅊ',
  'zzzzxxxx',
])('finds nothing for the nonsense %s', query => {
  expect(searchTitles(SONGS, query)).toEqual([]);
});

it('does not call a result approximate when the query consists of its names', () => {
  expect(searchSongs(buildSearch(SONGS), '여수 버스커').isApproximate).toBe(false);
});

it('ranks a whole name that sounds like the query before longer literal matches', () => {
  const songs = [
    { title: '크립토나이트', popularity: 900 },
    { title: 'Creep', titleReadings: ['크리프'] },
  ];

  expect(searchTitles(songs, '크립')).toEqual(['Creep', '크립토나이트']);
});

it('adds a long foreign title whose reading differs in one vowel to the literal matches', () => {
  const songs = [{ title: '세뇨리따' }, { title: 'Senorita', titleReadings: ['세노리타'] }];

  expect(searchTitles(songs, '세뇨리따')).toEqual(['세뇨리따', 'Senorita']);
});

it('reads an English title by its reading and not by its letters', () => {
  const songs = [{ title: '플라이' }, { title: 'Pray', titleReadings: ['프레이'] }];

  expect(searchTitles(songs, '플라이')).toEqual(['플라이']);
});

it('ranks a whole artist with a whole title before a credit that contains the same initials', () => {
  const songs = [
    {
      title: '크리스마스니까',
      popularity: 900,
      ...buildCredit(['성시경'], ['박효신'], ['이석훈']),
    },
    { title: '야생화', ...buildCredit(['박효신']) },
  ];

  expect(searchTitles(songs, 'ㅂㅎㅅ ㅇㅅㅎ')).toEqual(['야생화', '크리스마스니까']);
});

it('does not take one Korean word for another that sounds like it', () => {
  expect(searchTitles([{ title: '불' }, { title: '풀' }], '불')).toEqual(['불']);
});

describe('versions', () => {
  const search = buildSearch([
    {
      number: '1',
      workId: 'a',
      title: 'Dynamite(EDM Remix)',
      mainTitle: 'Dynamite',
      popularity: 500,
    },
    { number: '2', workId: 'a', title: 'Dynamite', popularity: 900 },
    {
      number: '3',
      workId: 'a',
      title: 'Dynamite(Tropical Remix)',
      mainTitle: 'Dynamite',
      popularity: 400,
    },
    { number: '4', workId: 'b', title: 'Dynamite', popularity: 100 },
  ]);

  it.each([
    { rule: 'fold under their original', query: 'dynamite', expectedNumbers: ['2', '4'] },
    { rule: 'are listed when the query names them', query: 'remix', expectedNumbers: ['1', '3'] },
    {
      rule: 'come first when the query has the title too',
      query: 'dynamite edm',
      expectedNumbers: ['1'],
    },
    { rule: 'are found by number', query: '3', expectedNumbers: ['3'] },
  ])('$rule', ({ query, expectedNumbers }) => {
    expect(listShownSongs(search, query).map(song => song.number)).toEqual(expectedNumbers);
  });

  it('can be listed under their original, best known first', () => {
    const { row } = searchSongs(search, 'dynamite').results[0]!;

    expect(listOtherVersions(search, row).map(song => song.number)).toEqual(['1', '3']);
  });
});

describe('the artist card', () => {
  const bts = buildCredit(['방탄소년단', 'BTS']);
  const search = buildSearch([
    { title: '봄날', workId: 'spring', popularity: 900, ...bts },
    { title: '봄날 MR', workId: 'spring', popularity: 850, ...bts },
    { title: 'Guest', popularity: 820, performers: [{ ...bts.performers![0]!, isGuest: true }] },
    { title: 'DNA', popularity: 800, ...bts },
    { title: 'Butter', popularity: 700, ...bts },
    { title: 'IDOL', popularity: 600, ...bts },
  ]);

  it('names the artist and counts every song', () => {
    expect(searchSongs(search, 'bts').artistCard).toMatchObject({
      performer: { name: '방탄소년단' },
      matchedName: 'BTS',
      songCount: 6,
    });
  });

  it('has three best-known works as a lead, which the results do not repeat', () => {
    expect(listShownSongs(search, 'bts').map(song => song.title)).toEqual([
      '봄날',
      'DNA',
      'Butter',
      'Guest',
      'IDOL',
    ]);
  });

  it('is absent for one initial', () => {
    expect(searchSongs(buildSearch([buildCredit(['숀'])]), 'ㅅ').artistCard).toBeUndefined();
  });

  it('is absent for the start of a name', () => {
    expect(searchSongs(search, '방탄').artistCard).toBeUndefined();
  });

  it('is absent when a title of that name is far better known', () => {
    const songs = [
      { title: '소녀', popularity: 900 },
      ...new Array(300).fill({ popularity: 500 }),
      buildCredit(['소녀']),
    ];

    expect(searchSongs(buildSearch(songs), '소녀').artistCard).toBeUndefined();
  });
});
