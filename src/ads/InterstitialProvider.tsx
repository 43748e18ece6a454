import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createStoreContext } from '../services/create-store-context';
import { useServices } from '../services/ServicesContext';
import { useAdLanguage, useAreAdsEnabled } from './ad-hooks';
import { type InterstitialState, createInterstitialStore } from './interstitial-store';

const interstitialContext = createStoreContext<InterstitialState>('interstitial');
export const useInterstitial = interstitialContext.useSelector;

export function InterstitialProvider({ children }: { children: ReactNode }): ReactNode {
  const { adProvider, keyValueStorage } = useServices();
  const language = useAdLanguage();
  const [store] = useState(() =>
    createInterstitialStore({
      storage: keyValueStorage,
      loadAd: () => adProvider.loadInterstitial(language),
    }),
  );
  const { isVisible, hideInterstitial } = useStore(store);
  const areAdsEnabled = useAreAdsEnabled();

  // Clears `isVisible` while offline, or the ad would open on any screen once the connection returns.
  useEffect(() => {
    if (isVisible && !areAdsEnabled) {
      hideInterstitial();
    }
  }, [isVisible, areAdsEnabled, hideInterstitial]);

  return <interstitialContext.Context value={store}>{children}</interstitialContext.Context>;
}

/** Counts the plays of the Player that calls it. A due interstitial shows when that unmounts. */
export function useVideoPlayAds(): { recordPlay: () => void; revokePlay: () => void } {
  const areAdsEnabled = useAreAdsEnabled();
  const { enterPlayer, leavePlayer, recordVideoPlay, revokeVideoPlay } = useInterstitial(
    state => state,
  );

  useEffect(() => {
    enterPlayer();
    return () => {
      leavePlayer();
    };
  }, [enterPlayer, leavePlayer]);

  return {
    recordPlay: () => areAdsEnabled && recordVideoPlay(),
    revokePlay: () => areAdsEnabled && revokeVideoPlay(),
  };
}

/**
 * Shows a due interstitial whenever `breakId` changes. Returns true from that change until the ad
 * is closed, or until it is known that none is due.
 */
export function useAdBreak(breakId: number): boolean {
  const { isVisible, startAdBreak } = useInterstitial(state => state);
  const [startedBreakId, setStartedBreakId] = useState(breakId);
  const isStarting = breakId !== startedBreakId;

  useEffect(() => {
    if (isStarting) {
      startAdBreak().then(() => setStartedBreakId(breakId));
    }
  }, [breakId, isStarting, startAdBreak]);

  return isStarting || isVisible;
}
