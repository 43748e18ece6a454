import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useVideoList } from '../../videos/use-video-list';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { TextButton } from '../components/TextButton';
import type { RootScreenProps } from '../navigation/routes';
import { useSearchMessage } from './use-search-message';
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
  const videoList = useVideoList({ query }, { isAutomatic: false });
  const message = useSearchMessage(videoList);

  if (message) {
    const isEmpty = videoList.status === 'success';
    const editAction = { label: t('videos.editSearch'), onPress: navigation.goBack };
    return (
      <EmptyState
        icon={message.icon}
        title={message.title}
        message={isEmpty ? t('videos.editSearchHint') : message.detail}
        action={isEmpty ? editAction : message.action}
      >
        {message.secondaryActions.map(action => (
          <TextButton key={action.label} {...action} />
        ))}
      </EmptyState>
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
