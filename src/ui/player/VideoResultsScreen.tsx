import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useVideoList } from '../../videos/use-video-list';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import type { RootScreenProps } from '../navigation/routes';
import { VideoRows } from './VideoRows';

export function VideoResultsScreen({
  navigation,
  route,
}: RootScreenProps<'VideoResults'>): ReactNode {
  const { t } = useTranslation();
  const { query } = route.params;
  return (
    <Screen>
      <CapsuleHeader title={query} subtitle={t('videos.sectionTitle')} onBack={navigation.goBack} />
      <VideoResults query={query} />
    </Screen>
  );
}

function VideoResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const videoList = useVideoList({ query });

  if (videoList.status === 'error') {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('videos.connectionTitle')}
        message={t('videos.connectionMessage')}
        action={{ label: t('common.retry'), onPress: videoList.loadResults }}
      />
    );
  }
  if (videoList.status === 'success' && videoList.videos.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('videos.emptyTitle')}
        message={t('videos.emptyMessage')}
        action={{ label: t('videos.editSearch'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <ScreenScrollView>
      <VideoRows
        videoList={videoList}
        onSelectVideo={video => navigation.navigate('Player', { source: { query }, video })}
      />
    </ScreenScrollView>
  );
}
