import { getRowRange } from '../column';
import { createPattern } from '../pattern';
import { type Match, planScan, runScan } from '../scan';
import type { SearchIndex } from '../search-index';
import { NAME_SEPARATOR } from '../search-keys';

const MIN_ARTIST_LENGTH = 2;

/** Finds the songs named `title` with an artist name that `credit` starts with. */
function findCreditedTitle(index: SearchIndex, title: string, credit: string): Match[] {
  return runScan(index, planScan('title', createPattern(title), 'whole')).flatMap(match => {
    const column = match.shard.keys.artist;
    const { start, end } = getRowRange(column, match.rowIndex);
    const artist = column.text
      .slice(start, end)
      .split(NAME_SEPARATOR)
      .find(name => name.length >= MIN_ARTIST_LENGTH && credit.startsWith(name));
    return artist ? { ...match, terms: { ...match.terms, artist: createPattern(artist) } } : [];
  });
}

/**
 * Finds a whole title with a whole artist name, ignoring the performers or other words that follow
 * that name: 싸이 아이유 어땠을까. Longer titles come first.
 */
export function findExtendedCreditMatches(index: SearchIndex, text: string): Match[] {
  const matches: Match[] = [];
  for (let titleLength = text.length - MIN_ARTIST_LENGTH; titleLength > 0; titleLength--) {
    matches.push(
      ...findCreditedTitle(index, text.slice(0, titleLength), text.slice(titleLength)),
      ...findCreditedTitle(index, text.slice(-titleLength), text.slice(0, -titleLength)),
    );
  }
  return matches;
}
