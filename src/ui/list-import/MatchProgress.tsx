import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '../../list-import/match-list';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

interface MatchProgressProps {
  /** Undefined until the lines are counted. */
  progress: Progress | undefined;
  onCancel: () => void;
}

export function MatchProgress({ progress, onCancel }: MatchProgressProps): ReactNode {
  const { t } = useTranslation();
  const percentage = progress ? Math.floor((100 * progress.matchedCount) / progress.entryCount) : 0;
  return (
    <>
      <EmptyState
        icon={ListMusic}
        title={t('listImport.finding')}
        message={progress ? t('listImport.progress', { ...progress }) : t('common.loading')}
      >
        <View
          accessible
          role="progressbar"
          aria-label={t('listImport.finding')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
      </EmptyState>
      <BottomBar>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
          style={styles.button}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 220,
    height: 6,
    marginTop: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.capsule,
    backgroundColor: colors.outlineStrong,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
  button: { flex: 1 },
});
