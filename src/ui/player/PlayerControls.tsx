import ExternalLink from 'lucide-react-native/icons/external-link';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import { useVideoPlatform } from '../../videos/video-platform';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { useSavedVideoToggle } from '../favorites/use-saved-video-toggle';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/metrics';
import { SaveVideoToggle } from './SaveVideoToggle';
import { useWatchAction } from './use-playback-message';

interface PlayerControlsProps {
  video: VideoRef;
  /** The song with which `video` can be saved. */
  song?: SongSummary;
  /** The frame shows an error and its own actions instead of the video. */
  hasError: boolean;
  onEnterFullScreen: () => void;
}

/** The video's title, and a row of controls on both sides of Full screen. */
export function PlayerControls({
  video,
  song,
  hasError,
  onEnterFullScreen,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const platform = useVideoPlatform();
  const buildWatchAction = useWatchAction();
  const { toggleSavedVideo, folderPicker } = useSavedVideoToggle(song);
  return (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {video.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {[video.channel, platform?.name].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          {!hasError && (
            <IconButton icon={ExternalLink} color="textSecondary" {...buildWatchAction(video)} />
          )}
        </View>
        <Button
          label={t('videos.fullScreen')}
          icon={Maximize}
          isDisabled={hasError}
          onPress={onEnterFullScreen}
          style={styles.fullScreenButton}
        />
        <View style={styles.side}>
          {song && <SaveVideoToggle song={song} video={video} onToggle={toggleSavedVideo} />}
        </View>
      </View>
      {folderPicker}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, paddingHorizontal: 6 },
  controls: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.md },
  side: {
    flex: 1,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
  fullScreenButton: { flexShrink: 1, paddingHorizontal: spacing.lg, borderRadius: radii.capsule },
});
