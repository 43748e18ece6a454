import { findSong, type BrandShards } from '../catalog/catalog';
import { decodeShard } from '../catalog/shard';
import { memoizeByIdentity } from '../services/memoize-by-identity';
import type { Steps } from '../services/time-slice';
import type { Song } from '../songs/song';
import { buildIndex } from './index/build-index';
import { scanColumn } from './index/scan';
import { getRowKey, listPerformerRows, listWorkRows, type SearchIndex } from './index/search-index';
import { createPattern } from './pattern';

/** The index of one brand, with the songs that it was built from. Its song keys are their numbers. */
export interface BrandIndex {
  brand: string;
  index: SearchIndex;
  shards: BrandShards;
}

function* decodeShards(shards: BrandShards): Generator<Song[]> {
  for (const [, shard] of [...shards].sort(([left], [right]) => left - right)) {
    yield decodeShard(shard);
  }
}

export function buildBrandIndex(shards: BrandShards): Steps<SearchIndex> {
  return buildIndex(decodeShards(shards), song => Number(song.number));
}

export function getRowSong({ brand, index, shards }: BrandIndex, row: number): Song {
  const number = String(getRowKey(index, row));
  const song = findSong(shards, number);
  if (song === undefined) {
    throw new Error(`The index of brand=${brand} has number=${number}, which the catalog lacks`);
  }
  return song;
}

const getRowCache = memoizeByIdentity<SearchIndex, Map<string, number | undefined>>(
  () => new Map(),
);

/** Caches its results, because the user's own songs are looked up again after each change. */
export function findNumberRow({ index }: BrandIndex, number: string): number | undefined {
  const rowsByNumber = getRowCache(index);
  if (!rowsByNumber.has(number)) {
    const occurrences = scanColumn(index.columns.number, createPattern(number), 'whole', {
      maxRowCount: 1,
    });
    rowsByNumber.set(number, occurrences[0]?.row);
  }
  return rowsByNumber.get(number);
}

/** Returns the other songs of the work of `row`, best known first. */
export function listOtherVersions(brandIndex: BrandIndex, row: number): Song[] {
  return listWorkRows(brandIndex.index, row)
    .filter(otherRow => otherRow !== row)
    .map(otherRow => getRowSong(brandIndex, otherRow));
}

/** Returns every song that credits the performer, as a lead or as a guest, best known first. */
export function listPerformerSongs(brandIndex: BrandIndex, performerId: string): Song[] {
  return listPerformerRows(brandIndex.index, performerId).map(row => getRowSong(brandIndex, row));
}
