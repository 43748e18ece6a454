const NIGHT_END_HOUR = 6;

/**
 * Returns the local date on which the night of `timestampMs` began. A night runs until 6 a.m., so
 * 5:59 a.m. on January 9 gives `2027-01-08`.
 */
export function getNight(timestampMs: number): string {
  const time = new Date(timestampMs);
  const day = time.getDate() - (time.getHours() < NIGHT_END_HOUR ? 1 : 0);
  return new Date(Date.UTC(time.getFullYear(), time.getMonth(), day)).toISOString().slice(0, 10);
}
