import { useState } from 'react';

import type { SongPick, SongPicker } from '../../browse/random-pick';
import { useNightPicks } from '../../browse/use-night-picks';

export interface RandomPick {
  isVisible: boolean;
  /** Undefined if the picker has no song left. */
  pick: SongPick | undefined;
  /** Undefined if the picker has no other song. */
  pickAgain: (() => void) | undefined;
  /** Opens the sheet with the first pick of `picker`, which has `songCount` songs if that is known. */
  startPicking: (picker: SongPicker, songCount?: number) => void;
  close: () => void;
}

/** The state of a `RandomSongSheet`. */
export function useRandomPick(): RandomPick {
  const runPicker = useNightPicks();
  const [state, setState] = useState<{ picker: SongPicker; songCount: number; pick?: SongPick }>();

  function startPicking(picker: SongPicker, songCount = Infinity): void {
    setState({ picker, songCount, pick: runPicker(picker, state?.pick?.song) });
  }

  return {
    isVisible: state !== undefined,
    pick: state?.pick,
    pickAgain:
      state && state.songCount > 1 ? () => startPicking(state.picker, state.songCount) : undefined,
    startPicking,
    close: () => setState(undefined),
  };
}
