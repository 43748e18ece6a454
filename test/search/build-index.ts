import { applyChanges } from '../../src/catalog/apply-changes';
import { NO_SONGS } from '../../src/catalog/catalog';
import { buildBrandIndex, getRowSong, type BrandIndex } from '../../src/search/brand-index';
import { openIndex, serializeIndex } from '../../src/search/index/index-format';
import { createBrandSearch, searchSongs, type BrandSearch } from '../../src/search/search-songs';
import { runToCompletion } from '../../src/services/time-slice';
import type { Song } from '../../src/songs/song';
import { buildSong } from '../support/build-song';

const FIRST_NUMBER = 70_000;

/** Completes `songs`. Unless it says otherwise, each is its own work, numbered in ascending order. */
export function buildSongs(songs: readonly Partial<Song>[]): Song[] {
  return songs.map((song, index) =>
    buildSong({
      number: String(FIRST_NUMBER + index),
      workId: `work${index}`,
      title: '제목',
      artist: '무명',
      ...song,
    }),
  );
}

/** Builds the index of `songs`, and reads it back from its stored form. */
export function buildIndex(songs: readonly Partial<Song>[], brand = 'TJ'): BrandIndex {
  const changes = {
    songs: buildSongs(songs.map(song => ({ brand, ...song }))),
    removedSongIds: [],
  };
  const shards =
    runToCompletion(applyChanges(NO_SONGS, changes)).shardsByBrand.get(brand) ?? new Map();
  return {
    brand,
    shards,
    index: openIndex(serializeIndex(runToCompletion(buildBrandIndex(shards)))),
  };
}

export function buildSearch(songs: readonly Partial<Song>[], ownSongIds?: string[]): BrandSearch {
  return createBrandSearch(buildIndex(songs), ownSongIds);
}

/** Returns the songs in the order of the screen, those of the artist card first. */
export function listShownSongs(search: BrandSearch, query: string): Song[] {
  const { artistCard, results } = searchSongs(search, query);
  return [...(artistCard?.songs ?? []), ...results].map(({ row }) => getRowSong(search, row));
}

export function searchTitles(songs: readonly Partial<Song>[], query: string): string[] {
  return listShownSongs(buildSearch(songs), query).map(song => song.title);
}
