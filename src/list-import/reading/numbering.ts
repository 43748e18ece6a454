const MAX_ORDINAL = 2_000;
const LEADING_INTEGER =
  /^[^\da-z가-힣]*(?:no\. ?)?(\d{1,4})(?!:\d)(?:위|번|(?=[^\da-z가-힣%]|$))[.)\]:]?/i;
/** `1.`, `2)`, `[3]`, `#4`, `5위` and `⑥`, but not the title `4.19`. */
const MARKED_ORDINAL =
  /^[^\da-z가-힣]*?(?:\d{1,3}(?:\.(?!\d)|[)\]]|위|\ufe0f?\u20e3)|#\d{1,3}(?= )|[①-⑳❶-❿])/i;

/** Returns whether each of `integers` is next to its predecessor or successor, ignoring the gaps. */
export function findOrdinals(integers: readonly (number | undefined)[]): boolean[] {
  const indexes = integers.flatMap((integer, index) => (integer === undefined ? [] : [index]));
  const isOrdinal = integers.map(() => false);
  indexes.slice(1).forEach((index, position) => {
    const previousIndex = indexes[position] ?? 0;
    const integer = integers[index] ?? 0;
    if (integer <= MAX_ORDINAL && Math.abs(integer - (integers[previousIndex] ?? 0)) === 1) {
      isOrdinal[previousIndex] = true;
      isOrdinal[index] = true;
    }
  });
  return isOrdinal;
}

/** Removes the list's own numbering. A number without a marker counts only within a sequence. */
export function removeNumbering(lines: readonly string[]): string[] {
  const matches = lines.map(line => LEADING_INTEGER.exec(line));
  const isOrdinal = findOrdinals(matches.map(match => (match ? Number(match[1]) : undefined)));
  return lines.map((line, index) =>
    line.replace(isOrdinal[index] ? LEADING_INTEGER : MARKED_ORDINAL, '').trim(),
  );
}
