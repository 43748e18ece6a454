import { createPattern, type Pattern } from '../pattern';
import { collectTiers, comparePositions, getAnchor, MAX_MATCH_COUNT } from '../ranking';
import { type Anchor, type Match, planScan, runScan } from '../scan';
import type { SearchIndex } from '../search-index';
import { type SearchField, UNRANKED } from '../shard';

const DIGITS_ONLY = /^\d+$/;

type FindInField = (anchor: Anchor) => Match[];

/** Prefixes are among the substrings, so they need their own scan only if that one stopped early. */
function createFieldFinder(index: SearchIndex, field: SearchField, pattern: Pattern): FindInField {
  let substringMatches: Match[] | undefined;

  function scanField(anchor: Anchor): Match[] {
    return runScan(index, planScan(field, pattern, anchor), MAX_MATCH_COUNT);
  }

  function isPrefix({ shard, offset }: Match): boolean {
    return getAnchor(shard.keys[field].text, offset, pattern.text.length) !== 'substring';
  }

  return anchor => {
    if (anchor === 'whole') {
      return scanField('whole');
    }
    substringMatches ??= scanField('substring');
    if (anchor === 'substring') {
      return substringMatches;
    }
    return substringMatches.length < MAX_MATCH_COUNT
      ? substringMatches.filter(isPrefix)
      : scanField('prefix');
  };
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
