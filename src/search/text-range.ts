/** UTF-16 offsets into a displayed string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Returns the parts of `ranges` inside `text.slice(start, end)`, as offsets in that slice. */
export function sliceRanges(ranges: readonly TextRange[], start: number, end: number): TextRange[] {
  return ranges
    .filter(range => range.start < end && range.end > start)
    .map(range => ({
      start: Math.max(range.start, start) - start,
      end: Math.min(range.end, end) - start,
    }));
}
