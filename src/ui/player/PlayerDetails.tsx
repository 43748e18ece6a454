import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../songs/song';
import type { Playback } from '../../videos/use-playback';
import type { VideoList } from '../../videos/use-video-list';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { Section } from '../components/Section';
import { useSavedVideoToggle } from '../favorites/use-saved-video-toggle';
import { spacing } from '../theme/metrics';
import { SaveVideoToggle } from './SaveVideoToggle';
import { VideoRows } from './VideoRows';

interface PlayerDetailsProps {
  playback: Playback;
  videoList: VideoList;
  song?: SongSummary;
  onEnterFullScreen: () => void;
}

export function PlayerDetails({
  playback: { video, hasError, playVideo },
  videoList,
  song,
  onEnterFullScreen,
}: PlayerDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { toggleSavedVideo, folderPicker } = useSavedVideoToggle(song);
  const otherVideos = videoList.videos.filter(({ videoId }) => videoId !== video.videoId);
  return (
    // A new `key` remounts the scroll view, so it returns to the top when another video starts.
    <ScreenScrollView key={video.videoId}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {video.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {video.channel}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('videos.fullScreen')}
          icon={Maximize}
          isDisabled={hasError}
          onPress={onEnterFullScreen}
          style={styles.fullScreenButton}
        />
        {song && (
          <SaveVideoToggle song={song} video={video} variant="button" onToggle={toggleSavedVideo} />
        )}
        {folderPicker}
      </View>
      {(otherVideos.length > 0 || videoList.status !== 'success') && (
        <Section title={t('videos.moreVideos')}>
          <VideoRows
            videoList={{ ...videoList, videos: otherVideos }}
            song={song}
            onSelectVideo={playVideo}
          />
        </Section>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, paddingHorizontal: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.md },
  fullScreenButton: { flexGrow: 8 },
});
