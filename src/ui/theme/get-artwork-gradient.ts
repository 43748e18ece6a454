import { hashText } from '../../storage/hash-text';
import { ARTWORK_GRADIENTS } from './colors';

/** Returns the start and end colors of the generated artwork, the same for each song of `artist`. */
export function getArtworkGradient(artist: string): readonly [string, string] {
  return ARTWORK_GRADIENTS[hashText(artist) % ARTWORK_GRADIENTS.length] ?? ARTWORK_GRADIENTS[0];
}
