import Papa from 'papaparse';

import { parseBrandName } from '../../search/query/brand-number';
import type { NameField } from '../../search/song-names';
import type { Steps } from '../../services/time-slice';
import { normalizeText } from '../../songs/normalize';
import type { ListEntry } from '../list-entry';
import { extractKeyOffset } from './key-offset';
import { findOrdinals } from './numbering';

const DELIMITERS = ['\t', ',', ';', '|'];
/** The header and the columns are detected in this many rows. */
const PREVIEW_ROW_COUNT = 30;
const MAX_HEADER_INDEX = 10;
const SAMPLE_ROW_COUNT = 12;
const MIN_SAMPLE_ROW_COUNT = 2;
/** The share of the rows that must have the table's column count. */
const MIN_REGULAR_FRACTION = 0.7;
/** The share of a column's sampled cells that must be names in the catalog. */
const MIN_NAME_FRACTION = 0.4;
const INTEGER = /^\d{1,3}(?:,?\d{3})?(?:\.0)?$/;
const MACHINE_NUMBER = /^\d{3,5}$/;
const UNSIGNED_KEY = /^\d(?:\.0)?$/;

/** Each is tested against a normalized header cell. */
const HEADERS = {
  title:
    /^(?:(?:track|song)(?:name|title)?|title|(?:노래|곡|트랙)?(?:제목|이름)|곡명?|노래명?|트랙명?)$/,
  artist:
    /^(?:(?:track)?(?:artists?|singers?|performers?)(?:names?)?|(?:가수|아티스트)(?:명|이름)?)$/,
  number: /^(?:(?:song|machine|karaoke)?(?:number|no)|(?:곡|노래|노래방)?번호)$/,
  brand: /^(?:brand|machine|브랜드|기기|기계|반주기|노래방)$/,
  key: /^(?:my)?key$|^키$|^음정$/,
  memo: /^(?:memos?|notes?|메모|비고)$/,
  other: /^(?:album.*|앨범.*|genre|장르|rank|순위|순번|date|날짜|duration|time)$/,
};
/** A playlist's `Name` is its title, but in a sign-up sheet with a title column it is a person. */
const AMBIGUOUS_TITLE_HEADER = /^(?:name|이름)$/;

type Row = readonly string[];

interface Columns extends Partial<Record<keyof typeof HEADERS, number>> {
  /** The columns that can hold a machine number, with the brand that their header names. */
  numbers: { index: number; brand?: string }[];
  isKeySignOptional?: boolean;
}

export interface TableContext {
  brands: readonly string[];
  /** Returns whether `text` is a whole title or artist in the catalog. */
  isCatalogName(text: string, field: NameField): boolean;
  isCatalogSong(title: string, artist: string): boolean;
}

function readInteger(cell = ''): string {
  return INTEGER.test(cell) ? String(Number(cell.replace(',', ''))) : '';
}

function isNumbering(rows: readonly Row[], index: number): boolean {
  const integers = rows.map(row => Number(readInteger(row[index])) || undefined);
  return findOrdinals(integers).filter(Boolean).length > integers.filter(Boolean).length / 2;
}

function readHeader(row: Row, brands: readonly string[]): Columns | undefined {
  const names = row.map(normalizeText);
  const columns: Columns = { numbers: [] };
  names.forEach((name, index) => {
    const brand = parseBrandName(name, brands);
    if (brand !== undefined || HEADERS.number.test(name)) {
      columns.numbers.push({ index, brand });
    } else if (!AMBIGUOUS_TITLE_HEADER.test(name)) {
      for (const role of Object.keys(HEADERS) as (keyof typeof HEADERS)[]) {
        columns[role] ??= HEADERS[role].test(name) ? index : undefined;
      }
    }
  });
  const nameIndex = names.findIndex(name => AMBIGUOUS_TITLE_HEADER.test(name));
  columns.title ??= nameIndex === -1 ? undefined : nameIndex;
  const hasSecondColumn =
    columns.numbers.length > 0 ||
    [columns.artist, columns.key, columns.memo, columns.other].some(index => index !== undefined);
  return columns.title !== undefined && hasSecondColumn ? columns : undefined;
}

/** Without a header, the title and the artist are in the columns whose cells the catalog knows as such. */
function inferColumns(rows: readonly Row[], context: TableContext): Columns | undefined {
  const columnCount = rows[Math.floor(rows.length / 2)]?.length ?? 0;
  const regularRows = rows.filter(row => row.length === columnCount);
  if (
    columnCount < 2 ||
    regularRows.length < Math.max(rows.length * MIN_REGULAR_FRACTION, MIN_SAMPLE_ROW_COUNT)
  ) {
    return undefined;
  }
  const sample = regularRows.slice(0, SAMPLE_ROW_COUNT);
  const indexes = Array.from({ length: columnCount }, (_, index) => index);
  const textIndexes = indexes.filter(index => sample.some(row => !readInteger(row[index])));

  function findColumn(field: NameField, excludedIndex?: number): number | undefined {
    const counts = textIndexes.map(index => {
      const cells = index === excludedIndex ? [] : sample.map(row => row[index] ?? '');
      // A genre or a person repeats, and can also be some song's title.
      const distinctCells = field === 'title' ? [...new Set(cells)] : cells;
      return distinctCells.filter(cell => context.isCatalogName(cell, field)).length;
    });
    const maxCount = Math.max(...counts);
    return maxCount >= sample.length * MIN_NAME_FRACTION
      ? textIndexes[counts.indexOf(maxCount)]
      : undefined;
  }

  const artist = findColumn('artist');
  const title = artist === undefined ? undefined : findColumn('title', artist);
  // Lines of titles between commas also have columns, and many a title is some artist's name.
  if (
    artist === undefined ||
    title === undefined ||
    !sample.some(row => context.isCatalogSong(row[title] ?? '', row[artist] ?? ''))
  ) {
    return undefined;
  }
  const numbers = indexes
    .filter(index => index !== title && index !== artist)
    .filter(index => sample.some(row => MACHINE_NUMBER.test(readInteger(row[index]))))
    .map(index => ({ index }));
  const key = indexes.find(index => sample.some(row => isKeyCell(row[index] ?? '')));
  const brand = indexes.find(index =>
    sample.every(row => parseBrandName(normalizeText(row[index] ?? ''), context.brands)),
  );
  return { title, artist, numbers, key, brand };
}

function isKeyCell(cell: string): boolean {
  const { keyOffset, remainder } = extractKeyOffset(cell);
  return keyOffset !== undefined && remainder.trim() === '';
}

function formatRow(row: Row): string {
  return row.filter(Boolean).join(', ');
}

/**
 * A spreadsheet drops the sign of `+2`. In a playlist export, however, `Key` is the pitch class of
 * the recording, from 0 to 11, so under that header some cell must have a sign.
 */
function canOmitKeySign(rows: readonly Row[], headerIndex: number, keyIndex = -1): boolean {
  const header = normalizeText(rows[headerIndex]?.[keyIndex] ?? '');
  return header !== 'key' || rows.some(row => isKeyCell(row[keyIndex] ?? ''));
}

function readKeyOffset(cell: string, isSignOptional: boolean): number | undefined {
  const keyText = isSignOptional && UNSIGNED_KEY.test(cell) ? `+${Number(cell)}` : cell;
  return extractKeyOffset(keyText).keyOffset;
}

function readRow(row: Row, lineIndex: number, columns: Columns): ListEntry {
  const getCell = (index: number | undefined): string => row[index ?? -1] ?? '';
  const names = [columns.title, columns.artist].map(getCell).filter(Boolean);
  const numbers = columns.numbers
    .filter(({ index }) => readInteger(row[index]))
    .map(({ index, brand }) => `${brand ?? getCell(columns.brand)} ${readInteger(row[index])}`);
  const cells = [...names, ...numbers].map(cell => cell.replace(/\s+/g, ' ').trim());
  return {
    lineIndex,
    text: formatRow(cells.length > 0 ? cells : row),
    songText: cells.join('\t'),
    isTableRow: true,
    keyOffset: readKeyOffset(getCell(columns.key), columns.isKeySignOptional ?? false),
    memo: getCell(columns.memo) || undefined,
  };
}

/** Reads the rows below `headerIndex`. Those above it are the table's caption. */
function* readRows(
  rows: readonly Row[],
  headerIndex: number,
  columns: Columns,
): Steps<ListEntry[]> {
  const numbers = columns.numbers.filter(({ index, brand }) => brand || !isNumbering(rows, index));
  const isKeySignOptional = canOmitKeySign(rows, headerIndex, columns.key);
  const entries: ListEntry[] = [];
  for (const [lineIndex, row] of rows.entries()) {
    if (lineIndex > headerIndex) {
      entries.push(readRow(row, lineIndex, { ...columns, numbers, isKeySignOptional }));
    } else if (lineIndex < headerIndex) {
      entries.push({ lineIndex, text: formatRow(row), songText: row.join('\t'), isHeading: true });
    }
    yield;
  }
  return entries.filter(({ text }) => text !== '');
}

/** Returns the first `rowCount` rows, or else all. */
function parseRows(text: string, delimiter: string, rowCount?: number): Row[] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowCount,
  });
  // After an unpaired quotation mark, the parser returns all later rows as one cell.
  const rows =
    errors.length > 0 ? text.split('\n', rowCount).map(line => line.split(delimiter)) : data;
  return rows.map(row => row.map(cell => cell.trim()));
}

/** Returns the entries of spreadsheet rows or CSV, or `undefined` if `text` is not a table. */
export function* readTable(text: string, context: TableContext): Steps<ListEntry[] | undefined> {
  for (const delimiter of DELIMITERS.filter(character => text.includes(character))) {
    const firstRows = parseRows(text, delimiter, PREVIEW_ROW_COUNT);
    const headers = firstRows
      .slice(0, MAX_HEADER_INDEX)
      .map(row => readHeader(row, context.brands));
    const headerIndex = headers.findIndex(Boolean);
    const columns =
      headers[headerIndex] ??
      inferColumns(
        firstRows.filter(row => row.some(Boolean)),
        context,
      );
    yield;
    if (columns) {
      return yield* readRows(parseRows(text, delimiter), headerIndex, columns);
    }
  }
  return undefined;
}
