import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'textPrimary',
  isFilled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon size={22} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
