import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListX from 'lucide-react-native/icons/list-x';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Share2 from 'lucide-react-native/icons/share-2';
import Shuffle from 'lucide-react-native/icons/shuffle';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatQueue } from '../../list-import/shared-text';
import { clearEntries, shuffleEntries } from '../../queue/queue-operations';
import { useQueue } from '../../queue/QueueProvider';
import { IconButton } from '../components/IconButton';
import { MenuSheet, type MenuItem } from '../components/MenuSheet';
import { useShareText } from '../components/use-share-text';
import { useFormatSongLine } from '../favorites/use-format-song-line';
import { usePracticeAction } from '../player/use-practice-action';
import { SingersSheet } from './SingersSheet';
import { useQueueEdit } from './use-queue-edit';

/** The header's menu button, with the sheets that it opens. */
export function QueueMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, singers } = useQueue(state => state.collection);
  const editQueue = useQueueEdit();
  const shareText = useShareText();
  const formatSongLine = useFormatSongLine();
  const buildPracticeAction = usePracticeAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'singers'>();

  function shareQueue(): void {
    const lines = entries.map(({ song, singerName }) => ({
      songLine: formatSongLine(song),
      singerName,
    }));
    shareText(formatQueue(t, lines));
  }

  const items: (MenuItem | false)[] = [
    entries.length > 0 && buildPracticeAction({ name: t('queue.title'), entries }),
    {
      icon: UsersRound,
      label: t(singers.length > 0 ? 'queue.singers.title' : 'queue.singers.addFirst'),
      onPress: () => setOpenSheet('singers'),
    },
    entries.length > 1 && {
      icon: Shuffle,
      label: t('queue.shuffle'),
      onPress: () => editQueue(queue => shuffleEntries(queue, Math.random), t('queue.shuffled')),
    },
    entries.length > 0 && { icon: Share2, label: t('queue.share'), onPress: shareQueue },
    { icon: History, label: t('history.title'), onPress: () => navigation.navigate('History') },
    entries.length > 0 && {
      icon: ListX,
      label: t('queue.clear'),
      isDestructive: true,
      onPress: () => editQueue(clearEntries, t('queue.cleared')),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('queue.options')} onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={t('queue.title')}
        items={items.filter(item => item !== false)}
        onClose={() => setOpenSheet(undefined)}
      />
      <SingersSheet isVisible={openSheet === 'singers'} onClose={() => setOpenSheet(undefined)} />
    </>
  );
}
