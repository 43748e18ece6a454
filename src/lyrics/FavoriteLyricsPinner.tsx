import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useBrands } from '../catalog/use-brands';
import { useSongResolver, type SongResolver } from '../catalog/use-saved-song';
import { useSongLookup } from '../catalog/use-songs';
import { useFavorites } from '../favorites/FavoritesProvider';
import { useIsForeground, useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import type { Steps } from '../services/time-slice';
import type { ResolvedSong } from '../songs/resolve-saved-song';
import type { SavedSong } from '../songs/saved-song';
import { createLyricsPinner } from './lyrics-pinner';

function* resolveOnEveryBrand(
  savedSongs: SavedSong[],
  brands: string[],
  resolveSong: SongResolver,
): Steps<ResolvedSong[]> {
  const results: ResolvedSong[] = [];
  for (const savedSong of savedSongs) {
    // The saved brand can have left the catalog.
    new Set([savedSong.brand, ...brands]).forEach(brand => {
      results.push(resolveSong(savedSong, brand));
    });
    yield;
  }
  return results;
}

/** Keeps the lyrics of the favorites on the device. It renders nothing. */
export function FavoriteLyricsPinner(): null {
  const services = useServices();
  const [pinLyrics] = useState(() => createLyricsPinner(services));
  const areFavoritesLoaded = useFavorites(state => state.loadStatus === 'loaded');
  const savedSongs = useFavorites(
    useShallow(state => state.collection.favorites.map(favorite => favorite.songSnapshot)),
  );
  const { brands } = useBrands();
  const resolveSong = useSongResolver();
  const hasCatalog = useSongLookup() !== null;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canDownload = isOnline && isForeground;

  useEffect(() => {
    // Until both are loaded, songs are missing from the pinned set, which would unpin their lyrics.
    if (!areFavoritesLoaded || !hasCatalog) {
      return undefined;
    }
    const controller = new AbortController();
    const resolveSongs = resolveOnEveryBrand(savedSongs, brands, resolveSong);
    pinLyrics(resolveSongs, { canDownload, signal: controller.signal });
    return () => controller.abort();
  }, [pinLyrics, areFavoritesLoaded, hasCatalog, savedSongs, brands, resolveSong, canDownload]);

  return null;
}
