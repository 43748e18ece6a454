import { useTranslation } from 'react-i18next';

import { useIsForeground } from '../../services/device-status';
import { getNight } from '../../services/night';

export function useCurrentNight(): string {
  // Subscribing re-renders the caller on resume, when it can be a later night.
  useIsForeground();
  return getNight(Date.now());
}

/** Returns a function that gives, for example, `Jan 8`, or `Jan 8, 2026` in another year. */
export function useNightFormatter(): (night: string, weekday?: 'short') => string {
  const { i18n } = useTranslation();
  const currentYear = useCurrentNight().slice(0, 4);
  return (night, weekday) =>
    new Date(night).toLocaleDateString(i18n.language, {
      timeZone: 'UTC',
      year: night.startsWith(currentYear) ? undefined : 'numeric',
      month: 'short',
      day: 'numeric',
      weekday,
    });
}
