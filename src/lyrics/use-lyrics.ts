import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import type { SongSummary } from '../songs/song';
import { loadLyrics } from './load-lyrics';

type LyricsState =
  | { status: 'loading' }
  | { status: 'available'; lyrics: string }
  | { status: 'unavailable' }
  | { status: 'needs_connection'; retry: () => void };

export function useLyrics(song: SongSummary, isRemoved = false): LyricsState {
  const services = useServices();
  const {
    data: lyrics,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['lyrics', song.id, song.workId, song.updatedAt, isRemoved],
    queryFn: () => loadLyrics(services, song, { isRemoved }),
    networkMode: 'offlineFirst',
  });

  if (lyrics === undefined) {
    return isError ? { status: 'needs_connection', retry: () => refetch() } : { status: 'loading' };
  }
  return lyrics === null ? { status: 'unavailable' } : { status: 'available', lyrics };
}
