import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSong } from '../../videos/video-source';
import { Button } from '../components/Button';

export function PlayVideoButton({ song }: { song: VideoSong }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('videos.play')}
      icon={Play}
      isIconFilled
      onPress={() => navigation.navigate('Player', { source: { song } })}
    />
  );
}
