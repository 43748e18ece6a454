import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { useAdBreak, useVideoPlayAds } from '../../ads/InterstitialProvider';
import { useIsPurchasing } from '../../purchase/PurchaseProvider';
import { createPlaylistState } from '../../videos/playlist';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { PlaylistSongPlayer } from './PlaylistSongPlayer';
import { useFullScreen } from './use-full-screen';

// A song that quick taps on Next pass costs no search, and no ad opens under those taps.
const SONG_START_DELAY_MS = 400;

/** Plays a playlist in sequence, and holds the state that persists between its songs. */
export function PlaylistScreen({ route }: RootScreenProps<'Playlist'>): ReactNode {
  const { playlist } = route.params;
  const [state, updateState] = useState(() => createPlaylistState(playlist.entries.length));
  const playCounter = useVideoPlayAds();
  const fullScreen = useFullScreen();
  const isFocused = useIsFocused();
  const [debouncedStartCount] = useDebounce(state.startCount, SONG_START_DELAY_MS);
  const isInAdBreak = useAdBreak(debouncedStartCount);
  // The interstitial can open the store's payment sheet.
  const isPurchasing = useIsPurchasing();
  const entry = playlist.entries[state.current.index];

  return (
    <Screen isFullScreen={fullScreen.isFullScreen}>
      {entry && (
        <PlaylistSongPlayer
          key={[state.startCount, state.current.isOriginal].join()}
          entry={entry}
          controller={{ playlist, state, updateState }}
          fullScreen={fullScreen}
          playCounter={playCounter}
          isSuspended={
            !isFocused || debouncedStartCount !== state.startCount || isInAdBreak || isPurchasing
          }
        />
      )}
    </Screen>
  );
}
