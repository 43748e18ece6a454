import type { Steps } from '../../services/time-slice';
import { normalizeText } from '../../songs/normalize';
import { listNames, NAME_FIELDS, type NameField, type SearchableSong } from '../song-names';
import { getConsonants, getSoundKey } from '../sound-key';
import { buildColumn, joinNames, ROWS_PER_BLOCK } from './column';
import { appendPart, buildDictionary } from './dictionary';
import { encodeInteger } from './integers';
import type { SearchIndex } from './search-index';
import { encodeSoundEntry, listEntryFlags } from './sound-entries';

/** The normalized names of one field of a song. */
interface FieldNames {
  /** The row of the field's column: `names`, and the text as the list spells it. */
  text: string;
  names: string[];
}

interface Row extends Record<NameField, FieldNames> {
  songKey: number;
  number: string;
  workId: string | undefined;
  highestNote: number | undefined;
  performerIds: string[];
}

function normalizeNames(names: readonly string[], listedText?: string): FieldNames {
  const distinctNames = Array.from(new Set(names.map(normalizeText)));
  const listedName =
    listedText === undefined || listedText === names[0] ? '' : normalizeText(listedText);
  const isListedNameNew = listedName !== '' && !distinctNames.includes(listedName);
  return {
    text: joinNames(isListedNameNew ? distinctNames.concat(listedName) : distinctNames),
    names: distinctNames,
  };
}

const NO_NAMES: FieldNames = { text: '', names: [] };

/** Returns the rows of `songBatches` in the order of `SearchIndex`, without comparing any two. */
function* readRows<Song extends SearchableSong>(
  songBatches: Iterable<readonly Song[]>,
  getSongKey: (song: Song) => number,
): Steps<{ rows: Row[]; rankedRowCount: number }> {
  // Most songs share their credit with others.
  const namesByCredit = new Map<string, FieldNames>();
  const rowsByOrder = new Map<number, Row[]>();
  let rankedRowCount = 0;

  function addSong(song: Song): void {
    const performerIds = song.performers?.map(performer => performer.id) ?? [];
    const credit = song.artist + performerIds.join() + (song.artistAliases?.join() ?? '');
    const artist =
      namesByCredit.get(credit) ?? normalizeNames(listNames(song, 'artist'), song.artist);
    namesByCredit.set(credit, artist);
    const row = {
      songKey: getSongKey(song),
      number: song.number,
      workId: song.workId,
      highestNote: song.highestNote,
      performerIds,
      title: normalizeNames(listNames(song, 'title'), song.title),
      artist,
      series: song.series === undefined ? NO_NAMES : normalizeNames(listNames(song, 'series')),
    };
    const order = song.popularRank ?? Number.MAX_SAFE_INTEGER - (song.popularity ?? 0);
    const rows = rowsByOrder.get(order) ?? [];
    rowsByOrder.set(order, rows);
    rows.push(row);
    rankedRowCount += song.popularRank === undefined ? 0 : 1;
  }

  for (const songs of songBatches) {
    yield;
    songs.forEach(addSong);
    yield;
  }
  const orders = Array.from(rowsByOrder.keys()).sort((left, right) => left - right);
  return { rows: orders.flatMap(order => rowsByOrder.get(order) ?? []), rankedRowCount };
}

/** Calls `visitRow` for each of `rows`, a block a step. */
function* visitRows(
  rows: readonly Row[],
  visitRow: (row: Row, rowIndex: number) => void,
): Steps<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_BLOCK) {
    rows.slice(start, start + ROWS_PER_BLOCK).forEach((row, index) => visitRow(row, start + index));
    yield;
  }
}

function* buildSounds(rows: readonly Row[]): Steps<SearchIndex['sounds']> {
  const entriesByConsonants = new Map<string, string[]>();
  const visitedFields = new Set<FieldNames>();
  const visitedNames = new Set<string>();

  function addNames(field: NameField, row: Row, rowIndex: number): void {
    const { names } = row[field];
    if (visitedFields.has(row[field])) {
      return;
    }
    visitedFields.add(row[field]);
    listEntryFlags(field, names).forEach((flags, nameIndex) => {
      const name = names[nameIndex] ?? '';
      const soundKey = visitedNames.has(flags + name) ? '' : getSoundKey(name);
      if (soundKey !== '') {
        visitedNames.add(flags + name);
        const entry = encodeSoundEntry(soundKey, flags, rowIndex, nameIndex);
        appendPart(entriesByConsonants, getConsonants(soundKey), entry);
      }
    });
  }

  yield* visitRows(rows, (row, rowIndex) =>
    NAME_FIELDS.forEach(field => addNames(field, row, rowIndex)),
  );
  return yield* buildDictionary(entriesByConsonants);
}

function* buildRelations(
  rows: readonly Row[],
): Steps<Pick<SearchIndex, 'songKeys' | 'originalRows' | 'versionRows' | 'performerRows'>> {
  const songKeys: string[] = [];
  const originalRows: string[] = [];
  const originalRowsByWorkId = new Map<string | undefined, number>();
  const versionRows = new Map<string, string[]>();
  const performerRows = new Map<string, string[]>();

  yield* visitRows(rows, ({ songKey, workId, performerIds }, rowIndex) => {
    const encodedRow = encodeInteger(rowIndex);
    const originalRow = originalRowsByWorkId.get(workId) ?? rowIndex;
    if (originalRow !== rowIndex) {
      appendPart(versionRows, String(originalRow), encodedRow);
    } else if (workId !== undefined) {
      originalRowsByWorkId.set(workId, rowIndex);
    }
    performerIds.forEach(performerId => appendPart(performerRows, performerId, encodedRow));
    const blockIndex = Math.floor(rowIndex / ROWS_PER_BLOCK);
    songKeys[blockIndex] = (songKeys[blockIndex] ?? '') + encodeInteger(songKey);
    originalRows[blockIndex] = (originalRows[blockIndex] ?? '') + encodeInteger(originalRow);
  });
  return {
    songKeys,
    originalRows,
    versionRows: yield* buildDictionary(versionRows),
    performerRows: yield* buildDictionary(performerRows),
  };
}

function* buildHighestNotes(rows: readonly Row[]): Steps<SearchIndex['highestNotes']> {
  const blocks = new Array<string>(Math.ceil(rows.length / ROWS_PER_BLOCK)).fill('');
  const visitedWorkIds = new Set<string | undefined>();
  yield* visitRows(rows, ({ workId, highestNote }, rowIndex) => {
    if (highestNote !== undefined && !visitedWorkIds.has(workId)) {
      visitedWorkIds.add(workId);
      blocks[Math.floor(rowIndex / ROWS_PER_BLOCK)] +=
        encodeInteger(rowIndex) + encodeInteger(highestNote);
    }
  });
  return blocks;
}

/**
 * Indexes the songs of `songBatches`. Songs of equal rank and popularity keep their order.
 * `getSongKey` returns the integer below 2^30 by which results identify a song.
 */
export function* buildIndex<Song extends SearchableSong>(
  songBatches: Iterable<readonly Song[]>,
  getSongKey: (song: Song) => number,
): Steps<SearchIndex> {
  const { rows, rankedRowCount } = yield* readRows(songBatches, getSongKey);
  return {
    rankedRowCount,
    columns: {
      // A number has no initials, so its copy of them is not kept.
      number: { ...(yield* buildColumn(rows.map(row => joinNames([row.number])))), initials: [] },
      title: yield* buildColumn(rows.map(row => row.title.text)),
      artist: yield* buildColumn(rows.map(row => row.artist.text)),
      series: yield* buildColumn(rows.map(row => row.series.text)),
    },
    highestNotes: yield* buildHighestNotes(rows),
    sounds: yield* buildSounds(rows),
    ...(yield* buildRelations(rows)),
  };
}
