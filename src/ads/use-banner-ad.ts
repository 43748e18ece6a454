import { useQuery } from '@tanstack/react-query';

import type { Ad } from '../services/ad-provider';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from '../services/use-is-foreground';
import { useAdLanguage } from './use-ad-language';
import { useAreAdsEnabled } from './use-are-ads-enabled';

const BANNER_STALE_TIME_MS = 5 * 60_000;

/** Returns the ad to show, if any. A stale ad is replaced on return to the foreground. */
export function useBannerAd(): Ad | undefined {
  const { adProvider } = useServices();
  const language = useAdLanguage();
  const areAdsEnabled = useAreAdsEnabled();
  const isForeground = useIsForeground();
  const { data: ad, isSuccess } = useQuery({
    queryKey: ['bannerAd', language],
    queryFn: () => adProvider.loadBanner(language),
    enabled: areAdsEnabled && isForeground,
    staleTime: BANNER_STALE_TIME_MS,
  });
  return areAdsEnabled && isSuccess ? ad : undefined;
}
