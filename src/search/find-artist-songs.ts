import type { Song } from '../catalog/song';
import { normalizeText } from './normalize';
import { collectTiers, comparePositions, getAnchor } from './ranking';
import { type Match, runScan } from './scan';
import type { SearchIndex } from './search-index';
import { decodeSong } from './shard';

/** Allows one nested parenthesis, and a missing closing one. */
const PARENTHESES = /\((?:[^()]|\([^)]*\)?)*\)?/g;

type ArtistCredit = Pick<Song, 'artist' | 'artistAliases'>;

/** Returns 성시경 and IU for `성시경,IU(Feat.나얼)`. */
function listPerformers(artist: string): string[] {
  return artist.replace(PARENTHESES, '').split(',');
}

function listArtistNames({ artist, artistAliases }: ArtistCredit): string[] {
  // The aliases of a credit with a parenthesis can be those of a guest or producer.
  const aliases = artist.includes('(') ? [] : artistAliases;
  const names = new Set([artist, ...listPerformers(artist), ...aliases].map(normalizeText));
  return [...names].filter(name => name !== '');
}

function findPerformerMatches(index: SearchIndex, name: string): Match[] {
  const matches = runScan(index, { field: 'artist', source: 'text', needle: name, terms: {} });
  return matches.filter(({ shard, rowIndex, offset }) => {
    if (getAnchor(shard.keys.artist.text, offset, name.length) === 'whole') {
      return true;
    }
    // Only the first performer of a duet is a name of its own in the key.
    const { artist } = decodeSong(shard, rowIndex);
    return artist.includes(',') && listPerformers(artist).map(normalizeText).includes(name);
  });
}

/** Returns all songs of the performers in `credit`, duets included, popular songs first. */
export function findArtistSongs(index: SearchIndex, credit: ArtistCredit): Song[] {
  const matches = listArtistNames(credit)
    .flatMap(name => findPerformerMatches(index, name))
    .sort(comparePositions);
  return collectTiers([() => matches], Infinity).map(({ shard, rowIndex }) =>
    decodeSong(shard, rowIndex),
  );
}
