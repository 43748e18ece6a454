import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useServices } from '../../services/ServicesContext';
import type { Playback } from '../../videos/use-playback';
import { buildPlayerPageUrl } from '../../videos/video-urls';
import { colors } from '../theme/colors';
import { PlayerMessage } from './PlayerMessage';
import type { VideoMessage } from './use-search-message';

export interface PlayerFrameProps {
  playback: Playback;
  /** Replaces the video. */
  message?: VideoMessage;
  /** What `message` is about, where no header says so. */
  subject?: string;
  onEnded?: () => void;
  style: StyleProp<ViewStyle>;
}

/**
 * Platforms forbid anything in front of their player. The thumbnail and the spinner are therefore
 * behind it, and show through its page until that has loaded.
 */
export function PlayerFrame({
  playback,
  message,
  subject,
  onEnded,
  style,
}: PlayerFrameProps): ReactNode {
  const { t } = useTranslation();
  const { apiClient, VideoPlayer } = useServices();
  const { video, status, isSuspended, handleStatusChange } = playback;

  return (
    <View testID="player-frame" style={[styles.frame, style]}>
      {video?.thumbnailUrl && status !== 'ready' ? (
        <Image
          aria-hidden
          source={{ uri: video.thumbnailUrl }}
          blurRadius={message ? 12 : 0}
          style={[StyleSheet.absoluteFill, message ? styles.errorPoster : styles.loadingPoster]}
        />
      ) : null}
      {message && <PlayerMessage {...message} subject={subject} />}
      {!message && status === 'loading' && (
        <ActivityIndicator
          accessible
          // ActivityIndicator does not map aria-label to its native view.
          accessibilityLabel={t('videos.loadingVideo')}
          size="large"
          color={colors.primary}
        />
      )}
      {video && !message && !isSuspended && (
        <View style={StyleSheet.absoluteFill}>
          <VideoPlayer
            key={video.videoId}
            pageUrl={buildPlayerPageUrl(apiClient, video.videoId)}
            onStatusChange={handleStatusChange}
            onEnded={onEnded}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.background },
  loadingPoster: { opacity: 0.5 },
  errorPoster: { opacity: 0.2 },
});
