import { useCallback, useMemo } from 'react';

import { resolveSavedSong, type ResolvedSong } from '../songs/resolve-saved-song';
import { getSourceSong, type SavedSong } from '../songs/saved-song';
import { useSongMatches } from '../songs/SongMatchesProvider';
import { useBrands } from './use-brands';
import { useSongLookup } from './use-songs';

/** `brand` defaults to the selected brand. */
export type SongResolver = (savedSong: SavedSong, brand?: string) => ResolvedSong;

/** Returns `resolveSavedSong` for lists. Its identity changes only when a result can change. */
export function useSongResolver(): SongResolver {
  const catalog = useSongLookup();
  const matches = useSongMatches();
  const { selectedBrand } = useBrands();
  return useCallback(
    (savedSong, brand = selectedBrand ?? savedSong.brand) =>
      resolveSavedSong(savedSong, brand, catalog, matches),
    [catalog, matches, selectedBrand],
  );
}

export function useResolvedSong(savedSong: SavedSong, brand?: string): ResolvedSong {
  const resolveSong = useSongResolver();
  return useMemo(() => resolveSong(savedSong, brand), [resolveSong, savedSong, brand]);
}

export interface BrandResult extends ResolvedSong {
  /** The requested brand. */
  brand: string;
}

/** Returns a function that resolves a displayed `song` on each brand but its own. */
export function useOtherBrandResolver(): (song: SavedSong) => BrandResult[] {
  const resolveSong = useSongResolver();
  const { brands } = useBrands();
  return song => {
    const source = getSourceSong(song);
    // The saved brands count too, since a restored backup can precede the first catalog.
    const savedBrands = [source, ...source.equivalentSongs].map(({ brand }) => brand);
    return [...new Set([...brands, ...savedBrands])]
      .filter(brand => brand !== song.brand)
      .map(brand => ({ ...resolveSong(song, brand), brand }));
  };
}
