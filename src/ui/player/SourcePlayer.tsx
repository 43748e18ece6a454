import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { VideoRef } from '../../services/video-search';
import { usePlayback, type PlayCounter } from '../../videos/use-playback';
import { useVideoList } from '../../videos/use-video-list';
import { getKaraokeSong, type VideoSource } from '../../videos/video-source';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { MoreVideos } from './MoreVideos';
import { PlayerControls } from './PlayerControls';
import { PlayerLayout } from './PlayerLayout';
import type { FullScreen } from './use-full-screen';
import { usePlayerMessage } from './use-player-message';

interface SourcePlayerProps {
  source: VideoSource;
  /** Without it, the first saved video or else the best playable result plays. */
  initialVideo?: VideoRef;
  fullScreen: FullScreen;
  playCounter: PlayCounter;
  onToggleOriginal: () => void;
}

/** The Player's content for one `source`. */
export function SourcePlayer({
  source,
  initialVideo,
  fullScreen,
  playCounter,
  onToggleOriginal,
}: SourcePlayerProps): ReactNode {
  const isSuspended = !useIsFocused();
  const videoList = useVideoList(source, { isAutomatic: initialVideo !== undefined });
  const playback = usePlayback(videoList, { initialVideo, playCounter, isSuspended });
  const message = usePlayerMessage(videoList, playback);

  return (
    <PlayerLayout source={source} fullScreen={fullScreen} playback={playback} message={message}>
      {/* A new `key` remounts the scroll view, which returns to the top for another video. */}
      <ScreenScrollView key={playback.video?.videoId}>
        {playback.video && (
          <PlayerControls
            video={playback.video}
            song={getKaraokeSong(source)}
            hasMessage={message !== undefined}
            onEnterFullScreen={fullScreen.enterFullScreen}
          />
        )}
        <MoreVideos
          source={source}
          videoList={videoList}
          playback={playback}
          onToggleOriginal={onToggleOriginal}
        />
      </ScreenScrollView>
    </PlayerLayout>
  );
}
