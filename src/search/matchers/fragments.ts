import { encodeInitials, HANGUL_CONSONANT, POSSESSIVE_PARTICLE } from '../hangul';
import { getRowText, NAME_SEPARATOR } from '../index/column';
import type { SearchIndex } from '../index/search-index';
import { createCompletionPatterns, createPattern, isMatchAt, type Pattern } from '../pattern';
import { Tier, type Match, type SearchContext } from '../ranking';
import { NAME_FIELDS, type NameField } from '../song-names';
import { getTextWeight } from '../text-weight';
import {
  findCandidateRows,
  findNameFragments,
  type EdgeNames,
  type Fragment,
} from './fragment-candidates';
import { scoreFragments, type RowFragment } from './fragment-score';

const MIN_QUERY_WEIGHT = 4;

interface Query {
  text: string;
  names: readonly Fragment[];
  /** Returns the patterns for the text from `start` on, whose last word may be unfinished. */
  getEndPatterns(start: number): Pattern[];
}

function createQuery(index: SearchIndex, text: string, edgeNames: EdgeNames): Query {
  const endPatterns: Pattern[][] = [];
  return {
    text,
    names: findNameFragments(index, text, edgeNames),
    getEndPatterns: start =>
      (endPatterns[start] ??= [createPattern(text.slice(start))].concat(
        createCompletionPatterns(text.slice(start)),
      )),
  };
}

/** Returns the name of `rowText` that contains `text`: one that equals or starts with it, if any. */
function findContainingName(rowText: string, text: string): string {
  if (rowText.includes(NAME_SEPARATOR + text + NAME_SEPARATOR)) {
    return text;
  }
  const offset = rowText.indexOf(NAME_SEPARATOR + text) + 1 || rowText.indexOf(text);
  return rowText.slice(
    rowText.lastIndexOf(NAME_SEPARATOR, offset) + 1,
    rowText.indexOf(NAME_SEPARATOR, offset),
  );
}

function findNameByPattern(rowText: string, pattern: Pattern): string | undefined {
  if (!rowText.includes(NAME_SEPARATOR + pattern.literalPrefix)) {
    return undefined;
  }
  return rowText
    .split(NAME_SEPARATOR)
    .find(
      name =>
        name.length >= pattern.text.length && isMatchAt(pattern, name, encodeInitials(name), 0),
    );
}

/** Returns the longest fragment of `query` from `start` on that the names in `rowTexts` have. */
function findLongestFragment(
  query: Query,
  start: number,
  rowTexts: Record<NameField, string>,
  followsFragment: boolean,
): RowFragment | undefined {
  let best: RowFragment | undefined;

  function offerFragment(fragment: Fragment, name: string | undefined): void {
    const bestEnd = best?.end ?? start;
    const isBetterName =
      fragment.end === bestEnd && best?.name !== best?.text && name === fragment.text;
    if (name !== undefined && (fragment.end > bestEnd || isBetterName)) {
      best = {
        start,
        end: fragment.end,
        field: fragment.field,
        text: fragment.text,
        cost: fragment.cost,
        name,
      };
    }
  }

  NAME_FIELDS.forEach(field => {
    let end = start;
    while (end < query.text.length && rowTexts[field].includes(query.text.slice(start, end + 1))) {
      end++;
    }
    if (end > start && end >= (best?.end ?? 0)) {
      const text = query.text.slice(start, end);
      offerFragment(
        { start, end, field, text, cost: 0 },
        findContainingName(rowTexts[field], text),
      );
    }
  });
  query.names.forEach(fragment => {
    if (fragment.start !== start) {
      return;
    }
    const { field, text } = fragment;
    if (HANGUL_CONSONANT.test(text)) {
      const name = findNameByPattern(rowTexts[field], createPattern(text));
      offerFragment(
        { ...fragment, text: name ?? text },
        name?.length === text.length ? name : undefined,
      );
    } else if (rowTexts[field].includes(NAME_SEPARATOR + text + NAME_SEPARATOR)) {
      offerFragment(fragment, text);
    }
  });
  if (followsFragment && best?.end !== query.text.length) {
    query.getEndPatterns(start).forEach(pattern =>
      NAME_FIELDS.forEach(field => {
        const name = findNameByPattern(rowTexts[field], pattern);
        const text = name?.slice(0, pattern.text.length) ?? '';
        offerFragment({ start, end: query.text.length, field, text, cost: 0 }, name);
      }),
    );
  }
  return best;
}

/** One or two ASCII letters occur in most names, so they count only as a whole name. */
function isUsableFragment({ start, end, text, name }: RowFragment): boolean {
  const length = end - start;
  return text === name || getTextWeight(text) > length || length > 2;
}

/** Covers `query` from left to right with the longest fragments of the names of `row`. */
function coverQuery(index: SearchIndex, query: Query, row: number): RowFragment[] {
  const rowTexts = {
    title: getRowText(index.columns.title, row),
    artist: getRowText(index.columns.artist, row),
    series: getRowText(index.columns.series, row),
  };
  const fragments: RowFragment[] = [];
  let start = 0;
  while (start < query.text.length) {
    const previous = fragments[fragments.length - 1];
    const followsName = previous?.end === start && previous.text === previous.name;
    const fragment = findLongestFragment(query, start, rowTexts, followsName);
    const length = (fragment?.end ?? start) - start;
    if (followsName && length <= 1 && query.text[start] === POSSESSIVE_PARTICLE) {
      start++;
      previous.end = start;
    } else if (fragment && isUsableFragment(fragment)) {
      fragments.push(fragment);
      start = fragment.end;
    } else {
      start++;
    }
  }
  return fragments;
}

/**
 * Finds the songs whose names supply the parts of the normalized `text`, in any order: an artist
 * with a title, words in another order, or a title that is remembered in part.
 */
export function findFragmentMatches(
  { index }: SearchContext,
  text: string,
  edgeNames: EdgeNames,
): Match[] {
  if (getTextWeight(text) < MIN_QUERY_WEIGHT) {
    return [];
  }
  const query = createQuery(index, text, edgeNames);
  return findCandidateRows(index, text, query.names).flatMap(row => {
    const score = scoreFragments(text, coverQuery(index, query, row));
    if (score === undefined) {
      return [];
    }
    const { cost, isWhole, isApproximate, fragments } = score;
    const terms = fragments.map(({ field, text: term }) => ({
      field,
      pattern: createPattern(term),
    }));
    return { row, tier: Tier.inferred, isWhole, cost, isApproximate, terms };
  });
}
