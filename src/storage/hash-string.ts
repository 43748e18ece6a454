const MULTIPLIER = 31;
const MODULUS = 2_147_483_647;

/** Returns a non-negative polynomial hash. Storage keys depend on it, so it must not change. */
export function hashString(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * MULTIPLIER + text.charCodeAt(index)) % MODULUS;
  }
  return hash;
}
