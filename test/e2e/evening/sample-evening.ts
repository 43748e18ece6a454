import { addPerformances, type History } from '../../../src/history/history';
import { HISTORY_FORMAT } from '../../../src/history/history-store';
import type { Queue } from '../../../src/queue/queue';
import { QUEUE_FORMAT } from '../../../src/queue/queue-store';
import { DAY_MS } from '../../../src/storage/cache-expiry';
import { serializeAllDocuments } from '../../../src/storage/collection-format';
import { saveWithoutWorkId } from '../../songs/saved-song-samples';
import { buildSong } from '../../support/build-song';

/** 9 p.m. in Seoul. */
export const EVENING_MS = Date.parse('2027-01-10T12:00:00Z');
const SONG_DURATION_MS = 240_000;

// Songs of the sample catalog.
const SONGS = [
  ['48879', '밤편지', 'IU'],
  ['14515', '응급실(쾌걸춘향OST)', 'izi'],
  ['8797', 'Tears', '소찬휘'],
  ['14684', '가시', '버즈'],
  ['11491', '소주한잔', '임창정'],
  ['49818', '좋니', '윤종신'],
  ['1102', '사랑했지만', '김광석'],
  ['38263', '야생화', '박효신'],
].map(([number, title, artist]) => saveWithoutWorkId(buildSong({ number, title, artist })));

/** Each entry is an index of `SONGS` and a singer. */
export function serializeQueue(entries: [number, string?][]): Record<string, string> {
  const names = new Set(entries.flatMap(([, name]) => name ?? []));
  const queue: Queue = {
    entries: entries.map(([songIndex, singerName], index) => ({
      id: String(index),
      song: SONGS[songIndex]!,
      singerName,
    })),
    sungEntries: [],
    singers: [...names].map(name => ({ id: name, name })),
  };
  return serializeAllDocuments(QUEUE_FORMAT, queue);
}

function buildSampleHistory(): History {
  const nightAges = [160, 140, 125, 110, 95, 62, 55, 38, 30, 23, 16, 12, 2, 0];
  return nightAges.reduce<History>(
    (history, dayCount) => {
      const startMs = EVENING_MS - dayCount * DAY_MS - 10 * SONG_DURATION_MS;
      const night = new Date(startMs).toISOString().slice(0, 10);
      const songs = SONGS.slice(dayCount === 0 ? 6 : dayCount % 5);
      const records = songs.map((song, index) => ({
        id: song.number,
        song,
        performances: [{ sungAt: startMs + index * SONG_DURATION_MS, night }],
      }));
      return addPerformances(history, records);
    },
    { songs: [] },
  );
}

export const SAMPLE_HISTORY_ENTRIES = serializeAllDocuments(HISTORY_FORMAT, buildSampleHistory());
