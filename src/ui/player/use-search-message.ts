import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { VideoList } from '../../videos/use-video-list';
import { useVideoPlatform } from '../../videos/video-platform';
import { buildSearchPageUrl } from '../../videos/video-urls';
import type { LabeledAction } from '../components/labeled-action';
import { useOpenLink } from '../components/use-open-link';

const ICONS = {
  offline: WifiOff,
  unreachable: WifiOff,
  deferred: Search,
  limited: Hourglass,
  down: CloudOff,
  empty: SearchX,
};

export interface VideoMessage {
  icon: LucideIcon;
  title: string;
  detail?: string;
  action?: LabeledAction;
  secondaryActions: LabeledAction[];
}

/** Explains why `videoList` has no results. Returns `undefined` while it has or awaits some. */
export function useSearchMessage({
  query,
  videos,
  status,
  searchOnTap,
}: VideoList): VideoMessage | undefined {
  const { t } = useTranslation();
  const platform = useVideoPlatform();
  const openLink = useOpenLink();
  if (status === 'pending' || (status === 'success' && videos.length > 0)) {
    return undefined;
  }

  const state = status === 'success' ? 'empty' : status;
  const message = {
    icon: ICONS[state],
    title: t(`videos.search.${state}.title`),
    detail: t(`videos.search.${state}.detail`),
    secondaryActions: [],
  };
  if (state === 'offline') {
    return message;
  }
  if (state === 'deferred') {
    return { ...message, action: { label: t('videos.findVideos'), onPress: searchOnTap } };
  }
  const searchPageUrl = platform && buildSearchPageUrl(platform, query);
  return {
    ...message,
    action: { label: t('common.retry'), onPress: searchOnTap },
    secondaryActions: searchPageUrl
      ? [
          {
            label: t('videos.searchOnPlatform', { name: platform.name }),
            onPress: () => openLink(searchPageUrl),
          },
        ]
      : [],
  };
}
