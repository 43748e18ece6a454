import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useQueue } from '../../queue/QueueProvider';
import type { SongSummary } from '../../songs/song';
import { IconButton } from '../components/IconButton';
import { useDoubleTapGuard } from '../components/use-double-tap-guard';
import { colors } from '../theme/colors';
import { CONTROL_HEIGHT, radii } from '../theme/metrics';
import { SingerMenu } from './SingerMenu';
import { useAddToQueue } from './use-add-to-queue';

/** Queues `song` at once, or asks who sings it if there are several singers. */
export function AddToQueueButton({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const addToQueue = useAddToQueue();
  const runOnce = useDoubleTapGuard();
  const hasSingers = useQueue(state => state.collection.singers.length > 0);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <IconButton
        icon={ListPlus}
        label={t('queue.add')}
        onPress={() => (hasSingers ? setIsMenuVisible(true) : runOnce(() => addToQueue([song])))}
        style={styles.button}
      />
      <SingerMenu
        song={isMenuVisible ? song : undefined}
        onSelect={singerName => addToQueue([song], singerName)}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: CONTROL_HEIGHT, borderRadius: radii.row, backgroundColor: colors.outline },
});
