import type { TextRange } from './text-range';

const ROW_TERMINATOR = '\n';

/** One value per song, joined into a single string so that `indexOf` scans them all natively. */
export interface Column {
  text: string;
  /** The offset of each row and of the end of `text`; computed on first use. */
  rowOffsets: Uint32Array | undefined;
}

export function joinRows(rows: readonly string[]): string {
  return [...rows, ''].join(ROW_TERMINATOR);
}

export function splitRows(text: string, rowCount: number): string[] {
  return text.split(ROW_TERMINATOR, rowCount);
}

function computeRowOffsets(text: string): Uint32Array {
  const offsets = [0];
  let offset = text.indexOf(ROW_TERMINATOR);
  while (offset !== -1) {
    offsets.push(offset + 1);
    offset = text.indexOf(ROW_TERMINATOR, offset + 1);
  }
  return new Uint32Array(offsets);
}

function getRowOffsets(column: Column): Uint32Array {
  column.rowOffsets ??= computeRowOffsets(column.text);
  return column.rowOffsets;
}

export function getRowRange(column: Column, rowIndex: number): TextRange {
  const rowOffsets = getRowOffsets(column);
  const start = rowOffsets[rowIndex];
  const nextStart = rowOffsets[rowIndex + 1];
  if (start === undefined || nextStart === undefined) {
    throw new RangeError(`Column has no row with rowIndex=${rowIndex}`);
  }
  return { start, end: nextStart - ROW_TERMINATOR.length };
}

/** Returns the index of the row that contains `offset`, by binary search. */
export function findRowIndex(column: Column, offset: number): number {
  const rowOffsets = getRowOffsets(column);
  let low = 0;
  let high = rowOffsets.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((rowOffsets[middle] ?? Infinity) <= offset) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low;
}
