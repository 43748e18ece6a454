import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useIsForeground } from '../services/use-is-foreground';
import { useIsOnline } from '../services/use-is-online';
import { createLyricsPinner } from './lyrics-pinner';

/**
 * Keeps the lyrics of exactly `songIds` on the device. `songIds` must be referentially stable,
 * and `null` leaves the pinned lyrics as they are.
 */
export function usePinnedLyrics(songIds: readonly string[] | null): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [pinLyrics] = useState(() => createLyricsPinner(services));
  const canDownload = isOnline && isForeground;

  useEffect(() => {
    if (songIds === null) {
      return;
    }
    const controller = new AbortController();
    pinLyrics(songIds, { canDownload, signal: controller.signal });
    return () => controller.abort();
  }, [pinLyrics, songIds, canDownload]);
}
