import { useMemo } from 'react';

import { findArtistSongs } from '../search/find-artist-songs';
import type { Song } from './song';
import { findSong, getSearchIndex, locateSong } from './song-shards';
import { useBrandShards } from './use-brand-shards';

/** Returns the songs that share the brand and artist of `songId`, or `null` while they are read. */
export function useArtistSongs(songId: string): Song[] | null {
  const shards = useBrandShards(locateSong(songId).brand);

  return useMemo(() => {
    if (shards === null) {
      return null;
    }
    const song = findSong(shards, songId);
    return song ? findArtistSongs(getSearchIndex(shards), song) : [];
  }, [shards, songId]);
}
