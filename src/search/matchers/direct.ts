import { createPattern, type Pattern } from '../pattern';
import { collectTiers, comparePositions, getAnchor, MAX_MATCH_COUNT } from '../ranking';
import { type Anchor, type Match, planScan, runScan } from '../scan';
import type { SearchIndex } from '../search-index';
import { type SearchField, UNRANKED } from '../shard';

const DIGITS_ONLY = /^\d+$/;
const WIDER_ANCHORS = { whole: 'prefix', prefix: 'substring' } as const;

type FindInField = (anchor: Anchor) => Match[];

/**
 * Whole names are among the prefixes, and prefixes among the substrings, so a narrower anchor needs
 * its own scan only if the scan for the wider one stopped early.
 */
function createFieldFinder(index: SearchIndex, field: SearchField, pattern: Pattern): FindInField {
  const matchesByAnchor: Partial<Record<Anchor, Match[]>> = {};

  function findMatches(anchor: Anchor): Match[] {
    const widerMatches = anchor === 'substring' ? undefined : getMatches(WIDER_ANCHORS[anchor]);
    if (!widerMatches || widerMatches.length >= MAX_MATCH_COUNT) {
      return runScan(index, planScan(field, pattern, anchor), MAX_MATCH_COUNT);
    }
    return widerMatches.filter(({ shard, offset }) => {
      const matchAnchor = getAnchor(shard.keys[field].text, offset, pattern.text.length);
      return matchAnchor === anchor || matchAnchor === 'whole';
    });
  }

  function getMatches(anchor: Anchor): Match[] {
    return (matchesByAnchor[anchor] ??= findMatches(anchor));
  }

  return getMatches;
}

function getPopularRank({ shard, rowIndex }: Match): number {
  return shard.popularRanks[rowIndex] ?? UNRANKED;
}

function isPopular({ shard, rowIndex }: Match): boolean {
  return rowIndex < shard.popularRanks.length;
}

/** Among songs of equal `popularRank`, whole titles precede longer ones. */
function findTitlePrefixes(findInTitles: FindInField): Match[] {
  const matches = findInTitles('whole').concat(findInTitles('prefix'));
  return matches
    .filter(isPopular)
    .sort((left, right) => getPopularRank(left) - getPopularRank(right))
    .concat(matches);
}

/** Finds the songs that contain `text`: exact number, title prefix, artist prefix, substring. */
export function findDirectMatches(index: SearchIndex, text: string): Match[] {
  const pattern = createPattern(text);
  const findInTitles = createFieldFinder(index, 'title', pattern);
  const findInArtists = createFieldFinder(index, 'artist', pattern);
  const findInNumbers: FindInField = DIGITS_ONLY.test(text)
    ? createFieldFinder(index, 'number', pattern)
    : () => [];
  return collectTiers([
    () => findInNumbers('whole'),
    () => findTitlePrefixes(findInTitles),
    () => findInArtists('prefix'),
    () =>
      findInTitles('substring')
        .concat(findInArtists('substring'), findInNumbers('substring'))
        .sort(comparePositions),
  ]);
}
