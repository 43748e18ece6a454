import ExternalLink from 'lucide-react-native/icons/external-link';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoRef } from '../../services/video-search';
import type { SongSummary } from '../../songs/song';
import type { PlaylistController } from '../../videos/playlist';
import { useVideoPlatform } from '../../videos/video-platform';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton, RoundButton } from '../components/IconButton';
import { useSavedVideoToggle } from '../favorites/use-saved-video-toggle';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { AdjacentSongButton, RepeatButton } from './PlaylistButtons';
import { SaveVideoToggle } from './SaveVideoToggle';
import { useWatchAction } from './use-watch-action';

const MIN_WIDTH_FOR_LABEL_IN_PLAYLIST = 360;

interface PlayerControlsProps {
  /** Undefined while a song of a playlist has no video. */
  video: VideoRef | undefined;
  /** The song with which `video` can be saved. */
  song?: SongSummary;
  /** The frame shows a message and its own actions instead of the video. */
  hasMessage: boolean;
  /** Adds Repeat, Previous and Next. */
  controller?: PlaylistController;
  onEnterFullScreen: () => void;
}

/** The video's title, and a row of controls on both sides of Full screen. */
export function PlayerControls({
  video,
  song,
  hasMessage,
  controller,
  onEnterFullScreen,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  const platform = useVideoPlatform();
  const buildWatchAction = useWatchAction();
  const { toggleSavedVideo, folderPicker } = useSavedVideoToggle(song);
  const isNarrow = useEffectiveWidth() < MIN_WIDTH_FOR_LABEL_IN_PLAYLIST;
  const fullScreenAction = {
    icon: Maximize,
    label: t('videos.fullScreen'),
    onPress: onEnterFullScreen,
  };
  const watchButton = video && !hasMessage && (
    <IconButton icon={ExternalLink} color="textSecondary" {...buildWatchAction(video)} />
  );
  // A constant height keeps Next under the thumb from one song to the next.
  const numberOfLines = controller && 1;

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            color={video ? 'textPrimary' : 'textSecondary'}
            numberOfLines={numberOfLines}
            ellipsizeMode="middle"
          >
            {video?.title ?? t(hasMessage ? 'videos.playlist.noVideo' : 'videos.loadingVideo')}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
            {[video?.channel, platform?.name].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {controller && watchButton}
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          {controller ? (
            <>
              <RepeatButton controller={controller} />
              <AdjacentSongButton controller={controller} direction={-1} />
            </>
          ) : (
            watchButton
          )}
        </View>
        {controller && isNarrow ? (
          <RoundButton {...fullScreenAction} />
        ) : (
          <Button
            {...fullScreenAction}
            isDisabled={hasMessage && !controller}
            style={styles.fullScreenButton}
          />
        )}
        <View style={styles.side}>
          {controller && <AdjacentSongButton controller={controller} direction={1} />}
          <View style={styles.toggle}>
            {song && video && (
              <SaveVideoToggle song={song} video={video} onToggle={toggleSavedVideo} />
            )}
          </View>
        </View>
      </View>
      {folderPicker}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, gap: 2, paddingHorizontal: 6 },
  controls: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.md },
  side: {
    flex: 1,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  toggle: { width: MIN_TARGET_SIZE },
  fullScreenButton: { flexShrink: 1, paddingHorizontal: spacing.lg, borderRadius: radii.capsule },
});
