import { getRowRange } from '../column';
import { createCompletionPatterns, createPattern, isMatchAt, type Pattern } from '../pattern';
import { getAnchor, type ScoredMatch, sortByPenalty } from '../ranking';
import { type Match, planScan, runScan, narrowIndex } from '../scan';
import type { SearchIndex } from '../search-index';
import { NAME_SEPARATOR } from '../search-keys';
import type { NameField } from '../shard';

const INITIALS_ONLY = /^[ㄱ-ㅎ]+$/;
const WHOLE_NAME_PENALTY = 0;
const NAME_PREFIX_PENALTY = 1;

/** Returns how well `pattern` matches a `field` name of the song, or Infinity if it starts none. */
function getNamePenalty(match: Match, field: NameField, pattern: Pattern): number {
  const column = match.shard.keys[field];
  const row = getRowRange(column, match.rowIndex);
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

/** Tries each split of `text` into the start of a `headField` name and of a `tailField` name. */
function findSplitMatches(
  index: SearchIndex,
  text: string,
  headField: NameField,
  tailField: NameField,
): ScoredMatch[] {
  const scoredMatches: ScoredMatch[] = [];
  let narrowedIndex = index;
  for (let headLength = 1; headLength < text.length; headLength++) {
    const head = createPattern(text.slice(0, headLength));
    // A shard without this head has no longer head either.
    narrowedIndex = narrowIndex(narrowedIndex, planScan(headField, head, 'prefix'));
    if (narrowedIndex.length === 0) {
      break;
    }
    for (const tail of createCompletionPatterns(text.slice(headLength))) {
      const tailScan = planScan(tailField, tail, 'prefix');
      tailScan.terms[headField] = head;
      for (const match of runScan(narrowedIndex, tailScan)) {
        const headPenalty = getNamePenalty(match, headField, head);
        if (headPenalty !== Infinity) {
          const penalty = headPenalty + getNamePenalty(match, tailField, tail);
          scoredMatches.push({ match, penalty });
        }
      }
    }
  }
  return scoredMatches;
}

/**
 * Finds the songs whose artist and title make up `text`, in either order. One of the two may be
 * only the start of a name (방탄 봄날), except in initials, where that matches by coincidence.
 */
export function findArtistWithTitleMatches(index: SearchIndex, text: string): Match[] {
  const maxPenalty = INITIALS_ONLY.test(text) ? WHOLE_NAME_PENALTY : NAME_PREFIX_PENALTY;
  const scoredMatches = findSplitMatches(index, text, 'artist', 'title').concat(
    findSplitMatches(index, text, 'title', 'artist'),
  );
  return sortByPenalty(scoredMatches.filter(({ penalty }) => penalty <= maxPenalty));
}
