import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { CONTROL_HEIGHT, radii } from '../theme/metrics';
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

/** The main action beside a bottom field. */
export function RoundButton(props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>): ReactNode {
  return <IconButton {...props} color="onPrimary" style={styles.roundButton} />;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  roundButton: {
    alignSelf: 'center',
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: radii.capsule,
    backgroundColor: colors.primary,
  },
});
