import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFavorite } from '../../favorites/FavoritesProvider';
import type { VideoRef } from '../../services/video-search';
import { getMainTitle } from '../../songs/song';
import { formatArtist } from '../../songs/song-display';
import { usePlayback, type PlayCounter } from '../../videos/use-playback';
import { useVideoList } from '../../videos/use-video-list';
import { getKaraokeSong, type VideoSource } from '../../videos/video-source';
import { BrandedNumber } from '../components/BrandedNumber';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { formatKeyOffset } from '../favorites/format-text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { FullScreenRail } from './FullScreenRail';
import { MoreVideos } from './MoreVideos';
import { PlayerControls } from './PlayerControls';
import { PlayerFrame } from './PlayerFrame';
import type { FullScreen } from './use-full-screen';
import { usePlaybackMessage } from './use-playback-message';
import { useSearchMessage } from './use-search-message';

const ASPECT_RATIO = 16 / 9;
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;

interface SourcePlayerProps {
  source: VideoSource;
  /** Without it, the first saved video or else the best playable result plays. */
  initialVideo?: VideoRef;
  fullScreen: FullScreen;
  playCounter: PlayCounter;
  onChangeSource: (source: VideoSource) => void;
}

/** The Player's content for one `source`. A rotation changes only styles, so the video plays on. */
export function SourcePlayer({
  source,
  initialVideo,
  fullScreen: { isFullScreen, enterFullScreen, exitFullScreen },
  playCounter,
  onChangeSource,
}: SourcePlayerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { song, query } = source;
  const videoList = useVideoList(source, { isAutomatic: initialVideo !== undefined });
  const playback = usePlayback(videoList, initialVideo, playCounter);
  const searchMessage = useSearchMessage(videoList);
  const playbackMessage = usePlaybackMessage(playback);
  const message = playback.video ? playbackMessage : searchMessage;
  const keyOffset = useFavorite(song)?.keyOffset;
  const keyLabel = keyOffset ? formatKeyOffset(t, keyOffset) : undefined;

  const { width, height } = useWindowDimensions();
  const inlineLayout = width > height ? sideBySideLayout : stackedLayout;
  const layout = isFullScreen ? fullScreenLayout : inlineLayout;
  const minHeight = Math.min(
    Math.min(width, MAX_CONTENT_WIDTH) / ASPECT_RATIO,
    height * MAX_WINDOW_HEIGHT_FRACTION,
  );

  return (
    <>
      {!isFullScreen && (
        <CapsuleHeader
          title={song ? getMainTitle(song) : query}
          subtitle={song && formatArtist(song)}
          subtitleSuffix={keyLabel}
          onBack={navigation.goBack}
        >
          {song && <BrandedNumber song={song} style={styles.number} />}
        </CapsuleHeader>
      )}
      <View style={layout.body}>
        {isFullScreen && <FullScreenRail keyLabel={keyLabel} onExit={exitFullScreen} />}
        <PlayerFrame playback={playback} message={message} style={[layout.frame, { minHeight }]} />
        {/* The details stay mounted, so that a rotation does not discard an open Folder Picker. */}
        <View aria-hidden={isFullScreen} style={layout.details}>
          {/* A new `key` remounts the scroll view, which returns to the top for another video. */}
          <ScreenScrollView key={playback.video?.videoId}>
            {playback.video && (
              <PlayerControls
                video={playback.video}
                song={getKaraokeSong(source)}
                hasError={message !== undefined}
                onEnterFullScreen={enterFullScreen}
              />
            )}
            <MoreVideos
              source={source}
              videoList={videoList}
              playback={playback}
              onChangeSource={onChangeSource}
            />
          </ScreenScrollView>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  number: { paddingLeft: spacing.xs, paddingRight: spacing.md },
});

const stackedLayout = StyleSheet.create({
  body: { flex: 1 },
  frame: { marginTop: spacing.md },
  details: { flex: 1 },
});

const sideBySideLayout = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  frame: { flex: 1, alignSelf: 'flex-start', marginTop: spacing.md, marginLeft: SCREEN_MARGIN },
  details: { flex: 1 },
});

const fullScreenLayout = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  frame: { flex: 1 },
  details: { position: 'absolute', left: 0, right: 0, height: 0, overflow: 'hidden' },
});
