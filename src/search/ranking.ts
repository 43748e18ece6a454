import type { Anchor, Match } from './scan';
import { NAME_SEPARATOR } from './search-keys';
import type { NameField } from './shard';

export const MAX_RESULT_COUNT = 200;

/** One song more than is shown, which tells a truncated list from a full one. */
export const MAX_MATCH_COUNT = MAX_RESULT_COUNT + 1;

/**
 * Concatenates the matches of `tiers`, keeping the first match of each song. A tier is evaluated
 * only if the earlier ones found fewer than `maxSongCount` songs.
 */
export function collectTiers(
  tiers: readonly (() => readonly Match[])[],
  maxSongCount = MAX_MATCH_COUNT,
): Match[] {
  const positions = new Set<number>();
  const matches: Match[] = [];
  for (const findMatches of tiers) {
    for (const match of findMatches()) {
      if (!positions.has(match.position)) {
        positions.add(match.position);
        matches.push(match);
      }
      if (matches.length === maxSongCount) {
        return matches;
      }
    }
  }
  return matches;
}

export interface ScoredMatch {
  match: Match;
  penalty: number;
}

/** Returns the matches by ascending penalty, then in scan order, which has popular songs first. */
export function sortByPenalty(scoredMatches: ScoredMatch[]): Match[] {
  return scoredMatches
    .sort(
      (left, right) => left.penalty - right.penalty || left.match.position - right.match.position,
    )
    .map(({ match }) => match);
}

export function comparePositions(left: Match, right: Match): number {
  return left.position - right.position;
}

/** Returns the part of a name that the `length` characters at `offset` of `keys` cover. */
export function getAnchor(keys: string, offset: number, length: number): Anchor {
  if (keys[offset - 1] !== NAME_SEPARATOR) {
    return 'substring';
  }
  return keys[offset + length] === NAME_SEPARATOR ? 'whole' : 'prefix';
}

const ANCHOR_PENALTIES = {
  title: { whole: 0, prefix: 2, substring: 4 },
  artist: { whole: 1, prefix: 3, substring: 4 },
};

/** Scores a `match` of `length` characters: whole names, prefixes, substrings; titles first. */
export function getAnchorPenalty(match: Match, field: NameField, length: number): number {
  return ANCHOR_PENALTIES[field][getAnchor(match.shard.keys[field].text, match.offset, length)];
}
