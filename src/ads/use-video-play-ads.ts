import { useCallback, useEffect } from 'react';

import { useInterstitial } from './interstitial-context';
import { useAreAdsEnabled } from './use-are-ads-enabled';

/** Returns the function that counts a play. A due interstitial shows when the caller unmounts. */
export function useVideoPlayAds(): () => void {
  const areAdsEnabled = useAreAdsEnabled();
  const { enterPlayer, leavePlayer, recordVideoPlay } = useInterstitial(state => state);

  useEffect(() => {
    enterPlayer();
    return () => {
      leavePlayer();
    };
  }, [enterPlayer, leavePlayer]);

  return useCallback(() => {
    if (areAdsEnabled) {
      recordVideoPlay();
    }
  }, [areAdsEnabled, recordVideoPlay]);
}
