import type { Steps } from '../../services/time-slice';
import { LAST_ASCII_CODE } from '../hangul';

const SEPARATOR_CODE = '\t'.charCodeAt(0);
const BITS_PER_INITIAL = 7;
const TRIGRAM_MASK = (1 << (3 * BITS_PER_INITIAL)) - 1;
const HASH_MULTIPLIER = 131;
const HASH_MASK = 0x3fffff;
/** More buckets give fewer false positives. A prime count spreads the grams evenly. */
const BUCKET_COUNTS = [61, 1_021, 2_039, 4_093, 8_191];
const BUCKET_COUNT_PER_CHARACTER = 6;
const MAX_GRAM_COUNT_PER_CHARACTER = 3;
/** A bitmap is stored as text. Setting the next bit keeps its characters from being controls. */
const BITS_PER_CHARACTER = 14;
const EMPTY_CHARACTER_CODE = 1 << BITS_PER_CHARACTER;

/** An inverted index: by the hash of a gram, the bitmap of the blocks that contain it. */
export type GramIndex = readonly string[];

/**
 * Returns the hashed grams of `text`: each character outside ASCII, each two characters, each
 * three initials, and the initials of each whole name. A text has the grams of its parts.
 */
function listGrams(text: string, initials: string): Uint32Array {
  const grams = new Uint32Array(initials.length * MAX_GRAM_COUNT_PER_CHARACTER);
  let gramCount = 0;
  let previousCode = 0;
  let trigram = 0;
  let nameHash = -1;
  for (let index = 0; index < initials.length; index++) {
    const code = text.charCodeAt(index);
    if (code > LAST_ASCII_CODE) {
      grams[gramCount++] = code;
    }
    if (index >= 1 && index < text.length) {
      grams[gramCount++] = previousCode * HASH_MULTIPLIER + code;
    }
    previousCode = code;
    const initialCode = initials.charCodeAt(index);
    trigram = ((trigram << BITS_PER_INITIAL) | initialCode) & TRIGRAM_MASK;
    if (index >= 2) {
      grams[gramCount++] = trigram;
    }
    if (initialCode === SEPARATOR_CODE) {
      if (nameHash > 0) {
        grams[gramCount++] = nameHash;
      }
      nameHash = 0;
    } else if (nameHash >= 0) {
      nameHash = (nameHash * HASH_MULTIPLIER + initialCode) & HASH_MASK;
    }
  }
  return grams.subarray(0, gramCount);
}

function addBlock(
  bitmaps: Uint16Array,
  bucketCount: number,
  blockIndex: number,
  grams: Uint32Array,
): void {
  const bitmapLength = bitmaps.length / bucketCount;
  const offset = Math.floor(blockIndex / BITS_PER_CHARACTER);
  const bit = 1 << (blockIndex % BITS_PER_CHARACTER);
  for (let index = 0, gramCount = grams.length; index < gramCount; index++) {
    const position = ((grams[index] ?? 0) % bucketCount) * bitmapLength + offset;
    bitmaps[position] = (bitmaps[position] ?? 0) | bit;
  }
}

/** Indexes the blocks `texts`, whose encoded initials are `initials`. */
export function* buildGramIndex(
  texts: readonly string[],
  initials: readonly string[],
): Steps<GramIndex> {
  const meanLength = texts.reduce((sum, text) => sum + text.length, 0) / texts.length;
  const bucketCount =
    BUCKET_COUNTS.filter(count => count <= meanLength * BUCKET_COUNT_PER_CHARACTER).pop() ?? 1;
  const bitmapLength = Math.ceil(texts.length / BITS_PER_CHARACTER);
  const bitmaps = new Uint16Array(bucketCount * bitmapLength).fill(EMPTY_CHARACTER_CODE);
  for (const [blockIndex, text] of texts.entries()) {
    addBlock(bitmaps, bucketCount, blockIndex, listGrams(text, initials[blockIndex] ?? ''));
    yield;
  }
  const gramIndex: string[] = [];
  for (let start = 0; start < bitmaps.length; start += bitmapLength) {
    gramIndex.push(
      Reflect.apply(String.fromCharCode, null, bitmaps.subarray(start, start + bitmapLength)),
    );
    yield;
  }
  return gramIndex;
}

/**
 * Returns a function that gives, on each call, the next block that has every gram of `text` and
 * `initials`, and then -1. `text` may be shorter than `initials`.
 */
export function iterateBlocks(
  gramIndex: GramIndex,
  blockCount: number,
  text: string,
  initials: string,
): () => number {
  const bitmaps = Array.from(
    listGrams(text, initials),
    gram => gramIndex[gram % gramIndex.length] ?? '',
  );
  let offset = -1;
  let bits = 0;
  return () => {
    while (bits === 0) {
      if (++offset * BITS_PER_CHARACTER >= blockCount) {
        return -1;
      }
      bits = (1 << Math.min(BITS_PER_CHARACTER, blockCount - offset * BITS_PER_CHARACTER)) - 1;
      for (let index = 0; index < bitmaps.length && bits !== 0; index++) {
        bits &= bitmaps[index]?.charCodeAt(offset) ?? 0;
      }
    }
    const lowestBit = bits & -bits;
    bits ^= lowestBit;
    return offset * BITS_PER_CHARACTER + 31 - Math.clz32(lowestBit);
  };
}
