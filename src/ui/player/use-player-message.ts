import CircleAlert from 'lucide-react-native/icons/circle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { Playback } from '../../videos/use-playback';
import type { VideoList } from '../../videos/use-video-list';
import { useSearchMessage, type VideoMessage } from './use-search-message';
import { useWatchAction } from './use-watch-action';

/** Explains why no video plays. Returns `undefined` while one plays or loads. */
export function usePlayerMessage(
  videoList: VideoList,
  { video, status, nextVideo, playVideo }: Playback,
): VideoMessage | undefined {
  const { t } = useTranslation();
  const buildWatchAction = useWatchAction();
  const searchMessage = useSearchMessage(videoList);
  if (!video) {
    return searchMessage;
  }
  const nextAction = nextVideo && {
    label: t('videos.nextVideo'),
    onPress: () => playVideo(nextVideo),
  };
  const retryAction = { label: t('common.retry'), onPress: () => playVideo(video) };

  switch (status) {
    case 'offline':
      return {
        icon: WifiOff,
        title: t('videos.search.offline.title'),
        detail: t('videos.playsWhenOnline'),
        secondaryActions: [],
      };
    case 'unavailable':
      return {
        icon: VideoOff,
        title: t('videos.blocked'),
        // A saved video can be the only one because the search was deferred or failed.
        action: nextAction ?? searchMessage?.action,
        detail: nextAction ? undefined : searchMessage?.detail,
        secondaryActions: [buildWatchAction(video)],
      };
    case 'failed':
      return {
        icon: CircleAlert,
        title: t('videos.loadFailed'),
        action: nextAction ?? retryAction,
        secondaryActions: [...(nextAction ? [retryAction] : []), buildWatchAction(video)],
      };
    default:
      return undefined;
  }
}
