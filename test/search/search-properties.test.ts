import { assemble, convertHangulToQwerty, disassemble } from 'es-hangul';
import fc from 'fast-check';

import type { Song } from '../../src/catalog/song';
import { getHighlights } from '../../src/search/highlights';
import { searchSongs } from '../../src/search/search-songs';
import { searchByBruteForce } from './brute-force-search';
import { buildIndex, buildSongs, searchTitles } from './build-index';

const seed = 1;

function generateText(
  alphabet: string | string[],
  minLength: number,
  maxLength: number,
): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...alphabet), minLength, maxLength });
}

// Few distinct characters, so that most queries match several songs in several tiers.
const NAME_ALPHABET = '사소랑라해aB12 !|';
const names = generateText(NAME_ALPHABET, 0, 6);
const queries = generateText(`${NAME_ALPHABET}ㅅㄹㅎ`, 1, 4);
const titles = fc.oneof(
  names,
  generateText('사소랑a', 1, 2).map(title => `${title} (라해)`),
);
const songFields = fc.record({
  title: titles,
  artist: names,
  titleAliases: fc.array(titles, { maxLength: 1 }),
  artistAliases: fc.array(names, { maxLength: 2 }),
  popularRank: fc.oneof(fc.constant(undefined), fc.integer({ min: 1, max: 20 })),
});

function generateCatalog(minLength: number, maxLength: number): fc.Arbitrary<Song[]> {
  return fc
    .array(songFields, { minLength, maxLength, size: 'max' })
    .map(songs => buildSongs(songs.map((song, index) => ({ ...song, number: String(index + 1) }))));
}

it.each([
  { size: 'small', catalogs: generateCatalog(0, 40), numRuns: 40 },
  { size: 'large', catalogs: generateCatalog(900, 1_000), numRuns: 2 },
])('starts with the results of a brute-force search in $size catalogs', ({ catalogs, numRuns }) => {
  const queryLists = fc.array(queries, { minLength: 30, maxLength: 30 });
  const property = fc.property(catalogs, queryLists, (songs, queryList) => {
    const index = buildIndex(songs);
    for (const query of queryList) {
      const expectedIds = searchByBruteForce(songs, query).map(song => song.id);

      const ids = searchSongs(index, query).results.map(({ song }) => song.id);

      expect(ids.slice(0, expectedIds.length)).toEqual(expectedIds);
    }
  });

  fc.assert(property, { seed, numRuns });
});

it('lists no song twice', () => {
  const property = fc.property(generateCatalog(0, 40), queries, (songs, query) => {
    const ids = searchSongs(buildIndex(songs), query).results.map(({ song }) => song.id);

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
      const index = buildIndex(songs);

      expect(searchSongs(index, ['', ...query, ''].join(space))).toEqual(searchSongs(index, query));
    },
  );

  fc.assert(property, { seed });
});

it('throws for no title and no query', () => {
  const alphabet = [...'.*+?^$(){}[]\\|"\t\n\0😀ㆍㅗㅐㅄ값hoeE\u0301', '\ud83d', '\ude00'];
  const texts = fc.oneof(generateText(alphabet, 0, 8), fc.string({ unit: 'binary' }), fc.string());
  const property = fc.property(texts, texts, (title, text) => {
    const index = buildIndex([{ title, artist: text }]);

    for (const query of [title, text + title]) {
      expect(() => searchSongs(index, query).results.map(getHighlights)).not.toThrow();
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
