import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import type { VideoRef } from '../../services/video-search';
import type { Playback } from '../../videos/use-playback';
import { buildPlayerPageUrl } from '../../videos/video-urls';
import { colors } from '../theme/colors';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/metrics';
import { PlaybackError } from './PlaybackError';

const ASPECT_RATIO = 16 / 9;
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;

interface PlayerFrameProps {
  playback: Playback;
  videos: VideoRef[];
  isFullScreen: boolean;
}

/** The video with its loading and error states. `isFullScreen` changes only styles, so it keeps playing. */
export function PlayerFrame({ playback, videos, isFullScreen }: PlayerFrameProps): ReactNode {
  const { t } = useTranslation();
  const { apiClient, VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const { video, status, hasError } = playback;
  const minHeight = Math.min(
    Math.min(width, MAX_CONTENT_WIDTH) / ASPECT_RATIO,
    height * MAX_WINDOW_HEIGHT_FRACTION,
  );

  return (
    <View
      testID="player-frame"
      style={[styles.frame, isFullScreen ? styles.fullScreen : [styles.inline, { minHeight }]]}
    >
      {isFocused && !hasError && (
        <View style={StyleSheet.absoluteFill}>
          <VideoPlayer
            key={video.videoId}
            pageUrl={buildPlayerPageUrl(apiClient, video.videoId)}
            onStatusChange={playback.handleStatusChange}
          />
        </View>
      )}
      {status !== 'ready' && (
        <View style={styles.overlay}>
          {video.thumbnailUrl !== '' && (
            <Image
              aria-hidden
              source={{ uri: video.thumbnailUrl }}
              blurRadius={hasError ? 12 : 0}
              style={[
                StyleSheet.absoluteFill,
                hasError ? styles.errorPoster : styles.loadingPoster,
              ]}
            />
          )}
          {hasError ? (
            <PlaybackError playback={playback} videos={videos} />
          ) : (
            <ActivityIndicator
              accessible
              // ActivityIndicator does not map aria-label to its native view.
              accessibilityLabel={t('videos.loadingVideo')}
              size="large"
              color={colors.primary}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.background },
  inline: { marginTop: spacing.md },
  fullScreen: { flex: 1 },
  overlay: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.background },
  loadingPoster: { opacity: 0.5 },
  errorPoster: { opacity: 0.2 },
});
