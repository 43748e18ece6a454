import { memo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Circle, G, Text as SvgText } from 'react-native-svg';

import type { SongSummary } from '../../catalog/song';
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
        <SvgText
          x={13}
          y={82}
          fontSize={40}
          fontFamily={fontFamilies.extraBold}
          // On iOS, SVG text selects the face by weight, which defaults to 400.
          fontWeight="800"
          fill={colors.onArtwork}
        >
          {LETTER_OR_DIGIT.exec(title)?.[0].toUpperCase()}
        </SvgText>
      </Gradient>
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
});
