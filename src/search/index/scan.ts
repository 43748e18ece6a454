import { isConsonantCode } from '../hangul';
import { isMatchAt, type Pattern } from '../pattern';
import { getRowAt, NAME_SEPARATOR, ROWS_PER_BLOCK, type Column } from './column';
import { iterateBlocks } from './gram-index';

const NAME_SEPARATOR_CODE = NAME_SEPARATOR.charCodeAt(0);

/** The part of a name that a pattern covers. Each includes the ones before it. */
export type Anchor = 'whole' | 'prefix' | 'substring';

export interface Occurrence {
  row: number;
  anchor: Anchor;
  /** The block, and the offset in it at which the pattern matched. */
  text: string;
  offset: number;
}

export interface ScanLimit {
  maxRowCount: number;
  /** Rows from this one on are not scanned. It is rounded up to a whole block. */
  endRow?: number;
  /** Rows that are returned even after `maxRowCount` is reached, by block index. */
  exemptRows?: ReadonlyMap<number, ReadonlySet<number>>;
}

export function groupRowsByBlock(rows: Iterable<number>): Map<number, Set<number>> {
  const rowsByBlock = new Map<number, Set<number>>();
  for (const row of rows) {
    const blockIndex = Math.floor(row / ROWS_PER_BLOCK);
    rowsByBlock.set(blockIndex, (rowsByBlock.get(blockIndex) ?? new Set<number>()).add(row));
  }
  return rowsByBlock;
}

function getAnchorAt(text: string, offset: number, length: number): Anchor {
  if (text.charCodeAt(offset - 1) !== NAME_SEPARATOR_CODE) {
    return 'substring';
  }
  return text.charCodeAt(offset + length) === NAME_SEPARATOR_CODE ? 'whole' : 'prefix';
}

/** Returns the occurrences of `pattern` that cover at least `anchor`, in ascending order of rows. */
export function scanColumn(
  column: Column,
  pattern: Pattern,
  anchor: Anchor,
  { maxRowCount, endRow = Infinity, exemptRows }: ScanLimit,
): Occurrence[] {
  const { literalPrefix, text: patternText } = pattern;
  // One syllable occurs about as rarely as two initials.
  const usesInitials = literalPrefix.length * 2 < patternText.length;
  const searchedText = usesInitials ? pattern.initials : literalPrefix;
  const start = anchor === 'substring' ? '' : NAME_SEPARATOR;
  const end = anchor === 'whole' ? NAME_SEPARATOR : '';
  const needle = start + searchedText + (searchedText.length === patternText.length ? end : '');
  const isNeedleSufficient = usesInitials
    ? Array.from(patternText).every(character => isConsonantCode(character.charCodeAt(0)))
    : literalPrefix === patternText;
  const haystacks = usesInitials ? column.initials : column.texts;
  const getNextBlock = iterateBlocks(
    column.blocksByGram,
    Math.min(column.texts.length, Math.ceil(endRow / ROWS_PER_BLOCK)),
    start + literalPrefix,
    start + pattern.initials + end,
  );
  const occurrences: Occurrence[] = [];
  let rowCount = 0;
  let previousRow = -1;

  for (let blockIndex = getNextBlock(); blockIndex !== -1; blockIndex = getNextBlock()) {
    if (rowCount >= maxRowCount && !exemptRows?.has(blockIndex)) {
      if (!exemptRows?.size) {
        break;
      }
      continue;
    }
    const haystack = haystacks[blockIndex] ?? '';
    let needleOffset = -1;
    while ((needleOffset = haystack.indexOf(needle, needleOffset + 1)) !== -1) {
      const offset = needleOffset + start.length;
      const foundAnchor = getAnchorAt(haystack, offset, patternText.length);
      if (anchor === 'whole' && foundAnchor !== 'whole') {
        continue;
      }
      const text = column.texts[blockIndex] ?? '';
      if (
        !isNeedleSufficient &&
        !isMatchAt(pattern, text, column.initials[blockIndex] ?? '', offset)
      ) {
        continue;
      }
      const row = getRowAt(text, blockIndex, offset);
      if (row !== previousRow) {
        if (rowCount >= maxRowCount && !exemptRows?.get(blockIndex)?.has(row)) {
          continue;
        }
        rowCount++;
        previousRow = row;
      }
      occurrences.push({ row, anchor: foundAnchor, text, offset });
    }
  }
  return occurrences;
}
