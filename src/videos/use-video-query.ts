import { useSong } from '../catalog/use-songs';
import { isSameWork } from '../songs/song-identity';
import { buildVideoQuery, type VideoSource } from './video-source';

interface VideoQuery {
  query: string;
  /** False while the catalog is being read, after which `query` can change. */
  isQueryFinal: boolean;
}

/**
 * Builds a song's query from the catalog, because a saved song can lack the title proper and the
 * performers. Linked songs all use the one with the smallest ID, so that both brands share one
 * search even where they spell it differently, as in `썬샤인` and `선샤인`.
 */
export function useVideoQuery(source: VideoSource): VideoQuery {
  const { song, isOriginal } = source;
  const ownEntry = useSong(song?.id ?? '');
  const ownSong =
    song && ownEntry.status === 'available' && isSameWork(song, ownEntry.song)
      ? ownEntry.song
      : undefined;
  const linkedIds = ownSong
    ? [ownSong.id, ...ownSong.equivalentSongs.map(link => link.songId)]
    : [];
  const sharedEntry = useSong(linkedIds.sort()[0] ?? song?.id ?? '');
  const catalogSong = ownSong && sharedEntry.status === 'available' ? sharedEntry.song : ownSong;

  return {
    query: buildVideoQuery(catalogSong ? { song: catalogSong, isOriginal } : source),
    isQueryFinal: !song || sharedEntry.status !== 'loading',
  };
}
