import type { Song } from '../../src/catalog/song';
import { getHighlights, type Highlights } from '../../src/search/highlights';
import { searchSongs } from '../../src/search/search-songs';
import { buildIndex } from './build-index';

function highlightSong(song: Partial<Song>, query: string): Highlights | undefined {
  return searchSongs(buildIndex([song]), query).results.map(getHighlights)[0];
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
  { kind: 'for a typo', title: 'First Love (Live)', query: 'firstove', start: 0, end: 10 },
])('marks the title range $kind', ({ title, query, start, end }) => {
  expect(highlightSong({ title }, query)?.titleRanges).toEqual([{ start, end }]);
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

it.each(['titleAliases', 'artistAliases'])('returns the one of %s that matched', field => {
  expect(highlightSong({ [field]: ['파랑', '블루밍'] }, '블루')?.matchedAlias).toEqual({
    text: '블루밍',
    ranges: [{ start: 0, end: 2 }],
  });
});

it('returns no alias when the displayed artist shows the match', () => {
  expect(highlightSong({ artist: '아이유(IU)', artistAliases: ['IU'] }, 'iu')).toEqual({
    titleRanges: [],
    artistRanges: [{ start: 4, end: 6 }],
  });
});
