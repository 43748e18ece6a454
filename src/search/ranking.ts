import { scanColumn, type Anchor, type Occurrence, type ScanLimit } from './index/scan';
import type { SearchField, SearchIndex } from './index/search-index';
import type { Pattern } from './pattern';

/** The specification's four tiers, then an unfinished last syllable, then everything inferred. */
export const Tier = {
  number: 0,
  title: 1,
  artist: 2,
  substring: 3,
  completion: 4,
  inferred: 5,
} as const;

export type TierIndex = (typeof Tier)[keyof typeof Tier];

/** Text that matched in one field of a song. */
export interface Term {
  field: SearchField;
  pattern: Pattern;
}

export interface Match {
  row: number;
  tier: TierIndex;
  /** The query consists of whole names of the song. */
  isWhole: boolean;
  /** A penalty for inexactness. Adding 1 has the effect of doubling `row`; see `getUnlikeliness`. */
  cost: number;
  /** The song accounts for the query only in part, or only after a correction. */
  isApproximate: boolean;
  terms: readonly Term[];
}

export interface SearchContext {
  index: SearchIndex;
  /** Its `exemptRows` are the user's own songs. */
  limit: ScanLimit;
  ownRows: ReadonlySet<number>;
  /** Leaves out the fragment matcher, which takes most of the time of a query that names no song. */
  skipsFragments?: boolean;
}

/** Added to `row` before its logarithm, so that the best-known songs count as about equally likely. */
const ROW_OFFSET = 50;
/** A guess about a famous song should not displace a closer one about another song. */
const INFERRED_COST_FACTOR = 1.7;
const MAX_GUESS_UNLIKELINESS = 20;
const OWN_SONG_DISCOUNT = 3;
/** Exceeds every `getUnlikeliness`. */
const CLASS_SIZE = 100;
const TIER_SIZE = 1e9;

export function scanField(
  { index, limit }: SearchContext,
  { field, pattern }: Term,
  anchor: Anchor,
): Occurrence[] {
  return scanColumn(index.columns[field], pattern, anchor, limit);
}

/** Combines the popularity rank and the `cost` of a match on one scale. Lower is likelier. */
export function getUnlikeliness({ row, cost, tier }: Match): number {
  return Math.log2(row + ROW_OFFSET) + cost * (tier === Tier.inferred ? INFERRED_COST_FACTOR : 1);
}

/** In a large catalog any text is somewhat like some song, so a weak guess must be a well-known one. */
export function isPlausible({ row, cost, isApproximate }: Match): boolean {
  return !isApproximate || Math.log2(row + ROW_OFFSET) + cost <= MAX_GUESS_UNLIKELINESS;
}

export function findLikeliestMatch(matches: readonly Match[]): Match | undefined {
  return matches.reduce<Match | undefined>(
    (best, match) => (best && getUnlikeliness(best) <= getUnlikeliness(match) ? best : match),
    undefined,
  );
}

/** Within a literal tier: `popularRank`, the user's own songs, whole names, then popularity. */
function getSortKey(match: Match, { index, ownRows }: SearchContext): number {
  const isOwn = ownRows.has(match.row);
  const tierKey = match.tier * TIER_SIZE;
  if (match.tier === Tier.inferred) {
    return tierKey + getUnlikeliness(match) - (isOwn ? OWN_SONG_DISCOUNT : 0);
  }
  if (match.row < index.rankedRowCount) {
    return tierKey + match.row + (match.isWhole ? match.cost / CLASS_SIZE : 0.5);
  }
  const classIndex = (isOwn ? 0 : 2) + (match.isWhole ? 0 : 1);
  return tierKey + index.rankedRowCount + classIndex * CLASS_SIZE + getUnlikeliness(match);
}

/** Returns the best match of each row, best first. */
export function rankMatches(context: SearchContext, matches: readonly Match[]): Match[] {
  const bestByRow = new Map<number, { match: Match; key: number }>();
  matches.forEach(match => {
    const key = getSortKey(match, context);
    if (key < (bestByRow.get(match.row)?.key ?? Infinity)) {
      bestByRow.set(match.row, { match, key });
    }
  });
  return Array.from(bestByRow.values())
    .sort((left, right) => left.key - right.key)
    .map(entry => entry.match);
}
