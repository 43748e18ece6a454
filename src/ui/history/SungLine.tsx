import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePerformanceLookup } from '../../history/HistoryProvider';
import type { SongSummary } from '../../songs/song';
import { AppText } from '../components/AppText';
import { useCurrentNight, useNightFormatter } from './use-night';

/** Says how often and when the user sang `song`, if ever. */
export function SungLine({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const formatNight = useNightFormatter();
  const currentNight = useCurrentNight();
  const performances = usePerformanceLookup()(song);
  const night = performances.at(-1)?.night;
  if (night === undefined) {
    return null;
  }
  const count = performances.length;
  return (
    <AppText variant="caption" color="textSecondary">
      {night === currentNight
        ? t('history.sungTonight', { count })
        : t('history.sungOn', { count, date: formatNight(night) })}
    </AppText>
  );
}
