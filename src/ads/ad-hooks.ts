import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { logError } from '../logging/logger';
import type { Ad, AdLanguage, AdReportReason } from '../services/ad-provider';
import { useIsForeground, useIsOnline } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import { useSettings } from '../settings/SettingsProvider';

const BANNER_QUERY_KEY = 'bannerAd';
const BANNER_STALE_TIME_MS = 5 * 60_000;

export function useAdLanguage(): AdLanguage {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}

export function useAreAdsEnabled(): boolean {
  const isOnline = useIsOnline();
  const adsRemoved = useSettings(settings => settings.adsRemoved);
  return isOnline && !adsRemoved;
}

/** Returns the ad to show, if any. A stale ad is replaced on return to the foreground. */
export function useBannerAd(): Ad | undefined {
  const { adProvider } = useServices();
  const language = useAdLanguage();
  const areAdsEnabled = useAreAdsEnabled();
  const isForeground = useIsForeground();
  const { data: ad, isSuccess } = useQuery({
    queryKey: [BANNER_QUERY_KEY, language],
    queryFn: () => adProvider.loadBanner(language),
    enabled: areAdsEnabled && isForeground,
    staleTime: BANNER_STALE_TIME_MS,
  });
  return areAdsEnabled && isSuccess ? ad : undefined;
}

/** Reports `ad` and then replaces the banner, which may show the same campaign. */
export function useAdReport(ad: Ad): UseMutationResult<void, Error, AdReportReason> {
  const { adProvider } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: reason => adProvider.reportAd(ad, reason),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: [BANNER_QUERY_KEY] });
    },
    onError: error => logError(error),
  });
}
