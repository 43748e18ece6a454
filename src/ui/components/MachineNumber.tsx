import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';

interface MachineNumberProps {
  number: string;
  isLarge?: boolean;
  color?: ColorName;
}

/** Never shrinks or truncates: the text beside it wraps instead. */
export function MachineNumber({
  number,
  isLarge = false,
  color = 'primary',
}: MachineNumberProps): ReactNode {
  return (
    <AppText
      testID="machine-number"
      variant={isLarge ? 'numberLarge' : 'number'}
      color={color}
      // At Large text, five digits of numberLarge already fill a 320 pt screen.
      maxFontSizeMultiplier={isLarge ? 1 : 2}
      style={styles.number}
    >
      {number}
    </AppText>
  );
}

const styles = StyleSheet.create({
  number: { flexShrink: 0 },
});
