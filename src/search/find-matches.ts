import { composeText, normalizeText } from '../songs/normalize';
import { getRowText, NAME_SEPARATOR } from './index/column';
import { findAbbreviationMatches } from './matchers/abbreviation';
import { findCompletionMatches, findDirectMatches, findTermMatches } from './matchers/direct';
import { findEdgeNames } from './matchers/fragment-candidates';
import { findFragmentMatches } from './matchers/fragments';
import { findNamePairMatches } from './matchers/name-pairs';
import {
  findHomophoneMatches,
  findSameSoundMatches,
  findSimilarSoundMatches,
} from './matchers/sound';
import { findTypoMatches } from './matchers/typo';
import { createPattern } from './pattern';
import { switchKeyboardLayout } from './query/keyboard-layout';
import { removeSpokenWords } from './query/spoken-words';
import {
  findLikeliestMatch,
  isPlausible,
  rankMatches,
  type Match,
  type SearchContext,
} from './ranking';
import { NAME_FIELDS } from './song-names';
import { spellNumbers } from './spell-numbers';

/** A query with more characters than this, whitespace aside, finds nothing. */
export const MAX_QUERY_LENGTH = 200;
/** Inference takes time in proportion to the square of the length. */
const MAX_INFERRED_QUERY_LENGTH = 80;
const WHITESPACE = /\s+/g;
const TRAILING_CHEONJIIN_DOTS = /[\u318d\u11a2]+$/;
/** More matches than this fill the screen, so weaker ones would not be seen. */
const SCREEN_MATCH_COUNT = 10;
/** With more matches than this, the last syllable is taken as finished. */
const MAX_COMPLETED_MATCH_COUNT = 60;
const SPELLED_NUMBER_COST = 1;
/** An inferred match is dropped if it is this much less likely than the best one. */
const MAX_COST_DIFFERENCE = 3.5;

/** Finds the songs that have `text` in a name, or a whole name that is another spelling of it. */
function findNameMatches(context: SearchContext, text: string): Match[] {
  const spelledNumberMatches = spellNumbers(text).flatMap(spelling =>
    NAME_FIELDS.flatMap(field =>
      findTermMatches(
        context,
        { field, pattern: createPattern(spelling) },
        'whole',
        SPELLED_NUMBER_COST,
      ),
    ),
  );
  const matches = findDirectMatches(context, text).concat(
    findSameSoundMatches(context, text),
    spelledNumberMatches,
  );
  return matches.length < MAX_COMPLETED_MATCH_COUNT
    ? matches.concat(findCompletionMatches(context, text))
    : matches;
}

function findSpellingMatches(context: SearchContext, text: string): Match[] {
  const edgeNames = findEdgeNames(context.index, text);
  const pairMatches = findNamePairMatches(context.index, edgeNames);
  return pairMatches.length > 0 || context.skipsFragments
    ? pairMatches
    : findFragmentMatches(context, text, edgeNames);
}

/** Finds the songs that `text` may mean although no name contains it. */
function findInferredMatches(context: SearchContext, text: string): Match[] {
  const matches = findSpellingMatches(context, text);
  for (const spelling of spellNumbers(text)) {
    if (!matches.some(match => match.isWhole)) {
      matches.push(...findSpellingMatches(context, spelling));
    }
  }
  return matches.some(match => match.isWhole)
    ? matches.filter(match => !match.isApproximate)
    : matches.concat(
        findSimilarSoundMatches(context, text),
        findTypoMatches(context, text),
        findAbbreviationMatches(context, text),
      );
}

/** Keeps the plausible matches that do not explain the query much worse than the likeliest does. */
function selectLikelyMatches(matches: readonly Match[]): Match[] {
  const plausibleMatches = matches.filter(isPlausible);
  const maxCost = (findLikeliestMatch(plausibleMatches)?.cost ?? 0) + MAX_COST_DIFFERENCE;
  return plausibleMatches.filter(match => match.cost <= maxCost);
}

/** Finds the songs that `text` names in full, as an artist with a title or in another spelling. */
function findWholeMatches(context: SearchContext, text: string): Match[] {
  return findNamePairMatches(context.index, findEdgeNames(context.index, text)).concat(
    findHomophoneMatches(context, text),
  );
}

/** In `남행열차김수희`, the listed title `남행 열차(김수희)` continues after its title proper `남행 열차`. */
function isAnnotatedTitle({ index }: SearchContext, { row }: Match, text: string): boolean {
  return getRowText(index.columns.title, row)
    .split(NAME_SEPARATOR)
    .some(name => name !== '' && name !== text && text.startsWith(name));
}

/** A few songs that only contain `text`, or only sound like it, may do so by coincidence. */
function addAlternativeMatches(context: SearchContext, text: string, matches: Match[]): Match[] {
  if (
    matches.length >= SCREEN_MATCH_COUNT ||
    matches.some(
      match => match.isWhole && match.cost === 0 && !isAnnotatedTitle(context, match, text),
    )
  ) {
    return matches;
  }
  const isSoundOnly = matches.every(match => match.cost > 0);
  const otherMatches = findWholeMatches(context, text).concat(
    findAbbreviationMatches(context, text),
    isSoundOnly ? findTypoMatches(context, text).filter(match => match.isWhole) : [],
  );
  return matches.concat(selectLikelyMatches(otherMatches));
}

function findSwitchedLayoutMatches(context: SearchContext, typedText: string): Match[] {
  const text = normalizeText(switchKeyboardLayout(typedText));
  const matches =
    text === ''
      ? []
      : findDirectMatches(context, text).concat(findCompletionMatches(context, text));
  return matches.map(match => ({ ...match, isApproximate: true }));
}

function findTextMatches(context: SearchContext, typedText: string): Match[] {
  const fullText = normalizeText(typedText);
  if (fullText === '') {
    return [];
  }
  const fullTextMatches = findNameMatches(context, fullText);
  if (fullText.length > MAX_INFERRED_QUERY_LENGTH) {
    return fullTextMatches;
  }
  if (fullTextMatches.length > 0) {
    return addAlternativeMatches(context, fullText, fullTextMatches);
  }
  let shortestText = fullText;
  for (const text of removeSpokenWords(fullText)) {
    // The word that is removed may be the end of a title that is misspelled or follows its artist.
    const wholeMatches = findWholeMatches(context, shortestText);
    const matches = wholeMatches.length > 0 ? wholeMatches : findNameMatches(context, text);
    if (matches.length > 0) {
      return matches;
    }
    shortestText = text;
  }
  const switchedMatches = findSwitchedLayoutMatches(context, typedText);
  if (switchedMatches.length > 0) {
    return switchedMatches;
  }
  const matches = findInferredMatches(context, shortestText);
  const isExplained = shortestText === fullText || matches.some(match => !match.isApproximate);
  return selectLikelyMatches(
    isExplained ? matches : matches.concat(findInferredMatches(context, fullText)),
  );
}

/** Returns the rows that match `query`, best first. Whitespace has no effect. See docs/search.md. */
export function findMatches(context: SearchContext, query: string): Match[] {
  const compactQuery = query.replace(WHITESPACE, '');
  if (compactQuery.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const typedText = composeText(compactQuery).replace(TRAILING_CHEONJIIN_DOTS, '');
  return rankMatches(context, findTextMatches(context, typedText));
}
