import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Gradient } from '../components/Gradient';
import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';

const MAX_SIZE = 280;
// The height of the header, the text and the buttons around the artwork.
const RESERVED_HEIGHT = 460;
const MIN_SIZE = 96;
const RING_RADII = [26, 37, 48, 59];

interface AdArtworkProps {
  icon: LucideIcon;
  gradient: readonly [string, string];
  imageUrl: string | null;
}

/** The ad's image over generated artwork, which shows while the image is missing or loading. */
export function AdArtwork({ icon: Icon, gradient, imageUrl }: AdArtworkProps): ReactNode {
  const { height } = useWindowDimensions();
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, height - RESERVED_HEIGHT));
  const [startColor, endColor] = gradient;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Gradient
        startColor={startColor}
        endColor={endColor}
        isDiagonal
        style={StyleSheet.absoluteFill}
      >
        {RING_RADII.map(radius => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={colors.onArtwork}
            fillOpacity={0.07}
          />
        ))}
      </Gradient>
      <View>
        <Icon size={size * 0.3} color={colors.onArtwork} strokeWidth={1.5} />
      </View>
      {imageUrl ? <Image source={{ uri: imageUrl }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
});
