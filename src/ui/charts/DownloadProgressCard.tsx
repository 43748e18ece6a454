import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ProgressBar } from '../components/ProgressBar';
import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';

export function DownloadProgressCard({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="button" style={styles.title}>
          {t('catalog.downloading')}
        </AppText>
        <AppText variant="caption" color="textSecondary">{`${percent}%`}</AppText>
      </View>
      <ProgressBar label={t('catalog.downloading')} percent={percent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    marginTop: spacing.md,
    marginHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
