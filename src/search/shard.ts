import type { Song } from '../catalog/song';
import { type Column, findRowIndex, getRowRange, joinRows, splitRows } from './column';
import { getInitials } from './hangul';
import { buildArtistKey, buildTitleKey, delimitName } from './search-keys';
import { decodeRecord, encodeRecord, type RecordContext } from './song-record';
import { buildKeyFilter } from './key-filter';

export const UNRANKED = Number.MAX_SAFE_INTEGER;
export const NAME_FIELDS = ['title', 'artist'] as const;

export type NameField = (typeof NAME_FIELDS)[number];
export type SearchField = NameField | 'number';

/** The search keys of one field. `initials` has the same offsets as `text`. */
export interface KeyColumn extends Column {
  textFilter: string;
  initials: string;
  initialsFilter: string;
}

/** Songs of one brand: first those with a `popularRank` in rank order, then the rest by number. */
export interface Shard extends RecordContext {
  songCount: number;
  /** The `popularRank` of each leading row. */
  popularRanks: number[];
  keys: Record<SearchField, KeyColumn>;
  records: Column;
}

interface ShardChanges {
  upsertedSongs: readonly Song[];
  removedNumbers: readonly string[];
}

interface Row {
  popularRank: number;
  numberKey: string;
  titleKey: string;
  artistKey: string;
  record: string;
}

function encodeRow(song: Song, timestamps: readonly string[]): Row {
  return {
    popularRank: song.popularRank ?? UNRANKED,
    numberKey: delimitName(song.number),
    titleKey: buildTitleKey(song),
    artistKey: buildArtistKey(song),
    record: encodeRecord(song, timestamps),
  };
}

function readRows({ keys, records, popularRanks, songCount }: Shard): Row[] {
  const numberKeys = splitRows(keys.number.text, songCount);
  const titleKeys = splitRows(keys.title.text, songCount);
  const artistKeys = splitRows(keys.artist.text, songCount);
  return splitRows(records.text, songCount).map((record, rowIndex) => ({
    popularRank: popularRanks[rowIndex] ?? UNRANKED,
    numberKey: numberKeys[rowIndex] ?? '',
    titleKey: titleKeys[rowIndex] ?? '',
    artistKey: artistKeys[rowIndex] ?? '',
    record,
  }));
}

function sortRows(rows: readonly Row[]): Row[] {
  return rows
    .map(row => ({ row, number: Number(row.numberKey) }))
    .sort(
      (left, right) => left.row.popularRank - right.row.popularRank || left.number - right.number,
    )
    .map(({ row }) => row);
}

function buildKeyColumn(keys: readonly string[]): KeyColumn {
  const text = joinRows(keys);
  const textFilter = buildKeyFilter(text);
  const initials = getInitials(text);
  return initials === text
    ? { text, rowOffsets: undefined, textFilter, initials: text, initialsFilter: textFilter }
    : {
        text,
        rowOffsets: undefined,
        textFilter,
        initials,
        initialsFilter: buildKeyFilter(initials),
      };
}

function buildShard(rows: readonly Row[], { brand, timestamps }: RecordContext): Shard {
  return {
    brand,
    timestamps,
    songCount: rows.length,
    popularRanks: rows.map(row => row.popularRank).filter(rank => rank !== UNRANKED),
    keys: {
      number: buildKeyColumn(rows.map(row => row.numberKey)),
      title: buildKeyColumn(rows.map(row => row.titleKey)),
      artist: buildKeyColumn(rows.map(row => row.artistKey)),
    },
    records: { text: joinRows(rows.map(row => row.record)), rowOffsets: undefined },
  };
}

/** Returns `shard` with `changes` applied. Its other songs are not decoded or normalized again. */
export function updateShard(shard: Shard | undefined, changes: ShardChanges): Shard {
  const { upsertedSongs, removedNumbers } = changes;
  const brand = upsertedSongs[0]?.brand ?? shard?.brand ?? '';
  const timestamps = Array.from(
    new Set([...(shard?.timestamps ?? []), ...upsertedSongs.map(song => song.updatedAt)]),
  );
  const rowsByNumberKey = new Map<string, Row>();
  if (shard) {
    readRows(shard).forEach(row => rowsByNumberKey.set(row.numberKey, row));
  }
  removedNumbers.forEach(number => rowsByNumberKey.delete(delimitName(number)));
  upsertedSongs.forEach(song => {
    const row = encodeRow(song, timestamps);
    rowsByNumberKey.set(row.numberKey, row);
  });
  return buildShard(sortRows(Array.from(rowsByNumberKey.values())), { brand, timestamps });
}

/** Creates a shard of `songs`, which must be of one brand. */
export function createShard(songs: readonly Song[]): Shard {
  return updateShard(undefined, { upsertedSongs: songs, removedNumbers: [] });
}

export function decodeSong(shard: Shard, rowIndex: number): Song {
  const { start, end } = getRowRange(shard.records, rowIndex);
  return decodeRecord(shard.records.text.slice(start, end), shard);
}

export function decodePopularSongs(shard: Shard): Song[] {
  const records = splitRows(shard.records.text, shard.popularRanks.length);
  return records.map(record => decodeRecord(record, shard));
}

export function findSongByNumber(shard: Shard, number: string): Song | undefined {
  const offset = shard.keys.number.text.indexOf(delimitName(number));
  return offset === -1 ? undefined : decodeSong(shard, findRowIndex(shard.keys.number, offset));
}
