import { useIsOnline } from '../services/use-is-online';
import { useSettings } from '../settings/settings-context';

export function useAreAdsEnabled(): boolean {
  const isOnline = useIsOnline();
  const adsRemoved = useSettings(settings => settings.adsRemoved);
  return isOnline && !adsRemoved;
}
