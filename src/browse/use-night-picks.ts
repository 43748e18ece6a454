import { usePerformanceLookup } from '../history/HistoryProvider';
import { listNightEntries } from '../queue/queue-operations';
import { useQueueStore } from '../queue/QueueProvider';
import { getNight } from '../services/night';
import { useSettingsStore } from '../settings/SettingsProvider';
import type { SavedSong } from '../songs/saved-song';
import { listIdentityKeys } from '../songs/song-identity';
import type { SongPicker, SongPick } from './random-pick';

/** Returns a function that runs a `SongPicker`, and stores its pick until the night ends. */
export function useNightPicks(): (
  picker: SongPicker,
  previousSong?: SavedSong,
) => SongPick | undefined {
  const settingsStore = useSettingsStore();
  const queueStore = useQueueStore();
  const listPerformances = usePerformanceLookup();

  return (picker, previousSong) => {
    const night = getNight(Date.now());
    const { nightPicks, updateSettings } = settingsStore.getState();
    const { entries, sungEntries } = queueStore.getState().collection;
    const pickedKeys = nightPicks?.night === night ? nightPicks.songKeys : [];
    const nightEntries = [...entries, ...listNightEntries(sungEntries, night)];
    const usedKeys = new Set(
      nightEntries.flatMap(({ song }) => listIdentityKeys(song)).concat(pickedKeys),
    );

    const pick = picker(
      song =>
        listIdentityKeys(song).some(key => usedKeys.has(key)) ||
        listPerformances(song).at(-1)?.night === night,
      previousSong,
    );
    if (pick) {
      const songKeys = [...new Set(pickedKeys.concat(listIdentityKeys(pick.song)))];
      updateSettings({ nightPicks: { night, songKeys } });
    }
    return pick;
  };
}
