import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import type { VideoRef } from '../../services/video-search';
import { buildWatchPageUrl } from '../../videos/video-urls';
import type { LabeledAction } from '../components/labeled-action';
import { useOpenLink } from '../components/use-open-link';

/** Returns a function that builds the "Open outside the app" action of a video. */
export function useWatchAction(): (video: VideoRef) => LabeledAction {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const openLink = useOpenLink();
  return ({ videoId }) => ({
    label: t('videos.openExternally'),
    onPress: () => openLink(buildWatchPageUrl(apiClient, videoId)),
  });
}
