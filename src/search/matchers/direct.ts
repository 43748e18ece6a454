import type { Anchor } from '../index/scan';
import type { SearchField } from '../index/search-index';
import { createCompletionPatterns, createPattern } from '../pattern';
import {
  scanField,
  Tier,
  type Match,
  type SearchContext,
  type Term,
  type TierIndex,
} from '../ranking';

const DIGITS_ONLY = /^\d+$/;
/** Inside a name, a shorter unfinished query would match most of the catalog. */
const MIN_INNER_COMPLETION_LENGTH = 3;

const TIERS: Record<SearchField, Record<Anchor, TierIndex>> = {
  number: { whole: Tier.number, prefix: Tier.substring, substring: Tier.substring },
  title: { whole: Tier.title, prefix: Tier.title, substring: Tier.substring },
  artist: { whole: Tier.artist, prefix: Tier.artist, substring: Tier.substring },
  series: { whole: Tier.title, prefix: Tier.substring, substring: Tier.substring },
};

/** A song with the title is likelier to be meant than one from the series of that name. */
const SERIES_COST = 1;

/** Returns the songs in which `term` covers at least `anchor`, each in the tier of what it covers. */
export function findTermMatches(
  context: SearchContext,
  term: Term,
  anchor: Anchor,
  cost = 0,
): Match[] {
  const terms = [term];
  const tiers = TIERS[term.field];
  const wholeCost = cost + (term.field === 'series' ? SERIES_COST : 0);
  return scanField(context, term, anchor).map(occurrence => ({
    row: occurrence.row,
    tier: tiers[occurrence.anchor],
    isWhole: occurrence.anchor === 'whole',
    cost: occurrence.anchor === 'whole' ? wholeCost : cost,
    isApproximate: false,
    terms,
  }));
}

/** One scan finds all anchors, unless it stops at the limit before it reaches the better ones. */
function findFieldMatches(context: SearchContext, term: Term): Match[] {
  let matches: Match[] = [];
  const ranksPrefixes = TIERS[term.field].prefix !== Tier.substring;
  const anchors: Anchor[] = ranksPrefixes
    ? ['substring', 'prefix', 'whole']
    : ['substring', 'whole'];
  for (const anchor of anchors) {
    const anchorMatches = findTermMatches(context, term, anchor);
    matches = matches.concat(anchorMatches);
    if (anchorMatches.length < context.limit.maxRowCount) {
      break;
    }
  }
  return matches;
}

/** Finds the songs whose number, title, artist or series contains the normalized `text`. */
export function findDirectMatches(context: SearchContext, text: string): Match[] {
  const pattern = createPattern(text);
  const titleMatches = findFieldMatches(context, { field: 'title', pattern });
  const titleTierRows = new Set(
    titleMatches.filter(({ tier }) => tier === Tier.title).map(({ row }) => row),
  );
  const otherFields: SearchField[] = DIGITS_ONLY.test(text)
    ? ['number', 'artist', 'series']
    : ['artist', 'series'];
  // Once titles fill the list, only a whole number, artist or series can still be shown.
  return titleMatches.concat(
    ...otherFields.map(field =>
      titleTierRows.size >= context.limit.maxRowCount
        ? findTermMatches(context, { field, pattern }, 'whole')
        : findFieldMatches(context, { field, pattern }),
    ),
  );
}

/** Finds the songs that further keystrokes would match: 밤펴 finds 밤편지. */
export function findCompletionMatches(context: SearchContext, text: string): Match[] {
  const anchor = text.length < MIN_INNER_COMPLETION_LENGTH ? 'prefix' : 'substring';
  return createCompletionPatterns(text)
    .flatMap((pattern): Term[] => [
      { field: 'title', pattern },
      { field: 'artist', pattern },
    ])
    .flatMap(term => findTermMatches(context, term, anchor))
    .map(match => ({ ...match, tier: Tier.completion }));
}
