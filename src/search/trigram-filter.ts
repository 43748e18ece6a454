/* eslint-disable no-bitwise -- A Bloom filter is a bit set. */

// A Bloom filter of the three-character sequences of a text, which lets a search skip most shards.
// It is a string, so that it is used as stored: each character is U+4000 plus 14 bits of the set.
const BASE_CODE = 0x4000;
const BITS_PER_CHARACTER = 14;
const BITS_PER_TRIGRAM = 3;

export function hashTrigrams(text: string): number[] {
  const hashes: number[] = [];
  let firstCode = text.charCodeAt(0);
  let secondCode = text.charCodeAt(1);
  for (let index = 2; index < text.length; index++) {
    const thirdCode = text.charCodeAt(index);
    hashes.push(firstCode * 16_381 + secondCode * 509 + thirdCode);
    firstCode = secondCode;
    secondCode = thirdCode;
  }
  return hashes;
}

export function buildTrigramFilter(text: string): string {
  const length = Math.floor((text.length * BITS_PER_TRIGRAM) / BITS_PER_CHARACTER) + 1;
  const codes = new Array<number>(length).fill(BASE_CODE);
  hashTrigrams(text).forEach(hash => {
    const index = ((hash / BITS_PER_CHARACTER) | 0) % length;
    codes[index] = (codes[index] ?? 0) | (1 << (hash % BITS_PER_CHARACTER));
  });
  return codes.map(code => String.fromCharCode(code)).join('');
}

/** Returns false only if the text of `filter` lacks one of the trigrams in `hashes`. */
export function mayContainTrigrams(filter: string, hashes: readonly number[]): boolean {
  for (let index = 0; index < hashes.length; index++) {
    const hash = hashes[index] ?? 0;
    const code = filter.charCodeAt(((hash / BITS_PER_CHARACTER) | 0) % filter.length);
    if ((code & (1 << (hash % BITS_PER_CHARACTER))) === 0) {
      return false;
    }
  }
  return true;
}
