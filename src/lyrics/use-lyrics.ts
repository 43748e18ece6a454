import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { loadLyrics, type LyricsSong } from './load-lyrics';

type LyricsState =
  | { status: 'loading' }
  | { status: 'available'; lyrics: string }
  | { status: 'unavailable' }
  | { status: 'needs_connection'; retry: () => void };

export function useLyrics(song: LyricsSong): LyricsState {
  const services = useServices();
  const {
    data: lyrics,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['lyrics', song.id, song.updatedAt],
    queryFn: () => loadLyrics(services, song),
    networkMode: 'offlineFirst',
  });

  if (lyrics === undefined) {
    return isError ? { status: 'needs_connection', retry: () => refetch() } : { status: 'loading' };
  }
  return lyrics === null ? { status: 'unavailable' } : { status: 'available', lyrics };
}
