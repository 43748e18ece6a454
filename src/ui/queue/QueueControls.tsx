import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueueEntry } from '../../queue/queue';
import { postponeEntry } from '../../queue/queue-operations';
import { useQueue } from '../../queue/QueueProvider';
import { getMainTitle } from '../../songs/song';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { useDoubleTapGuard } from '../components/use-double-tap-guard';
import { spacing } from '../theme/metrics';
import { useMarkSung } from './use-mark-sung';
import { useQueueEdit } from './use-queue-edit';

/** The bar stays when the queue empties, so that a second tap cannot press the toast's Undo. */
export function QueueControls({ onAddSongs }: { onAddSongs: () => void }): ReactNode {
  const { t } = useTranslation();
  const entries = useQueue(state => state.collection.entries);
  const [nextEntry] = entries;
  const editQueue = useQueueEdit();
  const { markQueuedSong } = useMarkSung();
  const runOnce = useDoubleTapGuard();

  function postponeSong({ id, song }: QueueEntry): void {
    editQueue(
      queue => postponeEntry(queue, id),
      t('queue.postponed', { title: getMainTitle(song) }),
    );
  }

  return (
    <BottomBar>
      {nextEntry ? (
        <>
          <Button
            icon={SkipForward}
            label={t('queue.later')}
            variant="secondary"
            isDisabled={entries.length === 1}
            onPress={() => runOnce(() => postponeSong(nextEntry))}
            style={styles.laterButton}
          />
          <Button
            icon={Check}
            label={t('queue.sung')}
            onPress={() => runOnce(() => markQueuedSong(nextEntry))}
            style={styles.mainButton}
          />
        </>
      ) : (
        <Button
          icon={Plus}
          label={t('favorites.addSongs')}
          onPress={() => runOnce(onAddSongs)}
          style={styles.mainButton}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  laterButton: { maxWidth: '50%' },
  mainButton: { flex: 1, paddingHorizontal: spacing.md },
});
