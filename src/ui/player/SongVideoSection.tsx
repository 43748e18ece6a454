import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useVideoList } from '../../videos/use-video-list';
import type { VideoSong } from '../../videos/video-source';
import { SectionLabel } from '../components/SectionLabel';
import { TextButton } from '../components/TextButton';
import { VideoRows } from './VideoRows';

export function SongVideoSection({ song }: { song: VideoSong }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel text={t('videos.sectionTitle')}>
        <TextButton
          label={t('videos.listenToOriginal')}
          onPress={() => navigation.navigate('Player', { source: { song, isOriginal: true } })}
        />
      </SectionLabel>
      <SongVideoRows key={song.id} song={song} />
    </>
  );
}

function SongVideoRows({ song }: { song: VideoSong }): ReactNode {
  const navigation = useNavigation();
  const videoList = useVideoList({ song }, { isAutomatic: true });
  return (
    <VideoRows
      videoList={videoList}
      song={song}
      onSelectVideo={video => navigation.navigate('Player', { source: { song }, video })}
    />
  );
}
