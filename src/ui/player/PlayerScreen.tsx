import type { ReactNode } from 'react';

import { useVideoPlayAds } from '../../ads/InterstitialProvider';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { SourcePlayer } from './SourcePlayer';
import { useFullScreen } from './use-full-screen';

/** Holds full screen and the count of plays, which persist when new params change the source. */
export function PlayerScreen({ navigation, route }: RootScreenProps<'Player'>): ReactNode {
  const { source, video } = route.params;
  const playCounter = useVideoPlayAds();
  const fullScreen = useFullScreen();

  function toggleOriginal(): void {
    if (source.song) {
      navigation.replaceParams({ source: { song: source.song, isOriginal: !source.isOriginal } });
    }
  }

  return (
    <Screen isFullScreen={fullScreen.isFullScreen}>
      <SourcePlayer
        key={[source.song?.id, source.isOriginal, source.query, video?.videoId].join()}
        source={source}
        initialVideo={video}
        fullScreen={fullScreen}
        playCounter={playCounter}
        onToggleOriginal={toggleOriginal}
      />
    </Screen>
  );
}
