import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useResolvedSong } from '../../catalog/use-saved-song';
import type { VideoRef } from '../../services/video-search';
import {
  finishVideo,
  listOtherIndexes,
  resumePlaylist,
  toggleOriginal,
  type PlaylistController,
  type PlaylistEntry,
} from '../../videos/playlist';
import { usePlayback, type PlayCounter } from '../../videos/use-playback';
import { useVideoList } from '../../videos/use-video-list';
import { getKaraokeSong } from '../../videos/video-source';
import { useIsModalPresented } from '../components/ModalQueueProvider';
import { SongList } from '../song/SongList';
import { MoreVideos } from './MoreVideos';
import { PlatformCredit } from './PlatformCredit';
import { PlayerControls } from './PlayerControls';
import { PlayerLayout } from './PlayerLayout';
import { AdjacentSongButton, RepeatButton } from './PlaylistButtons';
import { PlaylistRow } from './PlaylistRow';
import { PlaylistTabs, type PlaylistTab } from './PlaylistTabs';
import type { FullScreen } from './use-full-screen';
import { usePlaylistMessage } from './use-playlist-message';

interface PlaylistSongPlayerProps {
  entry: PlaylistEntry;
  controller: PlaylistController;
  fullScreen: FullScreen;
  playCounter: PlayCounter;
  /** Delays the search and the video. */
  isSuspended: boolean;
}

/** The Player's content for the current song of a playlist. */
export function PlaylistSongPlayer({
  entry,
  controller,
  fullScreen,
  playCounter,
  isSuspended,
}: PlaylistSongPlayerProps): ReactNode {
  const { state, updateState } = controller;
  const { isAutomatic, isOriginal, video: initialVideo } = state.current;
  const [selectedTab, selectTab] = useState<PlaylistTab>('songs');
  const showsSongs = selectedTab === 'songs';
  const source = { song: useResolvedSong(entry.song).song, isOriginal };
  const videoList = useVideoList(source, {
    isAutomatic: isAutomatic && showsSongs,
    isSearchOptional: showsSongs,
    isSuspended,
  });
  const playback = usePlayback(videoList, { initialVideo, playCounter, isSuspended });
  const message = usePlaylistMessage(controller, videoList, playback);

  // The next song waits for an open sheet, because it would discard the Folder Picker's input.
  const [endedVideo, setEndedVideo] = useState<VideoRef>();
  const isModalPresented = useIsModalPresented();
  useEffect(() => {
    if (endedVideo && !isModalPresented) {
      setEndedVideo(undefined);
      updateState(currentState => finishVideo(currentState, endedVideo));
    }
  }, [endedVideo, isModalPresented, updateState]);

  function playVideo(video: VideoRef): void {
    updateState(resumePlaylist);
    playback.playVideo(video);
  }

  const rowIndexes = useMemo(
    () => (showsSongs ? listOtherIndexes(state) : []),
    [showsSongs, state],
  );

  return (
    <PlayerLayout
      source={source}
      singerName={entry.singerName}
      fullScreen={fullScreen}
      playback={playback}
      message={message}
      onEnded={() => setEndedVideo(playback.video)}
      railControls={
        <>
          <AdjacentSongButton controller={controller} direction={-1} />
          <AdjacentSongButton controller={controller} direction={1} />
          <RepeatButton controller={controller} />
        </>
      }
    >
      <SongList
        contentKey={playback.video?.videoId ?? ''}
        data={rowIndexes}
        keyExtractor={String}
        renderItem={({ item }) => <PlaylistRow controller={controller} index={item} />}
        ListHeaderComponent={
          <>
            <PlayerControls
              video={playback.video}
              song={getKaraokeSong(source)}
              hasMessage={message !== undefined}
              controller={controller}
              onEnterFullScreen={fullScreen.enterFullScreen}
            />
            <PlaylistTabs controller={controller} selectedTab={selectedTab} onSelect={selectTab} />
          </>
        }
        ListFooterComponent={
          showsSongs ? (
            <PlatformCredit />
          ) : (
            <MoreVideos
              source={source}
              videoList={videoList}
              playback={{ ...playback, playVideo }}
              showsLabel={false}
              onToggleOriginal={() => updateState(toggleOriginal)}
            />
          )
        }
      />
    </PlayerLayout>
  );
}
