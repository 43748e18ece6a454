import { memo, useState, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- The initial scales with `size`, not the text size.
import { Image, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { Circle, G } from 'react-native-svg';

import type { SongSummary } from '../../songs/song';
import { colors } from '../theme/colors';
import { getArtworkGradient } from '../theme/get-artwork-gradient';
import { ROW_ARTWORK_SIZE } from '../theme/metrics';
import { fontFamilies } from '../theme/typography';
import { Gradient } from './Gradient';

const ARC_CENTER = { cx: 79, cy: 21 };
const ARC_RADII = [20, 35, 50, 65];
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

interface ArtworkProps {
  song: Pick<SongSummary, 'title' | 'artist' | 'artworkUrl'>;
  size?: number;
}

function getInitialLayout(size: number): TextStyle {
  return { left: size * 0.13, bottom: size * 0.07, fontSize: size * 0.4, lineHeight: size * 0.5 };
}

/** The song's image over generated artwork, which shows while the image is missing or loading. */
export const Artwork = memo(function ArtworkView({
  song: { title, artist, artworkUrl },
  size = ROW_ARTWORK_SIZE,
}: ArtworkProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  const [startColor, endColor] = getArtworkGradient(artist);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 4 }]}>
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
        style={[styles.initial, getInitialLayout(size)]}
      >
        {LETTER_OR_DIGIT.exec(title)?.[0].toUpperCase()}
      </Text>
      {artworkUrl && artworkUrl !== failedUrl ? (
        <Image
          testID="artwork-image"
          source={{ uri: artworkUrl }}
          onError={() => setFailedUrl(artworkUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  initial: {
    position: 'absolute',
    fontFamily: fontFamilies.extraBold,
    color: colors.onArtwork,
    includeFontPadding: false,
  },
});
