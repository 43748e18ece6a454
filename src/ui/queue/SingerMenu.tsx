import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueue } from '../../queue/QueueProvider';
import type { SavedSong } from '../../songs/saved-song';
import { formatSongName } from '../../songs/song-display';
import { MenuSheet } from '../components/MenuSheet';

interface SingerMenuProps {
  /** Undefined while the menu is closed. */
  song: SavedSong | undefined;
  /** `singerName` is undefined for the user. */
  onSelect: (singerName: string | undefined) => void;
  onClose: () => void;
}

/** Asks who sings `song`. */
export function SingerMenu({ song, onSelect, onClose }: SingerMenuProps): ReactNode {
  const { t } = useTranslation();
  const singers = useQueue(state => state.collection.singers);
  return (
    <MenuSheet
      isVisible={song !== undefined}
      title={t('queue.singers.question')}
      subtitle={song && formatSongName(song)}
      items={[undefined, ...singers.map(({ name }) => name)].map(name => ({
        icon: UserRound,
        label: name ?? t('queue.singers.me'),
        onPress: () => onSelect(name),
      }))}
      onClose={onClose}
    />
  );
}
