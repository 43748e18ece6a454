import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SungEntry } from '../../queue/queue';
import { SectionLabel } from '../components/SectionLabel';
import { TextButton } from '../components/TextButton';
import { ROW_GAP, spacing } from '../theme/metrics';
import { QueueRow } from './QueueRow';

export function SungTonightSection({ entries }: { entries: SungEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel text={t('queue.sungTonight', { count: entries.length })}>
        <TextButton
          label={t(isExpanded ? 'queue.hide' : 'queue.show')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </SectionLabel>
      <View style={styles.rows}>
        {isExpanded && entries.map(entry => <QueueRow key={entry.id} entry={entry} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  rows: { gap: ROW_GAP },
});
