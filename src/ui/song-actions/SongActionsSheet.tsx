import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Folder from 'lucide-react-native/icons/folder';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import type { MenuItem } from '../components/MenuSheet';
import { Sheet } from '../components/Sheet';
import { showToast } from '../components/show-toast';
import type { SongActionsTarget } from '../components/song-actions-context';
import { useFormatSongLine } from '../favorites/use-format-song-line';
import { SingerChips } from '../queue/SingerChips';
import { useAddToQueue } from '../queue/use-add-to-queue';
import { useMarkSung } from '../queue/use-mark-sung';
import { spacing } from '../theme/metrics';
import { QuickSaveButton } from './QuickSaveButton';
import { SongSheetHeading } from './SongSheetHeading';

interface SongActionsSheetProps extends SongActionsTarget {
  isVisible: boolean;
  onChooseFolders: () => void;
  onClose: () => void;
}

export function SongActionsSheet({
  song,
  listItems = [],
  isVisible,
  onChooseFolders,
  onClose,
}: SongActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const formatSongLine = useFormatSongLine();
  const addToQueue = useAddToQueue();
  const { markSongSung } = useMarkSung();

  function copySong(): void {
    const text = formatSongLine(song, { brand: song.brand });
    clipboard.writeText(text);
    showToast({ icon: Copy, message: t('songActions.copied'), detail: text });
  }

  function queueSong(singerName?: string): void {
    onClose();
    addToQueue([song], singerName);
  }

  function renderItem({ label, onPress, ...rowProps }: MenuItem): ReactNode {
    function closeAndRun(): void {
      onClose();
      onPress();
    }
    return (
      <CardRow key={label} {...rowProps} title={label} showsChevron={false} onPress={closeAndRun} />
    );
  }

  const songItems: MenuItem[] = [
    {
      icon: Play,
      label: t('videos.play'),
      onPress: () => navigation.dispatch(StackActions.push('Player', { source: { song } })),
    },
    { icon: CircleCheck, label: t('songActions.markSung'), onPress: () => markSongSung(song) },
    { icon: Copy, label: t('songActions.copy'), onPress: copySong },
  ];

  const footer = (
    <>
      <SingerChips onSelect={queueSong} />
      <View style={styles.buttons}>
        <QuickSaveButton
          song={song}
          onSave={onClose}
          onEdit={onChooseFolders}
          style={styles.button}
        />
        <Button icon={ListPlus} label={t('queue.add')} onPress={queueSong} style={styles.button} />
      </View>
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      heading={<SongSheetHeading song={song} />}
      footer={footer}
      onClose={onClose}
    >
      {listItems.length > 0 && <RowCard>{listItems.map(renderItem)}</RowCard>}
      <RowCard>
        <CardRow icon={Folder} title={t('songActions.chooseFolders')} onPress={onChooseFolders} />
        {songItems.map(renderItem)}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
