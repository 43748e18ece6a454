import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SongSummary } from '../../songs/song';
import { IconButton } from '../components/IconButton';
import { useShareText } from '../components/use-share-text';
import { useFormatSongLine } from './use-format-song-line';

export function ShareSongButton({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const formatSongLine = useFormatSongLine();
  return (
    <IconButton
      icon={Share2}
      label={t('favorites.shareSong')}
      onPress={() => shareText(formatSongLine(song, { brand: song.brand }))}
    />
  );
}
