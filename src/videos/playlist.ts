import type { Favorite } from '../favorites/collection';
import type { VideoRef } from '../services/video-search';
import type { SavedSong } from '../songs/saved-song';

// Each skipped song can cost a search, so a platform that plays nothing must not drain the budget.
const MAX_CONSECUTIVE_SKIP_COUNT = 3;
const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' } as const;

export type RepeatMode = keyof typeof NEXT_REPEAT_MODES;
export type Direction = 1 | -1;

export interface PlaylistEntry {
  song: SavedSong;
  /** Absent for the user's own song. */
  singerName?: string;
}

/** A copy of a folder or of the queue, so that edits do not reorder it while it plays. */
export interface Playlist {
  name: string;
  entries: PlaylistEntry[];
}

interface CurrentSong {
  index: number;
  /** No tap started the song, so a low daily budget defers its search. */
  isAutomatic: boolean;
  /** The direction in which to skip the song if it has no playable video. Absent: do not skip. */
  skipDirection?: Direction;
  /** The count of songs that were skipped directly before this one. */
  skipCount?: number;
  isOriginal?: boolean;
  /** The video to repeat. */
  video?: VideoRef;
}

export interface PlaylistState {
  songCount: number;
  repeatMode: RepeatMode;
  current: CurrentSong;
  /** Increases each time that a song starts, also for a repeat. */
  startCount: number;
  /** The last song has ended. */
  isFinished: boolean;
}

export interface PlaylistController {
  playlist: Playlist;
  state: PlaylistState;
  updateState: (update: (state: PlaylistState) => PlaylistState) => void;
}

export function createFavoritesPlaylist(name: string, favorites: Favorite[]): Playlist {
  return { name, entries: favorites.map(favorite => ({ song: favorite.songSnapshot })) };
}

export function createPlaylistState(songCount: number): PlaylistState {
  return {
    songCount,
    repeatMode: 'off',
    current: { index: 0, isAutomatic: false, skipDirection: 1 },
    startCount: 0,
    isFinished: false,
  };
}

function startSong(state: PlaylistState, current: CurrentSong): PlaylistState {
  return { ...state, current, startCount: state.startCount + 1, isFinished: false };
}

/** Returns `undefined` beyond either end of the list, unless the whole list repeats. */
export function getAdjacentIndex(
  { songCount, repeatMode, current }: PlaylistState,
  direction: Direction,
): number | undefined {
  const index = current.index + direction;
  if (repeatMode === 'all') {
    return (index + songCount) % songCount;
  }
  return index >= 0 && index < songCount ? index : undefined;
}

/** Handles a tap on Previous or Next. */
export function moveToAdjacentSong(state: PlaylistState, direction: Direction): PlaylistState {
  const index = getAdjacentIndex(state, direction);
  return index === undefined
    ? state
    : startSong(state, { index, isAutomatic: false, skipDirection: direction });
}

/** Handles a tap on a song, which is not skipped even if it has no playable video. */
export function selectSong(state: PlaylistState, index: number): PlaylistState {
  return startSong(state, { index, isAutomatic: false });
}

export function restartPlaylist(state: PlaylistState): PlaylistState {
  return startSong(state, createPlaylistState(state.songCount).current);
}

/** Lets the last song play another video after the playlist has finished. */
export function resumePlaylist(state: PlaylistState): PlaylistState {
  return { ...state, isFinished: false };
}

/** Handles the end of `video`, which the current song was playing. */
export function finishVideo(state: PlaylistState, video: VideoRef): PlaylistState {
  if (state.repeatMode === 'one') {
    const { index, isOriginal } = state.current;
    return startSong(state, { index, isAutomatic: true, isOriginal, video });
  }
  const index = getAdjacentIndex(state, 1);
  return index === undefined
    ? { ...state, isFinished: true }
    : startSong(state, { index, isAutomatic: true, skipDirection: 1 });
}

function findSongAfterSkip(state: PlaylistState): CurrentSong | undefined {
  const { skipDirection, skipCount = 0 } = state.current;
  const index = skipDirection && getAdjacentIndex(state, skipDirection);
  const maxSkipCount = Math.min(MAX_CONSECUTIVE_SKIP_COUNT, state.songCount - 1);
  return index === undefined || skipCount >= maxSkipCount
    ? undefined
    : { index, isAutomatic: true, skipDirection, skipCount: skipCount + 1 };
}

export function canSkipSong(state: PlaylistState): boolean {
  return findSongAfterSkip(state) !== undefined;
}

/** Leaves a song that has no playable video, if `canSkipSong`. */
export function skipSong(state: PlaylistState): PlaylistState {
  const song = findSongAfterSkip(state);
  return song ? startSong(state, song) : state;
}

export function cycleRepeatMode(state: PlaylistState): PlaylistState {
  return { ...state, repeatMode: NEXT_REPEAT_MODES[state.repeatMode] };
}

/** Switches the current song between its karaoke videos and its original recording. */
export function toggleOriginal(state: PlaylistState): PlaylistState {
  const { index, isOriginal } = state.current;
  const current = { index, isAutomatic: false, isOriginal: !isOriginal };
  return { ...state, current, isFinished: false };
}

/** Returns the indexes of the other songs: those after the current one, then those before it. */
export function listOtherIndexes({ songCount, current }: PlaylistState): number[] {
  return Array.from(
    { length: songCount - 1 },
    (_, offset) => (current.index + 1 + offset) % songCount,
  );
}
