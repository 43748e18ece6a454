import type { SavedSong } from '../songs/saved-song';
import { getLeadName, getMainTitle, type Song } from '../songs/song';
import { getRowSong } from './brand-index';
import { findMatches } from './find-matches';
import type { BrandSearch } from './search-songs';

const MAX_SONG_COUNT_PER_QUERY = 5;

/**
 * Returns the songs of the searched brand that may be `song`, likeliest first: the results of a
 * search for each of its titles, with and then without its lead artist.
 */
export function findClosestSongs(search: BrandSearch, song: SavedSong): Song[] {
  const artist = getLeadName(song);
  const titles = [getMainTitle(song)].concat(song.subtitle ?? [], song.koreanTitle ?? []);
  const queries = [...titles.map(title => `${artist} ${title}`), ...titles];
  const rows = queries.flatMap(query =>
    findMatches(search, query)
      .slice(0, MAX_SONG_COUNT_PER_QUERY)
      .map(match => match.row),
  );
  return Array.from(new Set(rows), row => getRowSong(search, row));
}
