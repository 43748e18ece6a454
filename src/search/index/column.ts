import type { Steps } from '../../services/time-slice';
import { encodeInitials } from '../hangul';

export const ROWS_PER_BLOCK = 64;
/** Surrounds each name. No normalized text contains it, so no match spans two names. */
export const NAME_SEPARATOR = '\t';
/** Ends a row, and is followed by a private-use character that gives the row's index in its block. */
const ROW_END = '\n';
const FIRST_ROW_MARKER_CODE = 0xe000;
export const FIRST_BLOCK_CODE = 0x20;
const MAX_GRAM_BUCKET_COUNT = 16_381;
const GRAM_BUCKET_COUNT_PER_BLOCK = 32;
const LAST_ASCII_CODE = 0x7f;
const BITS_PER_INITIAL = 7;
const TRIGRAM_MASK = (1 << (3 * BITS_PER_INITIAL)) - 1;

/**
 * The normalized names of one field of all rows. Hermes has no JIT, so rows are joined into blocks
 * that the native `indexOf` scans, and `blocksByGram` tells which blocks are worth scanning.
 */
export interface Column {
  texts: readonly string[];
  /** `encodeInitials` of each text. */
  initials: readonly string[];
  /** By the hash of a gram, the blocks that contain it: one character each, ascending. */
  blocksByGram: readonly string[];
}

/**
 * Returns the grams of `text`: each character outside ASCII, and each three consecutive initials.
 * A text that contains another has all of its grams.
 */
export function listGrams(text: string, initials: string): number[] {
  const grams: number[] = [];
  let trigram = 0;
  for (let index = 0; index < initials.length; index++) {
    const code = text.charCodeAt(index);
    if (code > LAST_ASCII_CODE) {
      grams.push(code);
    }
    trigram = ((trigram << BITS_PER_INITIAL) | initials.charCodeAt(index)) & TRIGRAM_MASK;
    if (index >= 2) {
      grams.push(trigram);
    }
  }
  return grams;
}

export function joinNames(names: readonly string[]): string {
  return NAME_SEPARATOR + names.join(NAME_SEPARATOR) + NAME_SEPARATOR;
}

/** Each of `rows` is a result of `joinNames`. */
export function* buildColumn(rows: readonly string[]): Steps<Column> {
  const blockCount = Math.ceil(rows.length / ROWS_PER_BLOCK);
  const bucketCount = Math.min(blockCount * GRAM_BUCKET_COUNT_PER_BLOCK + 1, MAX_GRAM_BUCKET_COUNT);
  const blockCodesByGram = Array.from({ length: bucketCount }, (): number[] => []);
  const lastBlockCodes = new Uint16Array(bucketCount);
  const texts: string[] = [];
  const initials: string[] = [];

  function addBlock(blockRows: readonly string[]): void {
    const blockCode = FIRST_BLOCK_CODE + texts.length;
    const text = blockRows
      .map((row, index) => row + ROW_END + String.fromCharCode(FIRST_ROW_MARKER_CODE + index))
      .join('');
    const blockInitials = encodeInitials(text);
    const grams = listGrams(text, blockInitials);
    for (let index = 0; index < grams.length; index++) {
      const bucketIndex = (grams[index] ?? 0) % bucketCount;
      if (lastBlockCodes[bucketIndex] !== blockCode) {
        lastBlockCodes[bucketIndex] = blockCode;
        blockCodesByGram[bucketIndex]?.push(blockCode);
      }
    }
    texts.push(text);
    initials.push(blockInitials);
  }

  for (let start = 0; start < rows.length; start += ROWS_PER_BLOCK) {
    addBlock(rows.slice(start, start + ROWS_PER_BLOCK));
    yield;
  }
  const blocksByGram = blockCodesByGram.map(codes => String.fromCharCode.apply(null, codes));
  return { texts, initials, blocksByGram };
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
