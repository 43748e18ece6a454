// An index is stored as text, and opening it must not parse a value per song. An integer below 2^30
// is therefore two characters, which are neither control characters nor surrogates.
const FIRST_CODE = 0x20;
const BITS_PER_CHARACTER = 15;
const LOW_MASK = (1 << BITS_PER_CHARACTER) - 1;

export function encodeInteger(value: number): string {
  return String.fromCharCode(
    FIRST_CODE + (value >> BITS_PER_CHARACTER),
    FIRST_CODE + (value & LOW_MASK),
  );
}

/** Reads the integer at `index` of a text of concatenated integers. */
export function readInteger(text: string, index: number): number {
  return (
    ((text.charCodeAt(2 * index) - FIRST_CODE) << BITS_PER_CHARACTER) +
    (text.charCodeAt(2 * index + 1) - FIRST_CODE)
  );
}

export function readIntegers(text: string): number[] {
  return Array.from({ length: text.length / 2 }, (_, index) => readInteger(text, index));
}
