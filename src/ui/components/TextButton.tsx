import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  isDisabled = false,
  style,
}: TextButtonProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.button, style]}>
      <AppText variant="button" color={isDisabled ? 'textSecondary' : 'primary'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
