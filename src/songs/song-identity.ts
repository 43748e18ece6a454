import { normalizeText } from './normalize';
import type { Song } from './song';

/** Tells two songs with one ID apart, which arise when a brand gives a number to another song. */
export type SongIdentity = Pick<Song, 'title' | 'artist'>;

export function hasSameTitleOrArtist(first: SongIdentity, second: SongIdentity): boolean {
  return isSameText(first.title, second.title) || isSameText(first.artist, second.artist);
}

function isSameText(first: string, second: string): boolean {
  return first === second || normalizeText(first) === normalizeText(second);
}
