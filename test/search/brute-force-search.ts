import type { Song } from '../../src/songs/song';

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

function listTitles(song: Song): string[] {
  return [song.title, song.mainTitle ?? song.title, ...song.titleAliases].map(normalizeName);
}

function listArtists(song: Song): string[] {
  return [song.artist, ...song.artistAliases].map(normalizeName);
}

function hasWholeName(names: string[], query: string): boolean {
  return names.some(name => name.length === query.length && hasPrefix(name, query));
}

/** Returns -1 if `song` does not match. */
function getTier(song: Song, query: string): number {
  const titles = listTitles(song);
  const artists = listArtists(song);
  return [
    song.number === query,
    titles.some(title => hasPrefix(title, query)),
    artists.some(artist => hasPrefix(artist, query)),
    [...titles, ...artists, song.number].some(name => hasSubstring(name, query)),
  ].indexOf(true);
}

export function searchByBruteForce(
  songs: readonly Song[],
  typedQuery: string,
  ownSongIds: string[],
): Song[] {
  const query = normalizeName(typedQuery);
  return songs
    .map(song => {
      const tier = getTier(song, query);
      const isWhole = hasWholeName([[], listTitles(song), listArtists(song)][tier] ?? [], query);
      const rank = song.popularRank ?? Number.MAX_SAFE_INTEGER;
      return { song, tier, rank, isOwn: ownSongIds.includes(song.id), isWhole };
    })
    .filter(({ tier }) => query !== '' && tier !== -1)
    .sort(
      (left, right) =>
        left.tier - right.tier ||
        left.rank - right.rank ||
        Number(right.isOwn) - Number(left.isOwn) ||
        Number(right.isWhole) - Number(left.isWhole) ||
        right.song.popularity - left.song.popularity,
    )
    .slice(0, 200)
    .map(({ song }) => song);
}
