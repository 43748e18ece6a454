import { useEffect, useMemo, useState } from 'react';

import { useBrands } from '../catalog/use-brands';
import { useSongLookup } from '../catalog/use-songs';
import { useBrandSearch, useIsIndexIncomplete } from '../search/SearchProvider';
import { startInTimeSlices } from '../services/time-slice';
import { matchList, type MatchedList, type Progress } from './match-list';

/** What a line means does not depend on what the user has saved. */
const NO_OWN_SONG_IDS: string[] = [];

export type MatchState =
  /** With an incomplete catalog, a line whose song is missing could match another song. */
  | { status: 'waitingForCatalog' }
  | { status: 'matching'; progress?: Progress }
  | { status: 'matched'; list: MatchedList };

/** Matches `text` on the selected brand between frames. Unmounting cancels the work. */
export function useMatchedList(text: string): MatchState {
  const { brands, selectedBrand } = useBrands();
  const search = useBrandSearch(NO_OWN_SONG_IDS);
  const catalog = useSongLookup();
  const isIncomplete = useIsIndexIncomplete(selectedBrand);
  const request = useMemo(
    () => (search && catalog && !isIncomplete ? { text, search, catalog, brands } : undefined),
    [text, search, catalog, isIncomplete, brands],
  );
  const [result, setResult] = useState<{ request: unknown; state: MatchState }>();

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    const steps = matchList(request.text, request, progress =>
      setResult({ request, state: { status: 'matching', progress } }),
    );
    return startInTimeSlices(steps, list =>
      setResult({ request, state: { status: 'matched', list } }),
    );
  }, [request]);

  if (isIncomplete) {
    return { status: 'waitingForCatalog' };
  }
  return result && result.request === request ? result.state : { status: 'matching' };
}
