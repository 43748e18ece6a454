import { z } from 'zod';

import type { Song } from '../songs/song';
import {
  decodeRecord,
  encodeRecord,
  getRecordNumber,
  WORK_ID_PREFIX,
  type RecordContext,
} from './song-record';

const LINE_END = '\n';

const headerSchema = z.object({
  brand: z.string(),
  timestamps: z.array(z.string()),
  songCount: z.int(),
  recordsLength: z.int(),
});

/** Songs of one brand, kept as their stored text. A song is decoded only when it is needed. */
export interface Shard extends RecordContext {
  songCount: number;
  /** A JSON header line, then one record a line in ascending order of numbers. */
  text: string;
  /** Makes each lookup of a number return the same object, so that rows can be memoized. */
  decodedSongs: Map<string, Song>;
}

export interface ShardChanges {
  upsertedSongs: readonly Song[];
  removedNumbers: readonly string[];
}

/** Throws if `text` is not the whole `text` of a shard. */
export function openShard(text: string): Shard {
  const headerLength = text.indexOf(LINE_END) + 1;
  const { recordsLength, ...header } = headerSchema.parse(JSON.parse(text.slice(0, headerLength)));
  if (text.length !== headerLength + recordsLength) {
    throw new Error(`Shard has length=${text.length}, expected ${headerLength + recordsLength}`);
  }
  return { ...header, text, decodedSongs: new Map() };
}

function listRecords(shard: Shard): string[] {
  return shard.text.split(LINE_END).slice(1, -1);
}

/** Returns `shard` of `brand` with `changes` applied, without decoding its other songs. */
export function updateShard(shard: Shard | undefined, brand: string, changes: ShardChanges): Shard {
  const { upsertedSongs, removedNumbers } = changes;
  const timestamps = Array.from(
    new Set((shard?.timestamps ?? []).concat(upsertedSongs.map(song => song.updatedAt))),
  );
  // An object lists its integer keys in ascending order.
  const recordsByNumber: Record<string, string> = {};
  (shard ? listRecords(shard) : []).forEach(record => {
    recordsByNumber[getRecordNumber(record)] = record;
  });
  removedNumbers.forEach(number => delete recordsByNumber[number]);
  upsertedSongs.forEach(song => {
    recordsByNumber[song.number] = encodeRecord(song, timestamps);
  });

  const records = Object.values(recordsByNumber);
  const recordsText = records.concat('').join(LINE_END);
  const header = {
    brand,
    timestamps,
    songCount: records.length,
    recordsLength: recordsText.length,
  };
  return openShard([JSON.stringify(header), recordsText].join(LINE_END));
}

export function decodeShard(shard: Shard): Song[] {
  return listRecords(shard).map(record => decodeRecord(record, shard));
}

/** Decodes the record that contains the character at `offset` of `shard.text`. */
function decodeRecordAt(shard: Shard, offset: number): Song {
  const { text, decodedSongs } = shard;
  const record = text.slice(text.lastIndexOf(LINE_END, offset) + 1, text.indexOf(LINE_END, offset));
  const number = getRecordNumber(record);
  const song = decodedSongs.get(number) ?? decodeRecord(record, shard);
  decodedSongs.set(number, song);
  return song;
}

export function findShardSong(shard: Shard, number: string): Song | undefined {
  const decodedSong = shard.decodedSongs.get(number);
  if (decodedSong) {
    return decodedSong;
  }
  const offset = shard.text.indexOf(LINE_END + number + WORK_ID_PREFIX);
  return offset === -1 ? undefined : decodeRecordAt(shard, offset + 1);
}

/** Returns the songs whose `workId` or `formerWorkIds` has `workId`. */
export function listShardWorkSongs(shard: Shard, workId: string): Song[] {
  const needle = WORK_ID_PREFIX + workId;
  const songs: Song[] = [];
  let offset = -1;
  while ((offset = shard.text.indexOf(needle, offset + 1)) !== -1) {
    songs.push(decodeRecordAt(shard, offset));
  }
  return songs.filter(song => song.workId === workId || song.formerWorkIds?.includes(workId));
}

export function listShardNumbers(shard: Shard | undefined): string[] {
  return shard ? listRecords(shard).map(getRecordNumber) : [];
}
