import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import type { VideoRef } from '../../services/video-search';
import type { Playback } from '../../videos/use-playback';
import { findPlayableVideo } from '../../videos/video-list';
import { buildWatchPageUrl } from '../../videos/video-urls';
import { useVideos } from '../../videos/VideosProvider';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { showToast } from '../components/show-toast';
import { TextButton } from '../components/TextButton';
import { useAnnouncement } from '../components/use-announcement';
import { colors } from '../theme/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/metrics';

interface PlaybackErrorProps {
  playback: Playback;
  /** The list from which the next video is offered. */
  videos: VideoRef[];
}

export function PlaybackError({
  playback: { video, status, playVideo },
  videos,
}: PlaybackErrorProps): ReactNode {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const nextVideo = useVideos(state =>
    findPlayableVideo(videos, state.blockedVideos, video.videoId),
  );
  const isBlocked = status === 'unavailable';
  const Icon = isBlocked ? VideoOff : WifiOff;
  const message = isBlocked ? t('videos.blocked') : t('videos.connectionTitle');
  useAnnouncement(message);

  function openWatchPage(): void {
    Linking.openURL(buildWatchPageUrl(apiClient, video.videoId)).catch(() =>
      showToast({ icon: ExternalLink, message: t('videos.openFailed') }),
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.iconRing}>
        <Icon size={24} color={colors.primary} />
      </View>
      <AppText role="alert" variant="title" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>
        {isBlocked && nextVideo && (
          <Button
            label={t('videos.nextVideo')}
            icon={SkipForward}
            isIconFilled
            onPress={() => playVideo(nextVideo)}
            style={styles.button}
          />
        )}
        {!isBlocked && (
          <Button
            label={t('common.retry')}
            icon={RotateCw}
            onPress={() => playVideo(video)}
            style={styles.button}
          />
        )}
        <TextButton label={t('videos.openExternally')} onPress={openWatchPage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  iconRing: {
    padding: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryContainer,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  button: { minHeight: MIN_TARGET_SIZE, borderRadius: radii.capsule },
});
