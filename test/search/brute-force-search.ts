import type { Song } from '../../src/catalog/song';

// A literal reading of the direct matches in docs/search.md, which shares no code with the index.
const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';

function normalizeName(name: string): string {
  const compactName = name.toLowerCase().replace(/\s/g, '');
  return compactName.replace(/[!-/:-@|]/g, '') || compactName;
}

function getInitial(character: string): string | undefined {
  return INITIAL_CONSONANTS[Math.floor((character.charCodeAt(0) - 0xac00) / 588)];
}

function hasPrefix(name: string, query: string): boolean {
  return [...query].every(
    (character, index) => character === name[index] || character === getInitial(name.charAt(index)),
  );
}

function hasSubstring(name: string, query: string): boolean {
  return [...name].some((_, index) => hasPrefix(name.slice(index), query));
}

function isWholeTitle(title: string, query: string): boolean {
  return [title, title.replace(/ \(.*\)$/, '')]
    .map(normalizeName)
    .some(name => name.length === query.length && hasPrefix(name, query));
}

/** Returns -1 if `song` does not match. */
function getTier(song: Song, query: string): number {
  const titles = [song.title, ...song.titleAliases].map(normalizeName);
  const artists = [song.artist, ...song.artistAliases].map(normalizeName);
  return [
    song.number === query,
    titles.some(title => hasPrefix(title, query)),
    artists.some(artist => hasPrefix(artist, query)),
    [...titles, ...artists, song.number].some(name => hasSubstring(name, query)),
  ].indexOf(true);
}

export function searchByBruteForce(songs: readonly Song[], typedQuery: string): Song[] {
  const query = normalizeName(typedQuery);
  return songs
    .map(song => {
      const tier = getTier(song, query);
      const isWhole =
        tier === 1 && [song.title, ...song.titleAliases].some(title => isWholeTitle(title, query));
      return { song, tier, rank: song.popularRank ?? Number.MAX_SAFE_INTEGER, isWhole };
    })
    .filter(({ tier }) => query !== '' && tier !== -1)
    .sort(
      (left, right) =>
        left.tier - right.tier ||
        left.rank - right.rank ||
        Number(right.isWhole) - Number(left.isWhole),
    )
    .slice(0, 200)
    .map(({ song }) => song);
}
