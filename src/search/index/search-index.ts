import type { NameField } from '../song-names';
import { ROWS_PER_BLOCK, type Column } from './column';
import { getValue, type Dictionary } from './dictionary';
import { readInteger, readIntegers } from './integers';

export type SearchField = NameField | 'number';

/** One row a song: first those with a `popularRank` in rank order, then the rest by `popularity`. */
export interface SearchIndex {
  rankedRowCount: number;
  columns: Record<SearchField, Column>;
  /** For each block, the integer that identifies the song of each row to the caller. */
  songKeys: readonly string[];
  /** For each block, the first row of the work of each row. */
  originalRows: readonly string[];
  /** For each block, pairs of a row and its highest note. A work has only its first such row. */
  highestNotes: readonly string[];
  /** By the first row of a work, its other rows. */
  versionRows: Dictionary;
  /** By performer ID, the rows that credit the performer. */
  performerRows: Dictionary;
  /** By their consonants, the names with their sound keys; see sound-entries.ts. */
  sounds: Dictionary;
}

function readRowInteger(blocks: readonly string[], row: number): number {
  return readInteger(blocks[Math.floor(row / ROWS_PER_BLOCK)] ?? '', row % ROWS_PER_BLOCK);
}

export function countRows({ songKeys }: SearchIndex): number {
  const fullBlockCount = Math.max(songKeys.length - 1, 0);
  return fullBlockCount * ROWS_PER_BLOCK + readIntegers(songKeys[fullBlockCount] ?? '').length;
}

export function getRowKey(index: SearchIndex, row: number): number {
  return readRowInteger(index.songKeys, row);
}

export function getOriginalRow(index: SearchIndex, row: number): number {
  return readRowInteger(index.originalRows, row);
}

/** Returns all rows of the work of `row`, in ascending order. */
export function listWorkRows(index: SearchIndex, row: number): number[] {
  const originalRow = getOriginalRow(index, row);
  return [originalRow, ...readIntegers(getValue(index.versionRows, String(originalRow)))];
}

export function hasHighestNotes(index: SearchIndex): boolean {
  return index.highestNotes.some(block => block !== '');
}

/** Returns the rows of `highestNotes` whose note is at most `maxNote`, in ascending order. */
export function listRowsUpToNote(index: SearchIndex, maxNote: number): number[] {
  const integers = readIntegers(index.highestNotes.join(''));
  return integers.filter((_, offset) => offset % 2 === 0 && integers[offset + 1]! <= maxNote);
}

export function listPerformerRows(index: SearchIndex, performerId: string): number[] {
  return readIntegers(getValue(index.performerRows, performerId));
}
