import type { Song } from '../../src/catalog/song';
import { createSearchIndex, type SearchIndex } from '../../src/search/search-index';
import { searchSongs } from '../../src/search/search-songs';
import { createShard } from '../../src/search/shard';
import { openShard, serializeShard } from '../../src/search/shard-format';
import { buildSong } from '../support/build-song';

const SONGS_PER_SHARD = 7;
const FIRST_NUMBER = 70_000;

/** Completes `songs`, numbering them in ascending order unless they have a number. */
export function buildSongs(songs: readonly Partial<Song>[]): Song[] {
  return songs.map((song, index) =>
    buildSong({ number: String(FIRST_NUMBER + index), title: '제목', artist: '무명', ...song }),
  );
}

/** Builds an index of `songs` from several shards, each read back from its stored text. */
export function buildIndex(songs: readonly Partial<Song>[]): SearchIndex {
  const remainingSongs = buildSongs(songs);
  const storedTexts = [];
  while (remainingSongs.length > 0) {
    storedTexts.push(serializeShard(createShard(remainingSongs.splice(0, SONGS_PER_SHARD))));
  }
  return createSearchIndex(storedTexts.map(openShard));
}

export function searchTitles(songs: readonly Partial<Song>[], query: string): string[] {
  return searchSongs(buildIndex(songs), query).results.map(({ song }) => song.title);
}
