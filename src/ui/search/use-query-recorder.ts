import { disassemble } from 'es-hangul';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { useRecentSongs } from '../../history/HistoryProvider';
import { addRecentSong, removeRecentSong } from '../../history/recent-songs';
import { useRecordSearch } from '../../settings/SettingsProvider';
import type { Song } from '../../songs/song';

/** Longer than a pause between keystrokes, and shorter than entering a number on the machine. */
const IDLE_TIMEOUT_MS = 2_000;

interface Lookup {
  query: string;
  /** The result that the user is assumed to have read. */
  song?: Song;
}

/** Compares keystrokes, because `소주 하` precedes `소주 한` without being a prefix of it. */
function isTypedBefore(query: string, longerQuery: string): boolean {
  return disassemble(longerQuery).startsWith(disassemble(query));
}

/**
 * Records `query` and `song` once they are unchanged for `IDLE_TIMEOUT_MS` with results, and replaces
 * them if `query` is then extended. Returns the function to call when the user acts on a result.
 */
export function useQueryRecorder({ query, song }: Lookup, hasResults: boolean): () => void {
  const recordSearch = useRecordSearch();
  const editSongs = useRecentSongs(state => state.applyEdit);
  const idleLookup = useRef<Lookup>(undefined);
  const recordedQuery = useRef<string>(undefined);

  const recordQuery = useCallback(() => {
    const previous = idleLookup.current;
    const { query: replacedQuery, song: replacedSong }: Partial<Lookup> =
      previous && isTypedBefore(previous.query, query) ? previous : {};
    recordSearch(query, replacedQuery);
    if (replacedSong) {
      editSongs(songs => removeRecentSong(songs, replacedSong));
    }
    idleLookup.current = undefined;
    recordedQuery.current = query;
  }, [query, recordSearch, editSongs]);

  const recordIdleLookup = useEffectEvent(() => {
    // A pause while the recorded query is being deleted is not a search.
    if (recordedQuery.current === undefined || !isTypedBefore(query, recordedQuery.current)) {
      recordQuery();
      idleLookup.current = { query, song };
      if (song) {
        editSongs(songs => addRecentSong(songs, song));
      }
    }
  });

  useEffect(() => {
    const timer = hasResults ? setTimeout(() => recordIdleLookup(), IDLE_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [query, hasResults]);

  return recordQuery;
}
