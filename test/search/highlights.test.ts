import {
  findMatchedName,
  findRanges,
  findSeriesRanges,
  isSoundMatch,
} from '../../src/search/highlights';
import { searchSongs } from '../../src/search/search-songs';
import type { Song } from '../../src/songs/song';
import { buildSearch, buildSongs } from './build-index';

function findMatch(fields: Partial<Song>, query: string) {
  const song = buildSongs([fields])[0]!;
  const { artistCard, results } = searchSongs(buildSearch([song]), query);
  return { song, match: (artistCard?.songs ?? results)[0]! };
}

function highlightSong(fields: Partial<Song>, query: string) {
  const {
    song,
    match: { terms },
  } = findMatch(fields, query);
  return {
    titleRanges: findRanges(song.title, terms, 'title'),
    artistRanges: findRanges(song.artist, terms, 'artist'),
    matchedName:
      findMatchedName(song, terms, 'title', [song.title]) ??
      findMatchedName(song, terms, 'artist', [song.artist]),
  };
}

it.each([
  {
    kind: 'across spaces and punctuation',
    title: '오, 사랑 했지만',
    query: '랑했',
    start: 4,
    end: 7,
  },
  { kind: 'for initials', title: '사랑했지만', query: 'ㅀ', start: 1, end: 3 },
  { kind: 'after an emoji', title: '😀 Café', query: 'cafe', start: 3, end: 7 },
  { kind: 'of punctuation', title: '!!!', query: '!!', start: 0, end: 2 },
  { kind: 'for an incomplete syllable', title: '밤편지', query: '밤펴', start: 0, end: 2 },
  { kind: 'for the wrong layout', title: '밤편지', query: 'vuswl', start: 1, end: 3 },
  { kind: 'for a typo', title: 'First Love', query: 'firstove', start: 0, end: 10 },
  { kind: 'for a romanization', title: '봄날', query: 'bomnal', start: 0, end: 2 },
])('marks the title range $kind', ({ title, query, start, end }) => {
  expect(highlightSong({ title }, query).titleRanges).toEqual([{ start, end }]);
});

it('marks words that the query has in another order', () => {
  expect(highlightSong({ title: '걱정 말아요 그대' }, '그대 걱정말아요').titleRanges).toEqual([
    { start: 0, end: 6 },
    { start: 7, end: 9 },
  ]);
});

it('marks no name for a match of the number', () => {
  expect(highlightSong({ number: '48879' }, '887')).toEqual({ titleRanges: [], artistRanges: [] });
});

it('marks both parts of an artist with title query', () => {
  expect(highlightSong({ title: '좋은 날', artist: '아이유(IU)' }, '좋은날 아이유')).toEqual({
    titleRanges: [{ start: 0, end: 4 }],
    artistRanges: [{ start: 0, end: 3 }],
  });
});

it.each(['titleAliases', 'titleReadings', 'artistAliases'])(
  'returns the one of %s that matched',
  field => {
    expect(highlightSong({ [field]: ['파랑', '블루밍'] }, '블루').matchedName).toBe('블루밍');
  },
);

it('returns no alias when the displayed artist shows the match', () => {
  expect(highlightSong({ artist: '아이유(IU)', artistAliases: ['IU'] }, 'iu')).toEqual({
    titleRanges: [],
    artistRanges: [{ start: 4, end: 6 }],
  });
});

describe('the series', () => {
  const fields = { title: '보고싶다(보고싶다OST)', mainTitle: '보고 싶다', series: '보고 싶다' };

  it('is marked for a match in the title as listed', () => {
    const { song, match } = findMatch(fields, '보고싶다 ost');

    expect(findSeriesRanges('보고 싶다 OST', song, match.terms)).toEqual([{ start: 0, end: 9 }]);
  });

  it('is not marked when the title proper shows the match', () => {
    const { song, match } = findMatch(fields, '보고싶다');

    expect(findSeriesRanges('보고 싶다 OST', song, match.terms)).toEqual([]);
  });
});

it.each([
  { kind: 'a reading', query: '크립', fields: { title: 'Creep', titleReadings: ['크리프'] } },
  {
    kind: 'a listed spelling',
    query: '하입보이',
    fields: { title: 'Hype boy', titleAliases: ['하입보이'] },
  },
  { kind: 'a Korean title', query: '구렌게', fields: { title: '紅蓮華', koreanTitle: '구렌게' } },
  { kind: 'a romanization', query: 'bomnal', fields: { title: '봄날' } },
])('counts $kind as a match by sound', ({ query, fields }) => {
  const { song, match } = findMatch(fields, query);

  expect(isSoundMatch(song, match, query)).toBe(true);
});

it.each([
  { kind: 'the title', query: 'creep', fields: { title: 'Creep' } },
  { kind: 'the title in a sentence', query: 'creep 찾아줘', fields: { title: 'Creep' } },
  { kind: 'initials', query: 'ㅂㄴ', fields: { title: '봄날' } },
  {
    kind: 'a translation',
    query: 'spring day',
    fields: { title: '봄날', titleAliases: ['Spring Day'] },
  },
  {
    kind: 'a subtitle',
    query: 'love scenario',
    fields: { title: '사랑을 했다', subtitle: 'Love Scenario', titleReadings: ['러브 시나리오'] },
  },
])('does not count $kind as a match by sound', ({ query, fields }) => {
  const { song, match } = findMatch(fields, query);

  expect(isSoundMatch(song, match, query)).toBe(false);
});
