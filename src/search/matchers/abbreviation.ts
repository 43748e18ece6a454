import { NAME_SEPARATOR } from '../index/column';
import { scanColumn } from '../index/scan';
import { createPattern } from '../pattern';
import { Tier, type Match, type SearchContext } from '../ranking';
import { NAME_FIELDS } from '../song-names';

const ABBREVIATION = /^[가-힣]{2,6}$/;
/** People abbreviate only well-known names. */
const CANDIDATE_LIMIT = { maxRowCount: Infinity, endRow: 4_096 };
const MAX_SKIPPED_SYLLABLE_COUNT = 4;
/** Divided by the length, because a short abbreviation fits many names by coincidence. */
const ABBREVIATION_COST = 12;

/** Returns whether `text` is the first syllable of `name` and others spread over it, in order. */
function isAbbreviationOf(text: string, name: string): boolean {
  let offset = 0;
  for (let index = 1; index < text.length && offset !== -1; index++) {
    offset = name.indexOf(text.charAt(index), offset + 1);
  }
  return offset >= text.length && name.length - offset - 1 <= MAX_SKIPPED_SYLLABLE_COUNT;
}

/** Finds the well-known names that `text` abbreviates: 다만세 finds 다시 만난 세계. */
export function findAbbreviationMatches({ index }: SearchContext, text: string): Match[] {
  if (!ABBREVIATION.test(text)) {
    return [];
  }
  const firstSyllable = createPattern(text.charAt(0));
  return NAME_FIELDS.flatMap(field =>
    scanColumn(index.columns[field], firstSyllable, 'prefix', CANDIDATE_LIMIT)
      .map(({ row, text: names, offset }) => ({
        row,
        name: names.slice(offset, names.indexOf(NAME_SEPARATOR, offset)),
      }))
      .filter(({ name }) => isAbbreviationOf(text, name))
      .map(({ row, name }) => ({
        row,
        tier: Tier.inferred,
        isWhole: true,
        cost: ABBREVIATION_COST / text.length,
        isApproximate: true,
        terms: [{ field, pattern: createPattern(name) }],
      })),
  );
}
