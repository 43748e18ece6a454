import { useQuery } from '@tanstack/react-query';

import { hasHttpStatus } from '../api/api-error';
import { searchLyrics } from '../api/generated/sdk.gen';
import type { LyricsMatch } from '../api/generated/types.gen';
import { readResponse } from '../api/read-response';
import { getSongLookup, NO_SONGS } from '../catalog/catalog';
import { useCatalog } from '../catalog/CatalogProvider';
import { useSongResolver } from '../catalog/use-saved-song';
import { useServices } from '../services/ServicesContext';
import type { Song } from '../songs/song';

export interface LyricsResult extends LyricsMatch {
  /** On the selected brand if that has the song. */
  song: Song;
}

interface LyricsSearch {
  /** `invalid` is a query outside the server's limits of length. */
  status: 'loading' | 'success' | 'empty' | 'offline' | 'invalid' | 'limited' | 'failed';
  results: LyricsResult[];
  retry: () => void;
}

/** Sends `query` to the server, so only the screen that "Search lyrics" opens may use it. */
export function useLyricsSearch(query: string): LyricsSearch {
  const { apiClient } = useServices();
  const resolveSong = useSongResolver();
  const { findSong } = useCatalog(({ catalog }) =>
    getSongLookup((catalog ?? NO_SONGS).shardsByBrand),
  );
  const { data, error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['lyrics-search', query],
    queryFn: ({ signal }) =>
      readResponse(searchLyrics({ client: apiClient, body: { query }, signal })),
    staleTime: Infinity,
    gcTime: 0,
  });
  const results = (data?.matches ?? []).flatMap(match => {
    const song = findSong(match.songId);
    return song ? { ...match, song: findSong(resolveSong(song).song.id) ?? song } : [];
  });

  function getStatus(): LyricsSearch['status'] {
    if (data) {
      return results.length > 0 ? 'success' : 'empty';
    }
    if (isFetching || isPaused) {
      return isPaused ? 'offline' : 'loading';
    }
    if (hasHttpStatus(error, 422)) {
      return 'invalid';
    }
    return hasHttpStatus(error, 429) ? 'limited' : 'failed';
  }

  return { status: getStatus(), results, retry: () => refetch() };
}
