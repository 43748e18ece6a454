import { memoizeByIdentity } from '../services/memoize-by-identity';
import type { History, Performance, SungSong } from './history';

export interface HistoryEntry {
  record: SungSong;
  performance: Performance;
  /** 1 for the first performance of the song. */
  ordinal: number;
}

export interface NightSummary {
  night: string;
  performanceCount: number;
}

export interface MonthSummary {
  /** Such as `2027-01`. */
  month: string;
  performanceCount: number;
}

/** Returns the nights that have a performance, latest first. */
export const listNights = memoizeByIdentity(countByNight);

function countByNight({ songs }: History): NightSummary[] {
  const countsByNight = new Map<string, number>();
  for (const { performances } of songs) {
    for (const { night } of performances) {
      countsByNight.set(night, (countsByNight.get(night) ?? 0) + 1);
    }
  }
  return [...countsByNight.keys()]
    .sort()
    .reverse()
    .map(night => ({ night, performanceCount: countsByNight.get(night) ?? 0 }));
}

export function countPerformances(nights: NightSummary[]): number {
  return nights.reduce((sum, { performanceCount }) => sum + performanceCount, 0);
}

/** Returns the `monthCount` months up to that of `currentNight`, earliest first. */
export function listRecentMonths(
  nights: NightSummary[],
  currentNight: string,
  monthCount: number,
): MonthSummary[] {
  const date = new Date(currentNight);
  return Array.from({ length: monthCount }, (_, index) => {
    const start = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - (monthCount - 1 - index));
    const month = new Date(start).toISOString().slice(0, 7);
    const performanceCount = countPerformances(
      nights.filter(({ night }) => night.startsWith(month)),
    );
    return { month, performanceCount };
  });
}

/** Returns the performances of `firstNight` and of later nights, in the order sung. */
export function listEntriesSince({ songs }: History, firstNight: string): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const record of songs) {
    // Reading from the end skips the years before `firstNight`.
    for (let ordinal = record.performances.length; ordinal > 0; ordinal--) {
      const performance = record.performances[ordinal - 1];
      if (!performance || performance.night < firstNight) {
        break;
      }
      entries.push({ record, performance, ordinal });
    }
  }
  return entries.sort((first, second) => first.performance.sungAt - second.performance.sungAt);
}

/** Orders songs by their count, and equal counts by their latest performance. */
export function sortByMostSung({ songs }: History): SungSong[] {
  const getLastTime = ({ performances }: SungSong): number => performances.at(-1)?.sungAt ?? 0;
  return [...songs].sort(
    (first, second) =>
      second.performances.length - first.performances.length ||
      getLastTime(second) - getLastTime(first),
  );
}
