import { getBaseSyllableCode } from './hangul';
import { NAME_SEPARATOR } from './search-keys';

// A Bloom filter of the trigrams and whole names of a key column, which lets a scan skip most
// shards. It is a string, so it is used as stored: each character is U+4000 plus 14 bits of the set.
const BASE_CODE = 0x4000;
const BITS_PER_FILTER_CHARACTER = 14;
const BITS_PER_KEY_CHARACTER = 4;
const TRIGRAM_LENGTH = 3;
const HASH_MASK = 0x3fffffff;

/**
 * The hash has 30 bits and shifts by 10, so it depends on the last three codes only. An incomplete
 * syllable has the same hash as its completions.
 */
function rollTrigramHash(hash: number, code: number): number {
  return ((hash << 10) ^ getBaseSyllableCode(code)) & HASH_MASK;
}

/** Samples `name` instead of reading all of it. Two hashes square the false positive rate. */
function hashWholeName(name: string): number[] {
  const { length } = name;
  const firstCode = name.charCodeAt(0);
  const lastCode = name.charCodeAt(length - 1);
  return [
    (firstCode * 8_191 + lastCode * 127 + length) & HASH_MASK,
    (lastCode * 16_381 + name.charCodeAt(length >> 1) * 251 + firstCode) & HASH_MASK,
  ];
}

export function buildKeyFilter(keys: string): string {
  const length = Math.floor((keys.length * BITS_PER_KEY_CHARACTER) / BITS_PER_FILTER_CHARACTER) + 1;
  const codes = new Array<number>(length).fill(BASE_CODE);

  function addHash(hash: number): void {
    const index = ((hash / BITS_PER_FILTER_CHARACTER) | 0) % length;
    codes[index] = (codes[index] ?? 0) | (1 << (hash % BITS_PER_FILTER_CHARACTER));
  }

  let trigramHash = 0;
  for (let offset = 0; offset < keys.length; offset++) {
    trigramHash = rollTrigramHash(trigramHash, keys.charCodeAt(offset));
    addHash(trigramHash);
  }
  new Set(keys.split(NAME_SEPARATOR)).forEach(name => hashWholeName(name).forEach(addHash));
  return codes.map(code => String.fromCharCode(code)).join('');
}

/** Returns the hashes that the filter of any key column containing `needle` has. */
export function hashNeedle(needle: string): number[] {
  const isWholeName = needle.startsWith(NAME_SEPARATOR) && needle.endsWith(NAME_SEPARATOR);
  const hashes = isWholeName ? hashWholeName(needle.slice(1, -1)) : [];
  let trigramHash = 0;
  for (let offset = 0; offset < needle.length; offset++) {
    trigramHash = rollTrigramHash(trigramHash, needle.charCodeAt(offset));
    if (offset >= TRIGRAM_LENGTH - 1) {
      hashes.push(trigramHash);
    }
  }
  return hashes;
}

export function hasAllHashes(filter: string, hashes: readonly number[]): boolean {
  for (let index = 0; index < hashes.length; index++) {
    const hash = hashes[index] ?? 0;
    const code = filter.charCodeAt(((hash / BITS_PER_FILTER_CHARACTER) | 0) % filter.length);
    if ((code & (1 << (hash % BITS_PER_FILTER_CHARACTER))) === 0) {
      return false;
    }
  }
  return true;
}
