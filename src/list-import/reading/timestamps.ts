const TIMESTAMP = '[([]?(?:\\d{1,2}:)?\\d{1,2}:[0-5]\\d[)\\]]?';
/** The offset of a song in a video, and the duration of a track. */
const TIMESTAMP_PATTERNS = [new RegExp(`^${TIMESTAMP}(?:\\s|$)`), new RegExp(`\\s${TIMESTAMP}$`)];
/** Fewer values can be titles, such as `11:11` and `4:44`. */
const MIN_DISTINCT_COUNT = 3;

function removeRepeatedPattern(lines: string[], pattern: RegExp): string[] {
  const timestamps = new Set(lines.flatMap(line => pattern.exec(line)?.[0] ?? []));
  return timestamps.size >= MIN_DISTINCT_COUNT
    ? lines.map(line => line.replace(pattern, '').trim())
    : lines;
}

/** Removes the times with which several of `lines` start or end, as in `04:15 만약에`. */
export function removeTimestamps(lines: string[]): string[] {
  return TIMESTAMP_PATTERNS.reduce(removeRepeatedPattern, lines);
}
