import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../components/Gradient';
import { HighlightedText } from '../components/HighlightedText';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import type { ListAppearance } from './list-appearance';

export const TILE_HEIGHT = 80;
const RING_SIZES = [116, 84, 52];
/** The distance of the icon's center from the right and bottom edges. */
const ICON_CENTER = { right: 30, bottom: 28 };
const ICON_SIZE = 24;
const MIN_WIDTH_FOR_NAME_BESIDE_ICON = 290;

interface BrowseTileProps extends ListAppearance {
  name: string;
  onPress: () => void;
}

function getCenteredFrame(size: number) {
  const { right, bottom } = ICON_CENTER;
  return { width: size, height: size, right: right - size / 2, bottom: bottom - size / 2 };
}

export function BrowseTile({ name, icon: Icon, gradient, onPress }: BrowseTileProps): ReactNode {
  const [lightColor, darkColor] = gradient;
  const isNameBesideIcon = useEffectiveWidth() >= MIN_WIDTH_FOR_NAME_BESIDE_ICON;
  return (
    <Touchable
      testID="browse-tile"
      aria-label={name}
      onPress={onPress}
      style={[
        styles.tile,
        isNameBesideIcon ? styles.nameBesideIcon : styles.nameAboveIcon,
        { backgroundColor: darkColor },
      ]}
    >
      <Gradient
        startColor={lightColor}
        endColor={lightColor}
        startOpacity={0}
        endOpacity={0.5}
        isDiagonal
        style={StyleSheet.absoluteFill}
      />
      {RING_SIZES.map(size => (
        <View key={size} style={[styles.ring, getCenteredFrame(size)]} />
      ))}
      <View style={[styles.icon, getCenteredFrame(ICON_SIZE)]}>
        <Icon size={ICON_SIZE} color={colors.onArtwork} />
      </View>
      <HighlightedText text={name} variant="title" color="onArtwork" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    padding: spacing.md,
    paddingLeft: 14,
    borderRadius: radii.row,
    overflow: 'hidden',
  },
  nameBesideIcon: { paddingRight: ICON_CENTER.right + ICON_SIZE / 2 },
  nameAboveIcon: { paddingRight: spacing.sm, paddingBottom: ICON_CENTER.bottom + ICON_SIZE / 2 },
  ring: { position: 'absolute', borderRadius: radii.capsule, backgroundColor: colors.surfaceRow },
  icon: { position: 'absolute' },
});
