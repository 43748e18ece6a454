import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { removePerformances } from '../../history/history';
import { getMainTitle } from '../../songs/song';
import { SectionLabel } from '../components/SectionLabel';
import { TextButton } from '../components/TextButton';
import { useDoubleTapGuard } from '../components/use-double-tap-guard';
import { useAddToQueue } from '../queue/use-add-to-queue';
import { StarredSongRow } from '../song/StarredSongRow';
import { ROW_GAP } from '../theme/metrics';
import type { NightItem, SongItem } from './history-items';
import { useHistoryEdit } from './use-history-edit';
import { useCurrentNight, useNightFormatter } from './use-night';

export function NightHeading({ item: { night, songs } }: { item: NightItem }): ReactNode {
  const { t } = useTranslation();
  const formatNight = useNightFormatter();
  const addToQueue = useAddToQueue();
  const runOnce = useDoubleTapGuard();
  const name = night === useCurrentNight() ? t('history.tonight') : formatNight(night, 'short');
  return (
    <View style={styles.heading}>
      <SectionLabel text={`${name} · ${t('common.songCount', { count: songs.length })}`}>
        <TextButton
          label={t('history.queueAgain')}
          onPress={() => runOnce(() => addToQueue(songs.map(({ song }) => song)))}
        />
      </SectionLabel>
    </View>
  );
}

export function HistoryRow({ item: { record, ordinal } }: { item: SongItem }): ReactNode {
  const { t } = useTranslation();
  const editHistory = useHistoryEdit();
  const count = record.performances.length;

  function formatDetail(): string {
    if (ordinal === undefined) {
      return t('history.times', { count });
    }
    return ordinal === 1
      ? t('history.firstTime')
      : t('history.nthTime', { count: ordinal, ordinal: true });
  }

  function removeRecord(): void {
    editHistory(
      history => removePerformances(history, [record]),
      t('favorites.songRemoved', { title: getMainTitle(record.song) }),
    );
  }

  const label = count > 1 ? t('history.removeAll', { count }) : t('history.remove');
  return (
    <StarredSongRow
      savedSong={record.song}
      detail={formatDetail()}
      listItems={[{ icon: Trash2, label, isDestructive: true, onPress: removeRecord }]}
    />
  );
}

const styles = StyleSheet.create({
  // The button's own height separates the heading from the row under it.
  heading: { marginBottom: -ROW_GAP },
});
