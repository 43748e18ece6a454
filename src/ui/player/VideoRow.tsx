import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import { splitTitle } from '../../videos/video-list';
import { useVideos } from '../../videos/VideosProvider';
import { AppText } from '../components/AppText';
import { SkeletonBlock } from '../components/Skeleton';
import { Touchable } from '../components/Touchable';
import { radii, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { SaveVideoToggle } from './SaveVideoToggle';
import { useThumbnailSize, VideoThumbnail } from './VideoThumbnail';

interface VideoRowProps {
  video: VideoRef;
  /** The titles of the list, from which this row's title must be distinguishable. */
  listTitles: string[];
  /** The song with which `video` can be saved. */
  song?: SongSummary;
  onPress: () => void;
  onToggleSaved: (video: VideoRef) => void;
}

export function VideoRow({
  video,
  listTitles,
  song,
  onPress,
  onToggleSaved,
}: VideoRowProps): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useVideos(state => state.blockedVideos.has(video.videoId));
  const subtitle = isBlocked ? t('videos.blocked') : video.channel;
  const { start, ending } = splitTitle(video.title, listTitles);
  return (
    <View testID="video-row" style={[surfaces.row, styles.row, !song && styles.rowWithoutToggle]}>
      <Touchable
        aria-label={`${video.title}, ${subtitle}`}
        onPress={onPress}
        style={styles.content}
      >
        <VideoThumbnail video={video} isBlocked={isBlocked} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={ending ? 2 : 3}>
            {start}
          </AppText>
          {ending !== '' && <AppText variant="bodyStrong">{ending}</AppText>}
          {subtitle !== '' && (
            <AppText variant="caption" color={isBlocked ? 'error' : 'textSecondary'}>
              {subtitle}
            </AppText>
          )}
        </View>
      </Touchable>
      {song && <SaveVideoToggle song={song} video={video} onToggle={onToggleSaved} />}
    </View>
  );
}

export function VideoRowSkeleton({ opacity }: { opacity: number }): ReactNode {
  const thumbnailSize = useThumbnailSize();
  return (
    <View style={[surfaces.row, styles.row, { opacity }]}>
      <View style={styles.content}>
        <SkeletonBlock {...thumbnailSize} radius={radii.artwork} />
        <View style={[styles.text, styles.skeletonText]}>
          <SkeletonBlock width="75%" height={14} color="outlineStrong" />
          <SkeletonBlock width="40%" height={10} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.xs },
  rowWithoutToggle: { paddingRight: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  skeletonText: { gap: spacing.sm },
});
