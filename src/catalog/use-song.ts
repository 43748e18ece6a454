import { useMemo } from 'react';

import { useCatalog } from './catalog-context';
import type { Song } from './song';
import { findSong, locateSong } from './song-shards';
import { useBrandShards } from './use-brand-shards';

type SongState =
  { status: 'loading' } | { status: 'available'; song: Song } | { status: 'missing' };

export function useSong(songId: string): SongState {
  // The charts are read before the shards, so a chart song is available from the first row on.
  const chartSong = useCatalog(state => state.catalog?.chartSongs.find(song => song.id === songId));
  const shards = useBrandShards(locateSong(songId).brand);

  return useMemo(() => {
    const song = chartSong ?? (shards && findSong(shards, songId));
    if (song) {
      return { status: 'available', song };
    }
    return { status: shards === null ? 'loading' : 'missing' };
  }, [chartSong, shards, songId]);
}
