import { encodeInitials } from '../hangul';
import { NAME_SEPARATOR } from '../index/column';
import { scanColumn, type Anchor } from '../index/scan';
import { createPattern } from '../pattern';
import { Tier, type Match, type SearchContext } from '../ranking';
import type { NameField } from '../song-names';

const MIN_TEXT_LENGTH = 4;
const CANDIDATE_LIMIT = { maxRowCount: 1_500 };

const TYPO_COST = 2;
/** A mistyped vowel or final is the likelier typo. */
const CHANGED_INITIALS_COST = 1;
const PREFIX_COST = 4;

function swapCharacters(text: string, index: number): string {
  return text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2);
}

/** Returns the length of the text at `start` of `names` that is one edit from `text`, or 0. */
function getCorrectedLength(text: string, names: string, start: number): number {
  let typoIndex = 0;
  while (text.charCodeAt(typoIndex) === names.charCodeAt(start + typoIndex)) {
    typoIndex++;
  }
  const typoOffset = start + typoIndex;
  const remainder = text.slice(typoIndex + 1);
  if (names[typoOffset] !== NAME_SEPARATOR) {
    const isOmission = names.startsWith(text.slice(typoIndex), typoOffset + 1);
    if (isOmission) {
      return text.length + 1;
    }
    const isSubstitution = names.startsWith(remainder, typoOffset + 1);
    const isTransposition =
      names.charCodeAt(typoOffset + 1) === text.charCodeAt(typoIndex) &&
      names.startsWith(swapCharacters(text, typoIndex), start);
    if (isSubstitution || isTransposition) {
      return text.length;
    }
  }
  const isInsertion = names.startsWith(remainder, typoOffset);
  return isInsertion ? text.length - 1 : 0;
}

/** Finds the `field` names that contain `part` and start with `text` but for one edit. */
function findCorrections(
  { index }: SearchContext,
  text: string,
  field: NameField,
  [part, anchor]: [string, Anchor],
): Match[] {
  const matches: Match[] = [];
  const candidates = scanColumn(index.columns[field], createPattern(part), anchor, CANDIDATE_LIMIT);
  candidates.forEach(({ row, text: names, offset }) => {
    const start = names.lastIndexOf(NAME_SEPARATOR, offset) + 1;
    const end = start + getCorrectedLength(text, names, start);
    if (end > start) {
      const pattern = createPattern(names.slice(start, end));
      const isWhole = names[end] === NAME_SEPARATOR;
      const cost =
        TYPO_COST +
        (isWhole ? 0 : PREFIX_COST) +
        (pattern.initials === encodeInitials(text) ? 0 : CHANGED_INITIALS_COST);
      const terms = [{ field, pattern }];
      matches.push({ row, tier: Tier.inferred, isWhole, cost, isApproximate: true, terms });
    }
  });
  return matches;
}

/** Finds the names that start with `text` but for one wrong, missing, extra or swapped character. */
export function findTypoMatches(context: SearchContext, text: string): Match[] {
  if (text.length < MIN_TEXT_LENGTH) {
    return [];
  }
  // One edit leaves one half intact, unless it swaps the two characters where the halves meet.
  const middle = Math.floor(text.length / 2);
  const intactParts: [string, Anchor][] = [
    [text.slice(0, middle), 'prefix'],
    [text.slice(middle), 'substring'],
    [swapCharacters(text, middle - 1), 'prefix'],
  ];
  return (['title', 'artist'] as const).flatMap(field =>
    intactParts.flatMap(part => findCorrections(context, text, field, part)),
  );
}
