import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVideoPlayAds } from '../../ads/InterstitialProvider';
import { usePlayback } from '../../videos/use-playback';
import { useVideoList } from '../../videos/use-video-list';
import { BrandedNumber } from '../components/BrandedNumber';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme/metrics';
import { FullScreenHeader } from './FullScreenHeader';
import { PlayerDetails } from './PlayerDetails';
import { PlayerFrame } from './PlayerFrame';
import { useFullScreen } from './use-full-screen';

export function PlayerScreen({ navigation, route }: RootScreenProps<'Player'>): ReactNode {
  const { source, video: initialVideo } = route.params;
  const { song, query } = source;
  const { recordPlay } = useVideoPlayAds();
  const playback = usePlayback(initialVideo, recordPlay);
  const videoList = useVideoList(source);
  const { isFullScreen, enterFullScreen, exitFullScreen } = useFullScreen();

  return (
    <Screen isFullScreen={isFullScreen}>
      {!isFullScreen && (
        <CapsuleHeader
          title={song?.title ?? query}
          subtitle={song?.artist}
          onBack={navigation.goBack}
        >
          {song && <BrandedNumber song={song} style={styles.number} />}
        </CapsuleHeader>
      )}
      <PlayerFrame playback={playback} videos={videoList.videos} isFullScreen={isFullScreen} />
      {/* The details stay mounted, so that a rotation does not discard an open Folder Picker. */}
      <View aria-hidden={isFullScreen} style={isFullScreen ? styles.hiddenDetails : styles.details}>
        <PlayerDetails
          playback={playback}
          videoList={videoList}
          song={song}
          onEnterFullScreen={enterFullScreen}
        />
      </View>
      {isFullScreen && <FullScreenHeader source={source} onExit={exitFullScreen} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: { paddingLeft: spacing.xs, paddingRight: spacing.md },
  details: { flex: 1 },
  hiddenDetails: { height: 0, overflow: 'hidden' },
});
