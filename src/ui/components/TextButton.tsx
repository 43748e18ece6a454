import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  isDisabled = false,
  style,
}: TextButtonProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.button, style]}>
      <AppText variant="button" color={isDisabled ? 'textSecondary' : color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
