import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';
import { useIsOnline } from '../services/use-is-online';
import { loadLyrics, type LyricsSong } from './load-lyrics';

type LyricsState =
  | { status: 'loading' }
  | { status: 'available'; lyrics: string }
  | { status: 'unavailable' }
  | { status: 'needs_connection'; retry: () => void };

export function useLyrics(song: LyricsSong): LyricsState {
  const services = useServices();
  const isOnline = useIsOnline();
  const {
    data: lyrics,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['lyrics', song.id, song.updatedAt],
    queryFn: () => loadLyrics(services, song),
  });

  const retryFailedQuery = useEffectEvent(() => isError && refetch());
  useEffect(() => {
    if (isOnline) {
      retryFailedQuery();
    }
  }, [isOnline]);

  if (lyrics === undefined) {
    return isError ? { status: 'needs_connection', retry: () => refetch() } : { status: 'loading' };
  }
  return lyrics === null ? { status: 'unavailable' } : { status: 'available', lyrics };
}
