import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { logError } from '../logging/logger';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from '../services/use-is-foreground';
import { removeExpiredVideoCaches } from './video-cache';
import { VideosContext } from './videos-context';
import { createVideosStore } from './videos-store';

export function VideosProvider({ children }: PropsWithChildren): ReactNode {
  const { keyValueStorage } = useServices();
  const [store] = useState(() => createVideosStore(keyValueStorage));
  const isForeground = useIsForeground();

  useEffect(() => {
    store.getState().loadBlockedVideos();
  }, [store]);

  // Cleanup reads every entry, so it runs when the app leaves the foreground, not at launch.
  useEffect(() => {
    if (!isForeground) {
      removeExpiredVideoCaches(keyValueStorage).catch(logError);
    }
  }, [isForeground, keyValueStorage]);

  return <VideosContext value={store}>{children}</VideosContext>;
}
