import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services/ServicesContext';
import { InterstitialContext } from './interstitial-context';
import { createInterstitialStore } from './interstitial-store';
import { useAdLanguage } from './use-ad-language';
import { useAreAdsEnabled } from './use-are-ads-enabled';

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

  // An ad that is due while offline must not appear when the connection returns.
  useEffect(() => {
    if (isVisible && !areAdsEnabled) {
      hideInterstitial();
    }
  }, [isVisible, areAdsEnabled, hideInterstitial]);

  return <InterstitialContext value={store}>{children}</InterstitialContext>;
}
