import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { colors } from '../theme/colors';
import { ANIMATION_DURATION_MS, radii, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth, useTextScale } from '../theme/TextScaleProvider';
import { getTextStyle } from '../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MIN_WIDTH_FOR_ICONS = 350;

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  /** Replaces the text size setting for this label. */
  textMultiplier?: number;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const showsIcons = useEffectiveWidth() >= MIN_WIDTH_FOR_ICONS;
  const textScale = useTextScale();
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === selectedValue);
  const leftPercent = useDerivedValue(() =>
    withTiming(selectedIndex * segmentPercent, { duration: ANIMATION_DURATION_MS }),
  );
  const selectionStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  return (
    <View style={[surfaces.translucent, styles.control, style]}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        <Animated.View
          style={[styles.selection, { width: `${segmentPercent}%` }, selectionStyle]}
        />
        {options.map(({ value, icon: Icon, textMultiplier = textScale, ...option }) => {
          const color = value === selectedValue ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              onPress={() => onSelect(value)}
              style={styles.segment}
            >
              {Icon && showsIcons && <Icon size={16} color={colors[color]} />}
              <AppText
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={[getTextStyle('bodyStrong', textMultiplier), styles.label]}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { padding: spacing.xs, borderRadius: radii.row },
  track: { flexDirection: 'row' },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.segment,
    backgroundColor: colors.primary,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
