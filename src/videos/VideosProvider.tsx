import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { logError } from '../logging/logger';
import { createStoreContext } from '../services/create-store-context';
import { useIsForeground } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import { removeExpiredVideoCaches } from './video-cache';
import { getPlatformQueryOptions } from './video-platform';
import { type VideosState, createVideosStore } from './videos-store';

const videosContext = createStoreContext<VideosState>('videos');
export const useVideos = videosContext.useSelector;

export function VideosProvider({ children }: PropsWithChildren): ReactNode {
  const { keyValueStorage, videoSearch } = useServices();
  const queryClient = useQueryClient();
  const [store] = useState(() => createVideosStore(keyValueStorage));
  const isForeground = useIsForeground();

  useEffect(() => {
    store.getState().loadBlockedVideos();
  }, [store]);

  // `loadSongVideos` needs the platform's `maxAgeDays` for the first song that is opened.
  useEffect(() => {
    queryClient.prefetchQuery(getPlatformQueryOptions(videoSearch));
  }, [queryClient, videoSearch]);

  // Cleanup reads every entry, so it runs when the app leaves the foreground, not at launch.
  useEffect(() => {
    if (!isForeground) {
      removeExpiredVideoCaches(keyValueStorage).catch(logError);
    }
  }, [isForeground, keyValueStorage]);

  return <videosContext.Context value={store}>{children}</videosContext.Context>;
}
