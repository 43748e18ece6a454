import ListStart from 'lucide-react-native/icons/list-start';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { QueueEntry, SungEntry } from '../../queue/queue';
import { assignSinger, moveEntry, removeEntry } from '../../queue/queue-operations';
import { useQueue } from '../../queue/QueueProvider';
import { listRepeats } from '../../queue/repeats';
import { getMainTitle } from '../../songs/song';
import { BrandSwitchRow } from '../components/BrandSwitch';
import type { MenuItem } from '../components/MenuSheet';
import { ReorderableList } from '../components/ReorderableList';
import { SwipeableCard, type OpenCardRef } from '../components/SwipeableCard';
import { spacing } from '../theme/metrics';
import { NextSongCard } from './NextSongCard';
import { QueueRow } from './QueueRow';
import { SingerMenu } from './SingerMenu';
import { useQueueEdit } from './use-queue-edit';

interface QueueListProps {
  sungTonight: SungEntry[];
  header: ReactNode;
  footer: ReactElement;
}

function getEntryTitle({ song }: QueueEntry): string {
  return getMainTitle(song);
}

/** The next song, then the others in the order in which they will be sung. */
export function QueueList({ sungTonight, header, footer }: QueueListProps): ReactNode {
  const { t } = useTranslation();
  const editQueue = useQueueEdit();
  const entries = useQueue(state => state.collection.entries);
  const hasSingers = useQueue(state => state.collection.singers.length > 0);
  const [nextEntry] = entries;
  const laterEntries = useMemo(() => entries.slice(1), [entries]);
  const openCardRef: OpenCardRef = useRef(null);
  const [reassignedEntry, setReassignedEntry] = useState<QueueEntry>();
  // The map keeps its identity while its content does, so that marking a song re-renders no row.
  const repeatsById = useQueue(
    useShallow(({ collection }) => {
      const repeats = listRepeats(collection.entries, sungTonight);
      const pairs = collection.entries.map(({ id }, index) => [id, repeats[index]] as const);
      return new Map(pairs.filter(([, repeat]) => repeat !== undefined));
    }),
  );

  const listEntryActions = useCallback(
    (entry: QueueEntry) => {
      const title = getEntryTitle(entry);
      const playNext: MenuItem = {
        icon: ListStart,
        label: t('queue.playNext'),
        onPress: () =>
          editQueue(queue => moveEntry(queue, entry.id, 0), t('queue.movedNext', { title })),
      };
      const remove: MenuItem = {
        icon: Trash2,
        label: t('favorites.remove'),
        isDestructive: true,
        onPress: () =>
          editQueue(queue => removeEntry(queue, entry.id), t('favorites.songRemoved', { title })),
      };
      const changeSinger: MenuItem = {
        icon: UserRoundPen,
        label: t('queue.singers.change'),
        onPress: () => setReassignedEntry(entry),
      };
      const menuItems = [
        ...(hasSingers ? [changeSinger] : []),
        { ...remove, label: t('queue.remove') },
      ];
      return { playNext, remove, menuItems };
    },
    [t, editQueue, hasSingers],
  );

  const renderRow = useCallback(
    (entry: QueueEntry, dragHandle: ReactNode) => {
      const { playNext, remove, menuItems } = listEntryActions(entry);
      return (
        <SwipeableCard
          actions={[
            { ...playNext, name: 'playNext' },
            { ...remove, name: 'remove' },
          ]}
          openCardRef={openCardRef}
          renderRow={rowProps => (
            <QueueRow
              {...rowProps}
              entry={entry}
              detail={repeatsById.has(entry.id) ? t('queue.repeat') : undefined}
              listItems={[playNext, ...menuItems]}
              trailing={dragHandle}
            />
          )}
        />
      );
    },
    [t, listEntryActions, repeatsById],
  );

  const reorderEntry = useCallback(
    // Row 0 is entry 1, and moving it up makes it the next song.
    (entryId: string, rowIndex: number) =>
      editQueue(queue => moveEntry(queue, entryId, rowIndex + 1)),
    [editQueue],
  );

  return (
    <>
      <ReorderableList
        items={laterEntries}
        contentKey={nextEntry?.id}
        getItemName={getEntryTitle}
        renderRow={renderRow}
        onReorder={reorderEntry}
        header={
          <>
            {header}
            {nextEntry && (
              <View style={styles.nextSong}>
                <NextSongCard
                  entry={nextEntry}
                  repeat={repeatsById.get(nextEntry.id)}
                  listItems={listEntryActions(nextEntry).menuItems}
                />
              </View>
            )}
            {nextEntry && (
              <BrandSwitchRow label={laterEntries.length > 0 ? t('queue.then') : undefined} />
            )}
          </>
        }
        footer={footer}
      />
      <SingerMenu
        song={reassignedEntry?.song}
        onSelect={singerName =>
          editQueue(queue => assignSinger(queue, reassignedEntry?.id ?? '', singerName))
        }
        onClose={() => setReassignedEntry(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nextSong: { marginBottom: spacing.md },
});
