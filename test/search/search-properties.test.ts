import { assemble, convertHangulToQwerty, disassemble } from 'es-hangul';
import fc from 'fast-check';

import type { Song } from '../../src/songs/song';
import { getRowSong } from '../../src/search/brand-index';
import { findMatches } from '../../src/search/find-matches';
import { findMatchedName } from '../../src/search/highlights';
import { findDirectMatches } from '../../src/search/matchers/direct';
import { rankMatches } from '../../src/search/ranking';
import { searchSongs } from '../../src/search/search-songs';
import { normalizeText } from '../../src/songs/normalize';
import { searchByBruteForce } from './brute-force-search';
import { buildSearch, buildSongs, listShownSongs, searchTitles } from './build-index';

const seed = 1;

function generateText(
  alphabet: string | string[],
  minLength: number,
  maxLength: number,
): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...alphabet), minLength, maxLength });
}

// Few distinct characters, so that most queries match several songs in several tiers.
const NAME_ALPHABET = '사소랑라해aB !|';
const names = generateText(NAME_ALPHABET, 0, 6);
const queries = generateText(`${NAME_ALPHABET}12ㅅㄹㅎ`, 1, 4);
const songFields = fc.record({
  title: names,
  mainTitle: fc.option(generateText('사소랑a', 1, 2), { nil: undefined }),
  artist: names,
  titleAliases: fc.array(names, { maxLength: 1 }),
  artistAliases: fc.array(names, { maxLength: 2 }),
  popularity: fc.nat(5),
  isCharted: fc.boolean(),
});

function generateCatalog(minLength: number, maxLength: number): fc.Arbitrary<Song[]> {
  return fc.array(songFields, { minLength, maxLength, size: 'max' }).map(songs =>
    buildSongs(
      songs.map(({ isCharted, ...song }, index) => ({
        ...song,
        number: String(index + 1),
        popularRank: isCharted && index < 40 ? 40 - index : undefined,
      })),
    ),
  );
}

it.each([
  { size: 'small', catalogs: generateCatalog(0, 40), numRuns: 40 },
  { size: 'large', catalogs: generateCatalog(900, 1_000), numRuns: 2 },
])(
  'ranks direct matches as a brute-force search does in $size catalogs',
  ({ catalogs, numRuns }) => {
    const queryLists = fc.array(queries, { minLength: 30, maxLength: 30 });
    const property = fc.property(catalogs, queryLists, (songs, queryList) => {
      const ownSongIds = songs.filter((_, index) => index % 9 === 0).map(song => song.id);
      const search = buildSearch(songs, ownSongIds);
      for (const query of queryList.filter(text => text.trim() !== '')) {
        const expectedIds = searchByBruteForce(songs, query, ownSongIds).map(song => song.id);

        const matches = rankMatches(search, findDirectMatches(search, normalizeText(query)));

        expect(matches.slice(0, 200).map(({ row }) => getRowSong(search, row).id)).toEqual(
          expectedIds,
        );
      }
    });

    fc.assert(property, { seed, numRuns });
  },
);

it('finds every song that a brute-force search finds', () => {
  const property = fc.property(generateCatalog(0, 40), queries, (songs, query) => {
    const expectedIds = searchByBruteForce(songs, query, []).map(song => song.id);

    const ids = listShownSongs(buildSearch(songs), query).map(song => song.id);

    expect(ids).toEqual(expect.arrayContaining(expectedIds));
  });

  fc.assert(property, { seed });
});

it('lists no song twice', () => {
  const property = fc.property(generateCatalog(0, 40), queries, (songs, query) => {
    const ids = listShownSongs(buildSearch(songs), query).map(song => song.id);

    expect(ids).toEqual([...new Set(ids)]);
  });

  fc.assert(property, { seed });
});

it('gives the same response when whitespace is added to the query', () => {
  const whitespace = generateText(' \t\n\u00a0\u3000', 1, 2);
  const typedQueries = fc.oneof(
    queries,
    queries.map(convertHangulToQwerty),
    queries.map(query => query.normalize('NFD')),
  );
  const property = fc.property(
    generateCatalog(0, 40),
    typedQueries,
    whitespace,
    (songs, query, space) => {
      const search = buildSearch(songs);

      expect(searchSongs(search, ['', ...query, ''].join(space))).toEqual(
        searchSongs(search, query),
      );
    },
  );

  fc.assert(property, { seed });
});

it('throws for no title and no query', () => {
  const alphabet = [...'.*+?^$(){}[]\\|"\t\n\0😀ㆍㅗㅐㅄ값hoeE\u0301', '\ud83d', '\ude00'];
  const texts = fc.oneof(generateText(alphabet, 0, 8), fc.string({ unit: 'binary' }), fc.string());
  const property = fc.property(texts, texts, (title, text) => {
    const search = buildSearch([{ title, artist: text }]);

    for (const query of [title, text + title]) {
      expect(() =>
        findMatches(search, query).map(({ row, terms }) =>
          findMatchedName(getRowSong(search, row), terms, 'title', [title]),
        ),
      ).not.toThrow();
    }
  });

  fc.assert(property, { seed, numRuns: 300 });
});

it('finds a Korean title after each of its keystrokes', () => {
  const property = fc.property(generateText('사랑했괜찮닭의꽃없어쉬', 1, 5), title => {
    const keystrokes = [...disassemble(title)];
    keystrokes.forEach((_, index) => {
      expect(searchTitles([{ title }], assemble(keystrokes.slice(0, index + 1)))).toEqual([title]);
    });
  });

  fc.assert(property, { seed });
});

it('finds a title after any one edit', () => {
  const property = fc.property(generateText('abc가나', 5, 9), fc.nat(), (title, randomIndex) => {
    const index = randomIndex % title.length;
    const [head, character, tail] = [
      title.slice(0, index),
      title.charAt(index),
      title.slice(index + 1),
    ];
    const mistypedTitles = [
      head + tail,
      `${head}x${tail}`,
      `${head}x${character}${tail}`,
      head + tail.charAt(0) + character + tail.slice(1),
    ];

    for (const query of mistypedTitles) {
      expect(searchTitles([{ title }], query)).toEqual([title]);
    }
  });

  fc.assert(property, { seed, numRuns: 300 });
});
