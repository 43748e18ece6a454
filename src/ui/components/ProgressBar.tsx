import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  percent: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, percent, style }: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.capsule, backgroundColor: colors.outlineStrong },
  fill: { height: 6, borderRadius: radii.capsule, backgroundColor: colors.primary },
});
