import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

interface DownloadProgressCardProps {
  percent: number;
  style: StyleProp<ViewStyle>;
}

export function DownloadProgressCard({ percent, style }: DownloadProgressCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.labels}>
        <AppText variant="button" style={styles.title}>
          {t('catalog.downloading')}
        </AppText>
        <AppText variant="caption" color="textSecondary">{`${percent}%`}</AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('catalog.downloading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md, borderRadius: radii.row },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  track: { borderRadius: radii.capsule, backgroundColor: colors.outlineStrong },
  fill: { height: 6, borderRadius: radii.capsule, backgroundColor: colors.primary },
});
