import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { MachineNumber } from './MachineNumber';
import { useBrandName } from './use-brand-name';

interface BrandedNumberProps {
  song: { brand: string; number: string };
  /** Puts the brand before the number instead of above it. */
  isInline?: boolean;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A number with its brand, for wherever the brand switch does not identify the machine. */
export function BrandedNumber({
  song,
  isInline = false,
  color,
  style,
}: BrandedNumberProps): ReactNode {
  const getBrandName = useBrandName();
  return (
    <View style={[isInline ? styles.inline : styles.stacked, style]}>
      <AppText variant="label" color="textSecondary">
        {getBrandName(song.brand)}
      </AppText>
      <MachineNumber number={song.number} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { alignItems: 'flex-end' },
});
