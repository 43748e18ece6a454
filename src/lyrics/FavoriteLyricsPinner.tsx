import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useFavorites } from '../favorites/FavoritesProvider';
import { indexSnapshotsBySongId } from '../favorites/song-snapshot';
import { useIsForeground, useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import { createLyricsPinner } from './lyrics-pinner';

/** Keeps the lyrics of the favorites on the device. It renders nothing. */
export function FavoriteLyricsPinner(): null {
  const services = useServices();
  const [pinLyrics] = useState(() => createLyricsPinner(services));
  const areFavoritesLoaded = useFavorites(state => state.loadStatus === 'loaded');
  const songs = useFavorites(
    useShallow(state => indexSnapshotsBySongId(state.collection.favorites)),
  );
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canDownload = isOnline && isForeground;

  useEffect(() => {
    // After a failed read `songs` is empty, which would unpin all lyrics.
    if (!areFavoritesLoaded) {
      return undefined;
    }
    const controller = new AbortController();
    pinLyrics(songs, { canDownload, signal: controller.signal });
    return () => controller.abort();
  }, [pinLyrics, areFavoritesLoaded, songs, canDownload]);

  return null;
}
