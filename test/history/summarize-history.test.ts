import {
  listEntriesSince,
  listNights,
  listRecentMonths,
  sortByMostSung,
} from '../../src/history/summarize-history';
import { MR_SONG, OTHER_KY_SONG, TJ_SONG } from '../songs/saved-song-samples';
import { buildHistory } from './build-history';

const HISTORY = buildHistory(
  [MR_SONG, new Date(2026, 10, 30, 22)],
  [TJ_SONG, new Date(2026, 11, 1, 1)],
  [TJ_SONG, new Date(2027, 0, 8, 20)],
  [OTHER_KY_SONG, new Date(2027, 0, 8, 21)],
);

it('counts the performances of each night, latest first', () => {
  expect(listNights(HISTORY)).toEqual([
    { night: '2027-01-08', performanceCount: 2 },
    { night: '2026-11-30', performanceCount: 2 },
  ]);
});

it('lists the recent months across a new year, with the empty ones', () => {
  expect(listRecentMonths(listNights(HISTORY), '2027-01-31', 3)).toEqual([
    { month: '2026-11', performanceCount: 2 },
    { month: '2026-12', performanceCount: 0 },
    { month: '2027-01', performanceCount: 2 },
  ]);
});

it('numbers a performance among all those of its song', () => {
  const entries = listEntriesSince(HISTORY, '2027-01-08');

  expect(entries.map(({ record, ordinal }) => [record.song.number, ordinal])).toEqual([
    ['33962', 2],
    ['7001', 1],
  ]);
});

it('sorts songs by their count, and then by their last performance', () => {
  const numbers = sortByMostSung(HISTORY).map(({ song }) => song.number);

  expect(numbers).toEqual(['33962', '7001', '62100']);
});
