const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 1_000_003;

/** Returns a non-negative polynomial hash of `text` that is stable across launches and releases. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}
