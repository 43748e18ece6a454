import { composeText, normalizeText } from '../songs/normalize';
import { findAbbreviationMatches } from './matchers/abbreviation';
import { findCompletionMatches, findDirectMatches, findTermMatches } from './matchers/direct';
import { findFragmentMatches } from './matchers/fragments';
import {
  findHomophoneMatches,
  findSameSoundMatches,
  findSimilarSoundMatches,
} from './matchers/sound';
import { findTypoMatches } from './matchers/typo';
import { createPattern } from './pattern';
import { switchKeyboardLayout } from './query/keyboard-layout';
import { removeSpokenWords } from './query/spoken-words';
import { findLikeliestMatch, rankMatches, type Match, type SearchContext } from './ranking';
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
/** A text this short can be part of some name by coincidence. */
const MAX_COINCIDENT_LENGTH = 4;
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
  return matches.length < context.limit.maxRowCount
    ? matches.concat(findCompletionMatches(context, text))
    : matches;
}

function findCandidateMatches(context: SearchContext, text: string): Match[] {
  if (text.length > MAX_INFERRED_QUERY_LENGTH) {
    return [];
  }
  const fragmentMatches = [text]
    .concat(spellNumbers(text))
    .flatMap(spelling => findFragmentMatches(context, spelling));
  return fragmentMatches.some(match => match.isWhole)
    ? fragmentMatches.filter(match => !match.isApproximate)
    : fragmentMatches.concat(
        findSimilarSoundMatches(context, text),
        findTypoMatches(context, text),
        findAbbreviationMatches(context, text),
      );
}

/** Finds the songs that any of `texts` may mean, without those that explain it much worse than the best. */
function findInferredMatches(context: SearchContext, texts: readonly string[]): Match[] {
  const matches = texts.flatMap(text => findCandidateMatches(context, text));
  const maxCost = (findLikeliestMatch(matches)?.cost ?? 0) + MAX_COST_DIFFERENCE;
  return matches.filter(match => match.cost <= maxCost);
}

function findTextMatches(context: SearchContext, typedText: string): Match[] {
  const texts = removeSpokenWords(normalizeText(typedText));
  for (const [textIndex, text] of texts.entries()) {
    const matches = findNameMatches(context, text);
    if (matches.length > 0) {
      const mayBeCoincidence =
        matches.length < SCREEN_MATCH_COUNT &&
        matches.every(
          match => match.cost > 0 || (!match.isWhole && text.length <= MAX_COINCIDENT_LENGTH),
        );
      return mayBeCoincidence
        ? matches.concat(
            findInferredMatches(context, [text]).filter(
              match => match.isWhole || !match.isApproximate,
            ),
          )
        : matches;
    }
    // The word that is removed next may be the end of a title that is misspelled or follows its artist.
    if (textIndex < texts.length - 1 && text.length <= MAX_INFERRED_QUERY_LENGTH) {
      const wholeMatches = findFragmentMatches(context, text)
        .filter(match => match.isWhole)
        .concat(findHomophoneMatches(context, text));
      if (wholeMatches.length > 0) {
        return wholeMatches;
      }
    }
  }
  const switchedText = normalizeText(switchKeyboardLayout(typedText));
  const switchedMatches = switchedText === '' ? [] : findNameMatches(context, switchedText);
  return switchedMatches.length > 0
    ? switchedMatches.map(match => ({ ...match, isApproximate: true }))
    : findInferredMatches(context, Array.from(new Set([texts[0] ?? '', ...texts.slice(-1)])));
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
