import type { SavedSong } from '../songs/saved-song';
import type { SongIdentity } from '../songs/song-identity';

export type PickReason =
  | { kind: 'favorite'; lastNight: string | undefined }
  | { kind: 'sungArtist' | 'favoriteArtist'; artist: string }
  | { kind: 'popular' }
  /** Every song of the list was picked, queued or sung tonight. */
  | { kind: 'repeat' };

export interface SongPick {
  song: SavedSong;
  reason?: PickReason;
}

/** Returns whether `song` was picked, queued or sung tonight. */
export type RepeatCheck = (song: SongIdentity) => boolean;

/** `previousSong` is the pick that the result replaces. */
export type SongPicker = (isRepeat: RepeatCheck, previousSong?: SavedSong) => SongPick | undefined;

/** Tries `items` in random order, and returns the first defined result of `getResult`. */
export function findRandomResult<Item, Result>(
  items: readonly Item[],
  getResult: (item: Item) => Result | undefined,
): Result | undefined {
  const remainingItems = [...items];
  while (remainingItems.length > 0) {
    const [item] = remainingItems.splice(Math.floor(Math.random() * remainingItems.length), 1);
    const result = getResult(item!);
    if (result !== undefined) {
      return result;
    }
  }
  return undefined;
}

/** Repeats a song only after every other one. `getSong` must return the same object for an item. */
export function createListPicker<Item>(
  items: readonly Item[],
  getSong: (item: Item) => SavedSong,
): SongPicker {
  function findSong(isAccepted: (song: SavedSong) => boolean): SavedSong | undefined {
    return findRandomResult(items, item => {
      const song = getSong(item);
      return isAccepted(song) ? song : undefined;
    });
  }

  return (isRepeat, previousSong) => {
    const newSong = findSong(song => !isRepeat(song));
    if (newSong) {
      return { song: newSong };
    }
    const repeatedSong = findSong(song => song !== previousSong);
    return repeatedSong && { song: repeatedSong, reason: { kind: 'repeat' } };
  };
}
