import { getTextWeight } from '../text-weight';
import type { Fragment } from './fragment-candidates';

const INITIALS_ONLY = /^[ㄱ-ㅎ]+$/;
/** One syllable occurs in most names by coincidence. */
const MIN_FRAGMENT_WEIGHT = 3;
/** A shorter fragment inside a name is likelier to be part of a mistyped word than a word. */
const MIN_INNER_WORD_WEIGHT = 4;
const MAX_EXACT_FRAGMENT_COUNT = 4;
const MAX_EXACT_FRAGMENT_COST = 1;

const MIN_QUERY_COVERAGE = 0.55;
const MIN_TITLE_COVERAGE = 0.5;
const MIN_IDENTIFYING_WEIGHT = 8;
const IDENTIFIED_QUERY_COVERAGE = 0.85;

const INEXACT_COST = 1.5;
const FRAGMENT_COST = 0.5;
const INNER_FRAGMENT_COST = 0.5;
/** The costs of leaving all of the query, of the title, or of an artist or series unmatched. */
const UNMATCHED_QUERY_COST = 14;
const UNMATCHED_TITLE_COST = 4;
const UNMATCHED_NAME_COST = 2;

/** A fragment with the name of a song that contains it. */
export interface RowFragment extends Fragment {
  name: string;
}

interface FragmentScore {
  cost: number;
  isWhole: boolean;
  isApproximate: boolean;
  fragments: RowFragment[];
}

function sumValues(
  fragments: readonly RowFragment[],
  getValue: (fragment: RowFragment) => number,
): number {
  return fragments.reduce((sum, fragment) => sum + getValue(fragment), 0);
}

function isSignificant({ text, name }: RowFragment): boolean {
  return text === name || getTextWeight(text) >= MIN_FRAGMENT_WEIGHT;
}

/** One word of a name accounts for one word of the query: `Last Dance` does not explain `dance dance`. */
function isRepeated(
  { text, name }: RowFragment,
  earlierFragments: readonly RowFragment[],
): boolean {
  return (
    name.indexOf(text) === name.lastIndexOf(text) &&
    earlierFragments.some(
      other =>
        isSignificant(other) &&
        other.name === name &&
        (other.text.includes(text) || text.includes(other.text)),
    )
  );
}

function hasTitleAndArtist(query: string, fragments: readonly RowFragment[]): boolean {
  const wholeNames = fragments.filter(({ text, name }) => text === name);
  return (
    wholeNames.some(({ field }) => field === 'title') &&
    wholeNames.some(({ field }) => field === 'artist') &&
    sumValues(wholeNames, ({ start, end }) => getTextWeight(query.slice(start, end))) >=
      MIN_IDENTIFYING_WEIGHT
  );
}

function getFragmentCost({ field, text, name, cost }: RowFragment): number {
  const unmatchedFraction = field === 'title' ? 0 : 1 - text.length / name.length;
  return (
    FRAGMENT_COST +
    cost +
    (name.startsWith(text) ? 0 : INNER_FRAGMENT_COST) +
    UNMATCHED_NAME_COST * unmatchedFraction
  );
}

/** Returns how well `allFragments` of one song explain `query`, or `undefined` if too poorly. */
export function scoreFragments(
  query: string,
  allFragments: readonly RowFragment[],
): FragmentScore | undefined {
  const distinctFragments = allFragments.filter(
    (fragment, index) => !isRepeated(fragment, allFragments.slice(0, index)),
  );
  const significantFragments = distinctFragments.filter(isSignificant);
  const titleName = significantFragments
    .filter(({ field }) => field === 'title')
    .sort((left, right) => right.text.length - left.text.length)[0]?.name;
  // A single syllable counts only within the title that a longer fragment has identified.
  const fragments = distinctFragments.filter(
    fragment =>
      isSignificant(fragment) || (fragment.field === 'title' && titleName?.includes(fragment.text)),
  );
  const matchedFraction =
    sumValues(fragments, ({ start, end }) => getTextWeight(query.slice(start, end))) /
    getTextWeight(query);
  // A title with its artist identifies a song, whatever else a spoken sentence says.
  const queryCoverage = hasTitleAndArtist(query, fragments)
    ? Math.max(matchedFraction, IDENTIFIED_QUERY_COVERAGE)
    : matchedFraction;
  if (queryCoverage < MIN_QUERY_COVERAGE) {
    return undefined;
  }
  const titleLength = sumValues(fragments, ({ field, text }) =>
    field === 'title' ? text.length : 0,
  );
  const titleCoverage = titleName ? Math.min(titleLength / titleName.length, 1) : 0;

  const isExact =
    queryCoverage === 1 &&
    fragments.length <= MAX_EXACT_FRAGMENT_COUNT &&
    fragments.every(
      fragment =>
        fragment.cost <= MAX_EXACT_FRAGMENT_COST &&
        (fragment.name.startsWith(fragment.text) ||
          getTextWeight(fragment.text) >= MIN_INNER_WORD_WEIGHT),
    );
  const isWhole = isExact && fragments.every(({ text, name }) => text === name);
  // Most runs of initials spell the start of some artist and title by coincidence.
  if (INITIALS_ONLY.test(query) ? !isWhole : !isExact && titleCoverage < MIN_TITLE_COVERAGE) {
    return undefined;
  }
  const cost =
    UNMATCHED_QUERY_COST * (1 - queryCoverage) +
    UNMATCHED_TITLE_COST * (1 - titleCoverage) +
    (isExact ? 0 : INEXACT_COST) +
    sumValues(fragments, getFragmentCost);
  return { cost, isWhole, isApproximate: !isExact, fragments };
}
