import { addPerformances, createSungSong, type History } from '../../src/history/history';
import type { SavedSong } from '../../src/songs/saved-song';

export function buildHistory(...performances: [song: SavedSong, sungAt: number | Date][]): History {
  return performances.reduce<History>(
    (history, [song, sungAt]) => addPerformances(history, [createSungSong(song, Number(sungAt))]),
    { songs: [] },
  );
}
