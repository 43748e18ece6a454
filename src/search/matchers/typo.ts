import { getInitials } from '../hangul';
import { createPattern } from '../pattern';
import { getAnchorPenalty, type ScoredMatch, sortByPenalty } from '../ranking';
import { type Match, runScan } from '../scan';
import type { SearchIndex } from '../search-index';
import { NAME_SEPARATOR } from '../search-keys';
import { NAME_FIELDS, type NameField } from '../shard';

const MIN_TEXT_LENGTH = 4;
const MAX_CANDIDATE_COUNT = 500;

/** Less than one step of `getAnchorPenalty`: a mistyped vowel or final is the likelier typo. */
const CHANGED_INITIALS_PENALTY = 0.5;

function swapCharacters(text: string, index: number): string {
  return text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2);
}

/** Returns the length of the text at `start` of `keys` that is one edit from `text`, or 0. */
function getCorrectedLength(text: string, keys: string, start: number): number {
  let typoIndex = 0;
  while (text.charCodeAt(typoIndex) === keys.charCodeAt(start + typoIndex)) {
    typoIndex++;
  }
  const typoOffset = start + typoIndex;
  const remainder = text.slice(typoIndex + 1);
  if (keys[typoOffset] !== NAME_SEPARATOR) {
    const isOmission = keys.startsWith(text.slice(typoIndex), typoOffset + 1);
    if (isOmission) {
      return text.length + 1;
    }
    const isSubstitution = keys.startsWith(remainder, typoOffset + 1);
    const isTransposition =
      keys.charCodeAt(typoOffset + 1) === text.charCodeAt(typoIndex) &&
      keys.startsWith(swapCharacters(text, typoIndex), start);
    if (isSubstitution || isTransposition) {
      return text.length;
    }
  }
  const isInsertion = keys.startsWith(remainder, typoOffset);
  return isInsertion ? text.length - 1 : 0;
}

function findNameStart(keys: string, offset: number): number {
  return keys.lastIndexOf(NAME_SEPARATOR, offset) + 1;
}

/** Finds the `field` names that contain `needle` and start with `text` but for one edit. */
function findCorrections(
  index: SearchIndex,
  text: string,
  field: NameField,
  needle: string,
): ScoredMatch[] {
  const initials = getInitials(text);
  const candidates = runScan(
    index,
    {
      field,
      source: 'text',
      needle,
      terms: {},
      verify: ({ text: keys }, offset) =>
        getCorrectedLength(text, keys, findNameStart(keys, offset)) > 0,
    },
    MAX_CANDIDATE_COUNT,
  );
  return candidates.map(candidate => {
    const keys = candidate.shard.keys[field].text;
    const offset = findNameStart(keys, candidate.offset);
    const length = getCorrectedLength(text, keys, offset);
    const correction = createPattern(keys.slice(offset, offset + length));
    const match = { ...candidate, offset, terms: { [field]: correction } };
    const initialsPenalty = correction.initials === initials ? 0 : CHANGED_INITIALS_PENALTY;
    return { match, penalty: getAnchorPenalty(match, field, length) + initialsPenalty };
  });
}

/** Finds the names that start with `text` but for one wrong, missing, extra or swapped character. */
export function findTypoMatches(index: SearchIndex, text: string): Match[] {
  if (text.length < MIN_TEXT_LENGTH) {
    return [];
  }
  // One edit leaves one half intact, unless it swaps the two characters where the halves meet.
  const middle = Math.floor(text.length / 2);
  const needles = [
    NAME_SEPARATOR + text.slice(0, middle),
    text.slice(middle),
    NAME_SEPARATOR + swapCharacters(text, middle - 1),
  ];
  return sortByPenalty(
    NAME_FIELDS.flatMap(field =>
      needles.flatMap(needle => findCorrections(index, text, field, needle)),
    ),
  );
}
