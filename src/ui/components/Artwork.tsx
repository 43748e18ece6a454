import { memo, useState, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- The initial scales with `size`, not the text size.
import { Image, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { Circle, G } from 'react-native-svg';

import { getMainTitle, type Performer } from '../../songs/song';
import type { DisplayedSong } from '../../songs/song-display';
import { colors } from '../theme/colors';
import { getArtworkGradient } from '../theme/get-artwork-gradient';
import { ROW_ARTWORK_SIZE } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { fontFamilies } from '../theme/typography';
import { Gradient } from './Gradient';

const MIN_WIDTH_FOR_ARTWORK = 340;
const ARC_CENTER = { cx: 79, cy: 21 };
const ARC_RADII = [20, 35, 50, 65];
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

interface GeneratedArtworkProps {
  /** Selects the gradient. */
  artistKey: string;
  /** Its first letter or digit is drawn. */
  name: string;
  size: number;
  isRound?: boolean;
  children?: ReactNode;
}

function GeneratedArtwork({
  artistKey,
  name,
  size,
  isRound = false,
  children,
}: GeneratedArtworkProps): ReactNode {
  const [startColor, endColor] = getArtworkGradient(artistKey);
  const frameSize = { width: size, height: size, borderRadius: size / (isRound ? 2 : 4) };
  const initialSize = { fontSize: size * 0.4, lineHeight: size * 0.5 };
  const cornerPosition: TextStyle = {
    position: 'absolute',
    left: size * 0.13,
    bottom: size * 0.07,
  };
  return (
    <View aria-hidden style={[styles.frame, frameSize]}>
      <Gradient
        startColor={startColor}
        endColor={endColor}
        isDiagonal
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" stroke={colors.onArtwork} strokeOpacity={0.2} strokeWidth={2}>
          {ARC_RADII.map(radius => (
            <Circle key={radius} {...ARC_CENTER} r={radius} />
          ))}
        </G>
        <Circle {...ARC_CENTER} r={7} fill={colors.onArtwork} fillOpacity={0.6} />
      </Gradient>
      {/* Not SVG text, which loads the font file again for every draw on Android. */}
      <Text
        testID="artwork-initial"
        allowFontScaling={false}
        style={[styles.initial, initialSize, !isRound && cornerPosition]}
      >
        {LETTER_OR_DIGIT.exec(name)?.[0].toUpperCase()}
      </Text>
      {children}
    </View>
  );
}

interface ArtworkProps {
  song: Pick<DisplayedSong, 'title' | 'mainTitle' | 'artist' | 'performers' | 'artworkUrl'>;
  size?: number;
}

/** The song's image over generated artwork, which shows while the image is missing or loading. */
export const Artwork = memo(function ArtworkView({
  song,
  size = ROW_ARTWORK_SIZE,
}: ArtworkProps): ReactNode {
  const { artist, performers, artworkUrl } = song;
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <GeneratedArtwork
      artistKey={performers?.[0]?.id ?? artist}
      name={getMainTitle(song)}
      size={size}
    >
      {artworkUrl && artworkUrl !== failedUrl ? (
        <Image
          testID="artwork-image"
          source={{ uri: artworkUrl }}
          onError={() => setFailedUrl(artworkUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </GeneratedArtwork>
  );
});

export function PerformerArtwork({
  performer,
  size,
}: {
  performer: Performer;
  size: number;
}): ReactNode {
  return <GeneratedArtwork artistKey={performer.id} name={performer.name} size={size} isRound />;
}

/** Returns false on a narrow screen and at Large text on a phone, where the title needs the width. */
export function useShowsArtwork(): boolean {
  return useEffectiveWidth() >= MIN_WIDTH_FOR_ARTWORK;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: {
    fontFamily: fontFamilies.extraBold,
    color: colors.onArtwork,
    includeFontPadding: false,
  },
});
