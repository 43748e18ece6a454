import { isFolderOrMemoLine, parseSharedLine } from '../shared-text';
import { cleanText } from './clean-text';

export const MAX_LINE_COUNT = 2_000;
/** Fits `MAX_LINE_COUNT` rows of a playlist export, which has some twenty columns. */
export const MAX_TEXT_LENGTH = 1_000_000;
/** No table has more columns than this, so each item of a line with more separators counts as a line. */
const MAX_COLUMN_COUNT = 50;
const ITEM_SEPARATOR = /[,，、/;|·\t]| \d{1,4}[.)]/;

function listNonBlankLines(text: string): string[] {
  return cleanText(text)
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

/** Returns the count of lines that are not blank. */
export function countLines(text: string): number {
  return listNonBlankLines(text).length;
}

function countItems(line: string): number {
  const itemCount = line.split(ITEM_SEPARATOR).length;
  return itemCount > MAX_COLUMN_COUNT ? itemCount : 1;
}

/**
 * Returns whether `text` is too long to read. Shared text counts by its distinct songs, so that a
 * full collection fits with its folders and memos.
 */
export function isListTooLong(text: string, brands: readonly string[]): boolean {
  if (text.length > MAX_TEXT_LENGTH) {
    return true;
  }
  const lines = listNonBlankLines(text);
  if (lines.length <= MAX_LINE_COUNT) {
    return lines.reduce((itemCount, line) => itemCount + countItems(line), 0) > MAX_LINE_COUNT;
  }
  const [firstLine = ''] = lines;
  const isSongLine = (line: string): boolean => parseSharedLine(line, brands) !== undefined;
  // The first line can be the name of a folder.
  const songLines = lines
    .slice(isSongLine(firstLine) ? 0 : 1)
    .filter(line => !isFolderOrMemoLine(line));
  const distinctLines = [...new Set(songLines)];
  return (
    distinctLines.length > MAX_LINE_COUNT ||
    distinctLines.length === 0 ||
    !distinctLines.every(isSongLine)
  );
}
