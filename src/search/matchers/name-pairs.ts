import { getRowText } from '../index/column';
import type { SearchIndex } from '../index/search-index';
import { createPattern } from '../pattern';
import { Tier, type Match } from '../ranking';
import { listNameRows, type EdgeNames, type Fragment } from './fragment-candidates';

const LONGER_TITLE_COST = 3;

/** Finds the songs of `source`, an artist or series, with `title`, and then its longer titles. */
function findPairMatches(index: SearchIndex, source: Fragment, title: Fragment): Match[] {
  const sourceRows = listNameRows(index, source);
  const titleRows = new Set(listNameRows(index, title));
  if (!sourceRows.some(row => titleRows.has(row))) {
    return [];
  }
  const terms = [source, title].map(({ field, text }) => ({ field, pattern: createPattern(text) }));
  return sourceRows
    .filter(row => titleRows.has(row) || getRowText(index.columns.title, row).includes(title.text))
    .map(row => {
      const isWhole = titleRows.has(row);
      const cost = source.cost + title.cost + (isWhole ? 0 : LONGER_TITLE_COST);
      return {
        row,
        tier: isWhole ? Tier.artist : Tier.inferred,
        isWhole,
        cost,
        isApproximate: false,
        terms,
      };
    });
}

/** Finds the songs for which the query is exactly two whole names, such as an artist and a title. */
export function findNamePairMatches(index: SearchIndex, { leading, trailing }: EdgeNames): Match[] {
  return leading.flatMap(first =>
    trailing
      .filter(
        second =>
          second.start === first.end && (second.field === 'title') !== (first.field === 'title'),
      )
      .flatMap(second =>
        first.field === 'title'
          ? findPairMatches(index, second, first)
          : findPairMatches(index, first, second),
      ),
  );
}
