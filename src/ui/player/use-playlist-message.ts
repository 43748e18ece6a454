import { useNavigation } from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canSkipSong,
  restartPlaylist,
  skipSong,
  type PlaylistController,
} from '../../videos/playlist';
import type { Playback } from '../../videos/use-playback';
import type { VideoList } from '../../videos/use-video-list';
import { usePlayerMessage } from './use-player-message';
import type { VideoMessage } from './use-search-message';

const SKIP_MESSAGE_DURATION_MS = 2_000;

function hasNoPlayableVideo(videoList: VideoList, { status, nextVideo }: Playback): boolean {
  const areAllBlocked = status === 'unavailable' && !nextVideo;
  return videoList.status === 'success' && (videoList.videos.length === 0 || areAllBlocked);
}

/** Explains why no video plays, and skips a song without a playable video after saying so. */
export function usePlaylistMessage(
  { state, updateState }: PlaylistController,
  videoList: VideoList,
  playback: Playback,
): VideoMessage | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = usePlayerMessage(videoList, playback);
  const isSkipping =
    !playback.isSuspended && canSkipSong(state) && hasNoPlayableVideo(videoList, playback);

  useEffect(() => {
    if (!isSkipping) {
      return undefined;
    }
    const timer = setTimeout(() => updateState(skipSong), SKIP_MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSkipping, updateState]);

  if (state.isFinished) {
    return {
      icon: PartyPopper,
      title: t('videos.playlist.finished'),
      action: { label: t('videos.playlist.restart'), onPress: () => updateState(restartPlaylist) },
      secondaryActions: [{ label: t('videos.playlist.leave'), onPress: navigation.goBack }],
    };
  }
  if (message && isSkipping) {
    const { icon, title } = message;
    return { icon, title, detail: t('videos.playlist.skipping'), secondaryActions: [] };
  }
  return message;
}
