import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useIsForeground } from '../services/use-is-foreground';
import { useIsOnline } from '../services/use-is-online';
import { createLyricsPinner, type SongsById } from './lyrics-pinner';

/**
 * Keeps the lyrics of exactly `songs` on the device. `songs` must be referentially stable,
 * and `null` leaves the pinned lyrics as they are.
 */
export function usePinnedLyrics(songs: SongsById | null): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [pinLyrics] = useState(() => createLyricsPinner(services));
  const canDownload = isOnline && isForeground;

  useEffect(() => {
    if (songs === null) {
      return;
    }
    const controller = new AbortController();
    pinLyrics(songs, { canDownload, signal: controller.signal });
    return () => controller.abort();
  }, [pinLyrics, songs, canDownload]);
}
