import { getRowRange } from '../column';
import { createCompletionPatterns, createPattern, isMatchAt, type Pattern } from '../pattern';
import { getAnchor, type ScoredMatch, sortByPenalty } from '../ranking';
import { type Match, narrowIndex, planScan, runScan } from '../scan';
import type { SearchIndex } from '../search-index';
import { NAME_SEPARATOR } from '../search-keys';
import type { NameField } from '../shard';

const MIN_PARTIAL_HEAD_LENGTH = 2;
const WHOLE_NAME_PENALTY = 0;
const NAME_PREFIX_PENALTY = 1;

interface Term {
  field: NameField;
  pattern: Pattern;
}

/** Returns how well `term` matches a name of the song, or Infinity if it starts none. */
function getTermPenalty({ shard, rowIndex }: Match, { field, pattern }: Term): number {
  const column = shard.keys[field];
  const row = getRowRange(column, rowIndex);
  let penalty = Infinity;
  let nameStart = row.start + 1;
  while (nameStart < row.end) {
    if (isMatchAt(pattern, column.text, column.initials, nameStart)) {
      if (getAnchor(column.text, nameStart, pattern.text.length) === 'whole') {
        return WHOLE_NAME_PENALTY;
      }
      penalty = NAME_PREFIX_PENALTY;
    }
    nameStart = column.text.indexOf(NAME_SEPARATOR, nameStart) + 1;
  }
  return penalty;
}

/** Finds the songs with the name `wholeTerm` and another name that starts with `prefixTerm`. */
function findTermPair(index: SearchIndex, wholeTerm: Term, prefixTerm: Term): ScoredMatch[] {
  const scan = planScan(wholeTerm.field, wholeTerm.pattern, 'whole');
  scan.terms[prefixTerm.field] = prefixTerm.pattern;
  return runScan(index, scan)
    .map(match => ({ match, penalty: getTermPenalty(match, prefixTerm) }))
    .filter(({ penalty }) => penalty !== Infinity);
}

function narrowToTerm(index: SearchIndex, { field, pattern }: Term): SearchIndex {
  return narrowIndex(index, planScan(field, pattern, 'prefix'));
}

/** Tries each split of `text` into a `headField` name and a `tailField` name. */
function findSplitMatches(
  index: SearchIndex,
  text: string,
  headField: NameField,
  tailField: NameField,
): ScoredMatch[] {
  const scoredMatches: ScoredMatch[][] = [];
  let indexWithHead = index;
  for (let headLength = 1; headLength < text.length && indexWithHead.length > 0; headLength++) {
    const head = { field: headField, pattern: createPattern(text.slice(0, headLength)) };
    // A shard without this head has no longer head either.
    indexWithHead = narrowToTerm(indexWithHead, head);
    const tailText = text.slice(headLength);
    for (const pattern of createCompletionPatterns(tailText)) {
      const tail = { field: tailField, pattern };
      scoredMatches.push(findTermPair(narrowToTerm(indexWithHead, tail), head, tail));
    }
    if (headLength >= MIN_PARTIAL_HEAD_LENGTH) {
      const tail = { field: tailField, pattern: createPattern(tailText) };
      scoredMatches.push(findTermPair(indexWithHead, tail, head));
    }
  }
  return scoredMatches.flat();
}

/**
 * Finds the songs whose artist and title make up `text`, in either order. One of the two may be
 * only the start of a name: 방탄 봄날, 아이유 좋으.
 */
export function findArtistWithTitleMatches(index: SearchIndex, text: string): Match[] {
  return sortByPenalty([
    ...findSplitMatches(index, text, 'artist', 'title'),
    ...findSplitMatches(index, text, 'title', 'artist'),
  ]);
}
