import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Progress } from '../../list-import/match-list';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ProgressBar } from '../components/ProgressBar';
import { spacing } from '../theme/metrics';

interface MatchProgressProps {
  /** Undefined until the lines are counted. */
  progress: Progress | undefined;
  onCancel: () => void;
}

export function MatchProgress({ progress, onCancel }: MatchProgressProps): ReactNode {
  const { t } = useTranslation();
  const percent = progress ? Math.floor((100 * progress.matchedCount) / progress.entryCount) : 0;
  return (
    <>
      <EmptyState
        icon={ListMusic}
        title={t('listImport.finding')}
        message={progress ? t('listImport.progress', { ...progress }) : t('common.loading')}
      >
        <ProgressBar label={t('listImport.finding')} percent={percent} style={styles.bar} />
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
  bar: { width: 220, marginTop: spacing.md },
  button: { flex: 1 },
});
