import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { VideoRef } from '../../services/video-search';
import { Gradient } from '../components/Gradient';
import { colors } from '../theme/colors';
import { getArtworkGradient } from '../theme/get-artwork-gradient';
import { radii, spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

const REGULAR_SIZE = { width: 104, height: 58 };
const COMPACT_SIZE = { width: 72, height: 58 };
const MIN_WIDTH_FOR_REGULAR_SIZE = 290;

export function useThumbnailSize(): { width: number; height: number } {
  return useEffectiveWidth() < MIN_WIDTH_FOR_REGULAR_SIZE ? COMPACT_SIZE : REGULAR_SIZE;
}

interface VideoThumbnailProps {
  video: VideoRef;
  isBlocked: boolean;
}

/** The video's image over a gradient, which shows while the image is missing or loading. */
export function VideoThumbnail({ video, isBlocked }: VideoThumbnailProps): ReactNode {
  const size = useThumbnailSize();
  if (isBlocked) {
    return (
      <View aria-hidden style={[styles.frame, size]}>
        <VideoOff size={22} color={colors.textSecondary} />
      </View>
    );
  }
  const [startColor, endColor] = getArtworkGradient(video.channel);
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Gradient
        startColor={startColor}
        endColor={endColor}
        isDiagonal
        style={StyleSheet.absoluteFill}
      />
      {video.thumbnailUrl !== '' && (
        <Image source={{ uri: video.thumbnailUrl }} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.playBadge}>
        <Play size={12} color={colors.onArtwork} fill={colors.onArtwork} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.artwork,
    backgroundColor: colors.surfaceRow,
  },
  playBadge: {
    padding: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceTranslucent,
  },
});
