import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SongSummary } from '../../songs/song';
import { useVideoList } from '../../videos/use-video-list';
import { Section } from '../components/Section';
import { VideoRows } from './VideoRows';

export function SongVideoSection({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const videoList = useVideoList({ song });
  return (
    <Section title={t('videos.sectionTitle')}>
      <VideoRows
        videoList={videoList}
        song={song}
        onSelectVideo={video => navigation.navigate('Player', { source: { song }, video })}
      />
    </Section>
  );
}
