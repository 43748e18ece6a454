import { createCompletionPatterns } from '../pattern';
import { getAnchorPenalty, MAX_MATCH_COUNT, sortByPenalty } from '../ranking';
import { type Match, planScan, runScan } from '../scan';
import type { SearchIndex } from '../search-index';
import { NAME_FIELDS } from '../shard';

const TRAILING_SYLLABLE = /[가-힣]$/;

/** A shorter incomplete text occurs inside too many unrelated names. */
const MIN_SUBSTRING_LENGTH = 3;

/** Finds the songs that match once the last syllable of `text` is complete: 밤펴 finds 밤편지. */
export function findIncompleteSyllableMatches(index: SearchIndex, text: string): Match[] {
  if (!TRAILING_SYLLABLE.test(text)) {
    return [];
  }
  const anchor = text.length < MIN_SUBSTRING_LENGTH ? 'prefix' : 'substring';
  const scoredMatches = createCompletionPatterns(text).flatMap(pattern =>
    NAME_FIELDS.flatMap(field =>
      runScan(index, planScan(field, pattern, anchor), MAX_MATCH_COUNT).map(match => ({
        match,
        penalty: getAnchorPenalty(match, field, pattern.text.length),
      })),
    ),
  );
  return sortByPenalty(scoredMatches);
}
