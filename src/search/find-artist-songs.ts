import type { Song } from '../catalog/song';
import { normalizeText } from './normalize';
import { collectTiers, comparePositions } from './ranking';
import { runScan } from './scan';
import type { SearchIndex } from './search-index';
import { delimitName } from './search-keys';
import { decodeSong } from './shard';

/** Returns every song whose artist, lead artist or alias is a name of `song`'s, popular first. */
export function findArtistSongs(
  index: SearchIndex,
  song: Pick<Song, 'artist' | 'artistAliases'>,
): Song[] {
  const matches = [song.artist, ...song.artistAliases]
    .map(normalizeText)
    .filter(name => name !== '')
    .flatMap(name =>
      runScan(index, { field: 'artist', source: 'text', needle: delimitName(name), terms: {} }),
    )
    .sort(comparePositions);
  return collectTiers([() => matches], Infinity).map(({ shard, rowIndex }) =>
    decodeSong(shard, rowIndex),
  );
}
