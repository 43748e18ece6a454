import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFavorite } from '../../favorites/FavoritesProvider';
import { getReadableArtist } from '../../songs/readable-names';
import { getMainTitle } from '../../songs/song';
import type { VideoSource } from '../../videos/video-source';
import { BrandedNumber } from '../components/BrandedNumber';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { useIsLandscape } from '../components/use-is-landscape';
import { formatChangedKey } from '../favorites/format-text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { PaneWidthContext } from '../theme/TextScaleProvider';
import { FullScreenRail } from './FullScreenRail';
import { PlayerFrame, type PlayerFrameProps } from './PlayerFrame';
import type { FullScreen } from './use-full-screen';

const ASPECT_RATIO = 16 / 9;
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;
// Holds the five controls of a playlist.
const MIN_PANE_WIDTH = 300;

interface PlayerLayoutProps extends Omit<PlayerFrameProps, 'subject' | 'style'> {
  source: VideoSource;
  /** Replaces the user's key in the header, because that would mislead another singer. */
  singerName?: string;
  fullScreen: FullScreen;
  /** Follow the exit control in full screen. */
  railControls?: ReactNode;
  /** The scrolling details, under or beside the video. */
  children: ReactNode;
}

/** The header, the video and its details. A rotation changes only styles, so the video plays on. */
export function PlayerLayout({
  source: { song, query },
  singerName,
  fullScreen: { isFullScreen, exitFullScreen },
  railControls,
  children,
  ...frameProps
}: PlayerLayoutProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const favorite = useFavorite(singerName === undefined ? song : undefined);
  const title = song ? getMainTitle(song) : query;
  const keyLabel = formatChangedKey(t, favorite?.keyOffset);

  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const contentWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH);
  const paneWidth = isLandscape ? Math.max(contentWidth / 2, MIN_PANE_WIDTH) : undefined;
  const inlineLayout = isLandscape ? sideBySideLayout : stackedLayout;
  const layout = isFullScreen ? fullScreenLayout : inlineLayout;
  const minHeight = Math.min(contentWidth / ASPECT_RATIO, height * MAX_WINDOW_HEIGHT_FRACTION);

  return (
    <>
      {!isFullScreen && (
        <CapsuleHeader
          title={title}
          subtitle={song && getReadableArtist(song, i18n.language)}
          subtitleSuffix={singerName ?? keyLabel}
          onBack={navigation.goBack}
        >
          {song && <BrandedNumber song={song} style={styles.number} />}
        </CapsuleHeader>
      )}
      <View style={layout.body}>
        {isFullScreen && (
          <FullScreenRail keyLabel={keyLabel} onExit={exitFullScreen}>
            {railControls}
          </FullScreenRail>
        )}
        <PlayerFrame
          {...frameProps}
          subject={isFullScreen ? title : undefined}
          style={[layout.frame, { minHeight }]}
        />
        {/* The details stay mounted, so that a rotation does not discard an open Folder Picker. */}
        <View aria-hidden={isFullScreen} style={[layout.details, { width: paneWidth }]}>
          <PaneWidthContext value={paneWidth}>{children}</PaneWidthContext>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  number: { paddingLeft: spacing.xs, paddingRight: spacing.md },
});

const stackedLayout = StyleSheet.create({
  body: { flex: 1 },
  frame: { maxHeight: '70%', marginTop: spacing.md },
  details: { flex: 1 },
});

const sideBySideLayout = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  frame: {
    flex: 1,
    alignSelf: 'flex-start',
    marginTop: spacing.md,
    marginLeft: SCREEN_MARGIN,
    maxHeight: '90%',
  },
  details: {},
});

const fullScreenLayout = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  frame: { flex: 1 },
  details: { position: 'absolute', left: 0, right: 0, height: 0, overflow: 'hidden' },
});
