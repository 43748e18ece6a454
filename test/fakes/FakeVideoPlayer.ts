import { createElement, type ReactNode } from 'react';

import type { VideoPlayerProps } from '../../src/services/video-player';

/**
 * Exposes its props, so that a test can read `pageUrl` and fire `statusChange`. It names its host
 * component, because logic tests load this file without React Native.
 */
export function FakeVideoPlayer(props: VideoPlayerProps): ReactNode {
  return createElement('View', { testID: 'video-player', ...props });
}
