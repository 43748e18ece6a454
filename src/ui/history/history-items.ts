import type { History, SungSong } from '../../history/history';
import { listEntriesSince, listNights, sortByMostSung } from '../../history/summarize-history';

export interface NightItem {
  kind: 'night';
  key: string;
  night: string;
  /** In the order sung. */
  songs: SungSong[];
}

export interface SongItem {
  kind: 'song';
  key: string;
  /** Has only the performances that the row represents. */
  record: SungSong;
  /** Set in a night, where it is 1 for the first performance of the song. */
  ordinal?: number;
}

export type HistoryItem = NightItem | SongItem;

/** Returns the latest `nightCount` nights, each followed by its songs in the order sung. */
export function listNightItems(history: History, nightCount: number): HistoryItem[] {
  const nights = listNights(history).slice(0, nightCount);
  const itemsByNight = new Map(nights.map(({ night }) => [night, [] as SongItem[]]));
  const entries = listEntriesSince(history, nights.at(-1)?.night ?? '');
  for (const { record, performance, ordinal } of entries) {
    itemsByNight.get(performance.night)?.push({
      kind: 'song',
      key: `${record.id}/${performance.sungAt}`,
      record: { ...record, performances: [performance] },
      ordinal,
    });
  }
  return [...itemsByNight].flatMap(([night, items]): HistoryItem[] => [
    { kind: 'night', key: night, night, songs: items.map(item => item.record) },
    ...items,
  ]);
}

export function listMostSungItems(history: History): HistoryItem[] {
  return sortByMostSung(history).map(record => ({ kind: 'song', key: record.id, record }));
}
