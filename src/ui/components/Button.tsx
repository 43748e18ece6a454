import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'outline', foreground: 'textPrimary' },
  destructive: { background: 'error', foreground: 'onPrimary' },
  secondaryDestructive: { background: 'outline', foreground: 'error' },
  disabled: { background: 'outline', foreground: 'textSecondary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'secondaryDestructive';
  icon?: LucideIcon;
  iconColor?: ColorName;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  iconColor,
  isIconFilled = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  const strokeColor = colors[iconColor ?? foreground];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={strokeColor} />}
      {Icon && !isBusy && (
        <Icon size={18} color={strokeColor} fill={isIconFilled ? strokeColor : 'none'} />
      )}
      <AppText variant="title" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  label: { flexShrink: 1 },
});
