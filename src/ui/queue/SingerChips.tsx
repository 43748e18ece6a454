import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useQueue } from '../../queue/QueueProvider';
import { AppText } from '../components/AppText';
import { Chip, ChipRow } from '../components/Chip';
import { spacing } from '../theme/metrics';
import { useSingerColor } from './SingerTag';

interface SingerChipsProps {
  onSelect: (singerName: string) => void;
}

/** One button for each other singer, which queues a song for them. */
export function SingerChips({ onSelect }: SingerChipsProps): ReactNode {
  const { t } = useTranslation();
  const singers = useQueue(state => state.collection.singers);
  if (singers.length === 0) {
    return null;
  }
  return (
    <ChipRow margin={spacing.xl}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {t('queue.singers.queueFor')}
      </AppText>
      {singers.map(({ id, name }) => (
        <SingerChip key={id} name={name} onSelect={onSelect} />
      ))}
    </ChipRow>
  );
}

function SingerChip({ name, onSelect }: SingerChipsProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useSingerColor(name);
  return (
    <Chip
      icon={Plus}
      text={name}
      aria-label={t('queue.singers.addFor', { name })}
      onPress={() => onSelect(name)}
      style={{ backgroundColor }}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: spacing.xs },
});
