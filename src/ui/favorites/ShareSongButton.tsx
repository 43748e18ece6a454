import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SongSummary } from '../../songs/song';
import { IconButton } from '../components/IconButton';
import { useShareSongs } from './use-share-songs';

export function ShareSongButton({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const shareSongs = useShareSongs();
  return (
    <IconButton
      icon={Share2}
      label={t('favorites.shareSong')}
      onPress={() => shareSongs([song], { brand: song.brand })}
    />
  );
}
