import { createPattern, type Pattern } from '../pattern';
import { collectTiers, comparePositions, MAX_MATCH_COUNT } from '../ranking';
import { type Anchor, type Match, planScan, runScan } from '../scan';
import type { SearchIndex } from '../search-index';
import { type SearchField, UNRANKED } from '../shard';

const DIGITS_ONLY = /^\d+$/;

function findInField(
  index: SearchIndex,
  field: SearchField,
  pattern: Pattern,
  anchor: Anchor,
): Match[] {
  if (field === 'number' && !DIGITS_ONLY.test(pattern.text)) {
    return [];
  }
  return runScan(index, planScan(field, pattern, anchor), MAX_MATCH_COUNT);
}

function getPopularRank({ shard, rowIndex }: Match): number {
  return shard.popularRanks[rowIndex] ?? UNRANKED;
}

/** Among songs of equal `popularRank`, whole titles precede longer ones. */
function findTitlePrefixes(index: SearchIndex, pattern: Pattern): Match[] {
  const matches = findInField(index, 'title', pattern, 'whole').concat(
    findInField(index, 'title', pattern, 'prefix'),
  );
  return matches
    .filter(match => getPopularRank(match) !== UNRANKED)
    .sort((left, right) => getPopularRank(left) - getPopularRank(right))
    .concat(matches.filter(match => getPopularRank(match) === UNRANKED));
}

function findSubstrings(index: SearchIndex, pattern: Pattern): Match[] {
  return (['title', 'artist', 'number'] as const)
    .flatMap(field => findInField(index, field, pattern, 'substring'))
    .sort(comparePositions);
}

/** Finds the songs that contain `text`: exact number, title prefix, artist prefix, substring. */
export function findDirectMatches(index: SearchIndex, text: string): Match[] {
  const pattern = createPattern(text);
  return collectTiers([
    () => findInField(index, 'number', pattern, 'whole'),
    () => findTitlePrefixes(index, pattern),
    () => findInField(index, 'artist', pattern, 'prefix'),
    () => findSubstrings(index, pattern),
  ]);
}
