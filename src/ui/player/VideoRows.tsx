import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import type { VideoList } from '../../videos/use-video-list';
import { Notice } from '../components/Notice';
import { Skeleton } from '../components/Skeleton';
import { useSavedVideoToggle } from '../favorites/use-saved-video-toggle';
import { ROW_GAP } from '../theme/metrics';
import { VideoRow, VideoRowSkeleton } from './VideoRow';

const SKELETON_ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

interface VideoRowsProps {
  videoList: VideoList;
  song?: SongSummary;
  onSelectVideo: (video: VideoRef) => void;
}

/** The rows of `videoList`, followed by its loading, error or empty state. */
export function VideoRows({ videoList, song, onSelectVideo }: VideoRowsProps): ReactNode {
  const { t } = useTranslation();
  const { videos, status, loadResults } = videoList;
  // The picker is outside the rows, which unmount when the connection drops.
  const { toggleSavedVideo, folderPicker } = useSavedVideoToggle(song);
  return (
    <View style={styles.rows}>
      {videos.map(video => (
        <VideoRow
          key={video.videoId}
          video={video}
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
      {status === 'error' && (
        <Notice
          icon={WifiOff}
          message={t('videos.connectionTitle')}
          action={{ label: t('common.retry'), onPress: loadResults }}
        />
      )}
      {status === 'success' && videos.length === 0 && (
        <Notice icon={SearchX} message={t('videos.emptyTitle')} />
      )}
      {folderPicker}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: ROW_GAP },
});
