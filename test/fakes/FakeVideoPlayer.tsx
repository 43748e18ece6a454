import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../../src/services/video-player';

/** Exposes its props, so that a test can read `pageUrl` and fire `statusChange`. */
export function FakeVideoPlayer(props: VideoPlayerProps): ReactNode {
  return <View testID="video-player" {...props} />;
}
