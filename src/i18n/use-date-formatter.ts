import { useTranslation } from 'react-i18next';

import { useIsForeground } from '../services/device-status';

interface DateFormatter {
  /** Formats a calendar date such as `2017-03-24`, independently of the time zone. */
  formatDate: (isoDate: string) => string;
  formatMonthAndDay: (timestamp: string) => string;
  formatDateAndTime: (timestamp: string) => string;
}

const MONTH_AND_DAY = { month: 'short', day: 'numeric' } as const;
const FULL_DATE = { ...MONTH_AND_DAY, year: 'numeric' } as const;
const HOUR_AND_MINUTE = { hour: 'numeric', minute: '2-digit' } as const;

export function useDateFormatter(): DateFormatter {
  const { t, i18n } = useTranslation();
  // Subscribing re-renders the caller on resume, when "today" can be a later date.
  useIsForeground();

  function formatTimestamp(timestamp: string, options: Intl.DateTimeFormatOptions): string {
    return new Intl.DateTimeFormat(i18n.language, options).format(new Date(timestamp));
  }

  return {
    formatDate: isoDate => formatTimestamp(isoDate, { ...FULL_DATE, timeZone: 'UTC' }),
    formatMonthAndDay: timestamp => formatTimestamp(timestamp, MONTH_AND_DAY),
    formatDateAndTime: timestamp =>
      new Date(timestamp).toDateString() === new Date().toDateString()
        ? t('common.todayAt', { time: formatTimestamp(timestamp, HOUR_AND_MINUTE) })
        : formatTimestamp(timestamp, { ...FULL_DATE, ...HOUR_AND_MINUTE }),
  };
}
