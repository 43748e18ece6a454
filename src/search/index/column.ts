import type { Steps } from '../../services/time-slice';
import { encodeInitials } from '../hangul';
import { buildGramIndex, type GramIndex } from './gram-index';

export const ROWS_PER_BLOCK = 64;
/** Surrounds each name. No normalized text contains it, so no match spans two names. */
export const NAME_SEPARATOR = '\t';
/** Ends a row, and is followed by a private-use character that gives the row's index in its block. */
const ROW_END = '\n';
const FIRST_ROW_MARKER_CODE = 0xe000;

/**
 * The normalized names of one field of all rows. Hermes has no JIT, so rows are joined into blocks
 * that the native `indexOf` scans, and `blocksByGram` gives the blocks that can contain a match.
 */
export interface Column {
  texts: readonly string[];
  /** `encodeInitials` of each text. */
  initials: readonly string[];
  blocksByGram: GramIndex;
}

export function joinNames(names: readonly string[]): string {
  return NAME_SEPARATOR + names.join(NAME_SEPARATOR) + NAME_SEPARATOR;
}

function joinRows(rows: readonly string[]): string {
  return rows
    .map((row, index) => row + ROW_END + String.fromCharCode(FIRST_ROW_MARKER_CODE + index))
    .join('');
}

/** Each of `rows` is a result of `joinNames`. */
export function* buildColumn(rows: readonly string[]): Steps<Column> {
  const texts: string[] = [];
  const initials: string[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_BLOCK) {
    const text = joinRows(rows.slice(start, start + ROWS_PER_BLOCK));
    texts.push(text);
    initials.push(encodeInitials(text));
    yield;
  }
  return { texts, initials, blocksByGram: yield* buildGramIndex(texts, initials) };
}

/** Returns the row that contains `offset` of `text`, the block with `blockIndex`. */
export function getRowAt(text: string, blockIndex: number, offset: number): number {
  const markerCode = text.charCodeAt(text.indexOf(ROW_END, offset) + 1);
  return blockIndex * ROWS_PER_BLOCK + markerCode - FIRST_ROW_MARKER_CODE;
}

/** Returns the names of `row` as `joinNames` joined them. */
export function getRowText(column: Column, row: number): string {
  const text = column.texts[Math.floor(row / ROWS_PER_BLOCK)] ?? '';
  const end = text.indexOf(String.fromCharCode(FIRST_ROW_MARKER_CODE + (row % ROWS_PER_BLOCK))) - 1;
  return text.slice(text.indexOf(NAME_SEPARATOR, text.lastIndexOf(ROW_END, end - 1)), end);
}
