import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import type { VideoList } from '../../videos/use-video-list';
import { AppText } from '../components/AppText';
import { Skeleton } from '../components/Skeleton';
import { TextButton } from '../components/TextButton';
import { useSavedVideoToggle } from '../favorites/use-saved-video-toggle';
import { colors } from '../theme/colors';
import { ROW_GAP, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { PlatformCredit } from './PlatformCredit';
import { useSearchMessage, type VideoMessage } from './use-search-message';
import { VideoRow, VideoRowSkeleton } from './VideoRow';

const SKELETON_ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

interface VideoRowsProps {
  videoList: VideoList;
  /** The song with which the videos can be saved. */
  song?: SongSummary;
  hiddenVideoId?: string;
  onSelectVideo: (video: VideoRef) => void;
}

/** The rows of `videoList`, followed by its loading, error or empty state. */
export function VideoRows({
  videoList,
  song,
  hiddenVideoId,
  onSelectVideo,
}: VideoRowsProps): ReactNode {
  const { videos, status } = videoList;
  const message = useSearchMessage(videoList);
  // The picker is outside the rows, which unmount when the connection drops.
  const { toggleSavedVideo, folderPicker } = useSavedVideoToggle(song);
  const titles = videos.map(video => video.title);
  return (
    <View style={styles.rows}>
      {videos
        .filter(video => video.videoId !== hiddenVideoId)
        .map(video => (
          <VideoRow
            key={video.videoId}
            video={video}
            listTitles={titles}
            song={song}
            onPress={() => onSelectVideo(video)}
            onToggleSaved={toggleSavedVideo}
          />
        ))}
      {status === 'pending' && (
        <Skeleton style={styles.rows}>
          {SKELETON_ROW_OPACITIES.map(opacity => (
            <VideoRowSkeleton key={opacity} opacity={opacity} />
          ))}
        </Skeleton>
      )}
      {message && <MessageRow {...message} />}
      {(videos.length > 0 || hiddenVideoId !== undefined) && <PlatformCredit />}
      {folderPicker}
    </View>
  );
}

function MessageRow({
  icon: Icon,
  title,
  detail,
  action,
  secondaryActions,
}: VideoMessage): ReactNode {
  const actions = action ? [action, ...secondaryActions] : secondaryActions;
  return (
    <View aria-live="polite" style={[surfaces.row, styles.message]}>
      <Icon size={20} color={colors.textSecondary} />
      <View style={styles.messageText}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <TextButton key={label} label={label} onPress={onPress} style={styles.action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: ROW_GAP },
  message: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  messageText: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginBottom: -spacing.md,
  },
  action: { flexShrink: 1, alignItems: 'flex-start', paddingHorizontal: 0 },
});
