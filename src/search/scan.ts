import { findRowIndex } from './column';
import { isMatchAt, type Pattern } from './pattern';
import type { SearchIndex } from './search-index';
import { NAME_SEPARATOR } from './search-keys';
import type { KeyColumn, SearchField, Shard } from './shard';
import { hashNeedle, hasAllHashes } from './key-filter';

const NAME_SEPARATOR_CODE = NAME_SEPARATOR.charCodeAt(0);

/** The part of a name that a pattern must cover. */
export type Anchor = 'whole' | 'prefix' | 'substring';

/** What matched in each field of a song. */
export type MatchTerms = Partial<Record<SearchField, Pattern>>;

export interface Match {
  shard: Shard;
  rowIndex: number;
  /** Identifies the song, and increases in scan order. */
  position: number;
  /** The offset in the key column that was scanned. */
  offset: number;
  terms: MatchTerms;
}

/** A literal text to find with `indexOf`, and a test for each of its occurrences. */
export interface Scan {
  field: SearchField;
  source: 'text' | 'initials';
  needle: string;
  /** Replaces `needle` in the test of a shard's filter, if more is known about a match. */
  filterText?: string;
  terms: MatchTerms;
  verify?: (column: KeyColumn, offset: number) => boolean;
}

/** Plans the scan for `pattern`, choosing the needle that is likely to occur least. */
export function planScan(field: SearchField, pattern: Pattern, anchor: Anchor): Scan {
  const { text, initials, literalPrefix } = pattern;
  const start = anchor === 'substring' ? '' : NAME_SEPARATOR;
  const end = anchor === 'whole' ? NAME_SEPARATOR : '';
  const terms: MatchTerms = {};
  terms[field] = pattern;
  if (literalPrefix === text) {
    return { field, source: 'text', needle: start + text + end, terms };
  }
  if (initials === text) {
    return { field, source: 'initials', needle: start + text + end, terms };
  }

  const lastIndex = text.length - 1;
  const lastInitialCode = initials.charCodeAt(lastIndex);
  function verify(column: KeyColumn, offset: number): boolean {
    // The first comparison rejects most occurrences without a call.
    return (
      column.initials.charCodeAt(offset + lastIndex) === lastInitialCode &&
      isMatchAt(pattern, column.text, column.initials, offset)
    );
  }
  const filterText = pattern.hasLoneConsonant ? undefined : start + text;
  // One syllable occurs about as rarely as two initials.
  return anchor !== 'whole' && literalPrefix.length * 2 >= text.length
    ? { field, source: 'text', needle: start + literalPrefix, filterText, terms, verify }
    : { field, source: 'initials', needle: start + initials + end, terms, verify };
}

/** Returns the part of `index` whose filters admit the needle of `scan`. */
export function narrowIndex(index: SearchIndex, scan: Scan): SearchIndex {
  const { field, source, needle, filterText = needle } = scan;
  const hashes = hashNeedle(filterText);
  if (hashes.length === 0) {
    return index;
  }
  return source === 'text'
    ? index.filter(({ shard }) => hasAllHashes(shard.keys[field].textFilter, hashes))
    : index.filter(({ shard }) => hasAllHashes(shard.keys[field].initialsFilter, hashes));
}

/** Returns the occurrences of `scan` in scan order, until they cover `maxSongCount` songs. */
export function runScan(index: SearchIndex, scan: Scan, maxSongCount = Infinity): Match[] {
  const { field, source, terms, verify } = scan;
  // indexOf pauses at each occurrence of the needle's first character. Separators are so frequent
  // that it is several times faster to find the rest and then test the character before it.
  const isAnchored = scan.needle.startsWith(NAME_SEPARATOR);
  const needle = isAnchored ? scan.needle.slice(1) : scan.needle;
  const matches: Match[] = [];
  let songCount = 0;
  let previousPosition = -1;

  for (const { shard, basePosition, skippedRowCount } of narrowIndex(index, scan)) {
    const column = shard.keys[field];
    const text = column[source];
    let offset = -1;
    while ((offset = text.indexOf(needle, offset + 1)) !== -1) {
      if (isAnchored && text.charCodeAt(offset - 1) !== NAME_SEPARATOR_CODE) {
        continue;
      }
      if (verify && !verify(column, offset)) {
        continue;
      }
      const rowIndex = findRowIndex(column, offset);
      if (rowIndex < skippedRowCount) {
        continue;
      }
      const position = basePosition + rowIndex;
      if (position !== previousPosition && ++songCount > maxSongCount) {
        return matches;
      }
      previousPosition = position;
      matches.push({ shard, rowIndex, position, offset, terms });
    }
  }
  return matches;
}
