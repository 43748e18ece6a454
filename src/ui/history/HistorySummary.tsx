import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { History } from '../../history/history';
import { countPerformances, listNights, listRecentMonths } from '../../history/summarize-history';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { useEffectiveWidth, useTextScale } from '../theme/TextScaleProvider';
import { useCurrentNight } from './use-night';

const MONTH_COUNT = 6;
const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;
const MIN_WIDTH_FOR_LARGE_TOTALS = 340;
/** Wraps a caption of two words, so that the three totals stay in one row. */
const NARROW_CAPTION_WIDTH = 56;

/** The totals, and a bar chart of the recent months. */
export function HistorySummary({ history }: { history: History }): ReactNode {
  const { t, i18n } = useTranslation();
  const currentNight = useCurrentNight();
  const { fontScale } = useWindowDimensions();
  const isWide = useEffectiveWidth() >= MIN_WIDTH_FOR_LARGE_TOTALS;
  const narrowCaption = { maxWidth: NARROW_CAPTION_WIDTH * useTextScale() * fontScale };
  const nights = listNights(history);
  const months = useMemo(
    () => listRecentMonths(nights, currentNight, MONTH_COUNT),
    [nights, currentNight],
  );
  const maxCount = Math.max(1, ...months.map(month => month.performanceCount));
  const monthFormat = new Intl.DateTimeFormat(i18n.language, { month: 'short', timeZone: 'UTC' });
  const totals = [
    { name: 'performances', count: countPerformances(nights) },
    { name: 'nights', count: nights.length },
    { name: 'songs', count: history.songs.length },
  ] as const;

  return (
    <Card style={styles.card}>
      <View testID="history-summary" style={styles.totals}>
        {totals.map(({ name, count }) => (
          <View key={name} accessible style={styles.total}>
            <AppText variant={isWide ? 'display' : 'heading'}>
              {t('history.number', { value: count })}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={!isWide && narrowCaption}>
              {t(`history.totals.${name}`, { count })}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.chart}>
        {months.map(({ month, performanceCount: count }, index) => {
          const monthName = monthFormat.format(new Date(`${month}-01`));
          const height = Math.max((MAX_BAR_HEIGHT * count) / maxCount, MIN_BAR_HEIGHT);
          const isCurrent = index === months.length - 1;
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={`${monthName}, ${t('common.songCount', { count })}`}
              style={styles.month}
            >
              <ChartLabel text={count > 0 ? String(count) : ''} />
              <View style={[styles.bar, isCurrent && styles.currentBar, { height }]} />
              <ChartLabel text={monthName} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

function ChartLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="tabLabel"
      color="textSecondary"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg + 2 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  total: { flexGrow: 1 },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  month: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.primaryMuted },
  currentBar: { backgroundColor: colors.primary },
});
