import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useResolvedSong } from '../../catalog/use-saved-song';
import {
  finishVideo,
  listOtherIndexes,
  toggleOriginal,
  type PlaylistController,
  type PlaylistEntry,
} from '../../videos/playlist';
import { usePlayback, type PlayCounter } from '../../videos/use-playback';
import { useVideoList } from '../../videos/use-video-list';
import { getKaraokeSong } from '../../videos/video-source';
import { SegmentedControl } from '../components/SegmentedControl';
import { SongList } from '../song/SongList';
import { spacing } from '../theme/metrics';
import { MoreVideos } from './MoreVideos';
import { PlatformCredit } from './PlatformCredit';
import { PlayerControls } from './PlayerControls';
import { PlayerLayout } from './PlayerLayout';
import { AdjacentSongButton, RepeatButton } from './PlaylistButtons';
import { PlaylistRow } from './PlaylistRow';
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
  const { t } = useTranslation();
  const { playlist, state, updateState } = controller;
  const { index, isAutomatic, isOriginal, video: initialVideo } = state.current;
  const [selectedList, selectList] = useState<'songs' | 'videos'>('songs');
  const showsSongs = selectedList === 'songs';
  const source = { song: useResolvedSong(entry.song).song, isOriginal };
  const videoList = useVideoList(source, {
    isAutomatic: isAutomatic && showsSongs,
    isSearchOptional: showsSongs,
    isSuspended,
  });
  const playback = usePlayback(videoList, { initialVideo, playCounter, isSuspended });
  const message = usePlaylistMessage(controller, videoList, playback);
  const rowIndexes = useMemo(
    () => (showsSongs ? listOtherIndexes(state) : []),
    [showsSongs, state],
  );
  const position = t('videos.playlist.position', { position: index + 1, total: state.songCount });

  return (
    <PlayerLayout
      source={source}
      singerName={entry.singerName}
      fullScreen={fullScreen}
      playback={playback}
      message={message}
      onEnded={() => updateState(currentState => finishVideo(currentState, playback.video))}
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
            <SegmentedControl
              label={t('videos.playlist.lists')}
              options={[
                { value: 'songs', label: `${playlist.name} · ${position}` },
                { value: 'videos', label: t('videos.moreVideos') },
              ]}
              selectedValue={selectedList}
              onSelect={selectList}
              style={styles.lists}
            />
          </>
        }
        ListFooterComponent={
          showsSongs ? (
            <PlatformCredit />
          ) : (
            <MoreVideos
              source={source}
              videoList={videoList}
              playback={playback}
              onToggleOriginal={() => updateState(toggleOriginal)}
            />
          )
        }
      />
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  lists: { marginBottom: spacing.sm },
});
