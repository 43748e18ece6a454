import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';
import { toastPlacementStore } from './toast-placement';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and the minimum target size. */
export function Touchable({ style, onPressIn, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={event => {
        toastPlacementStore.setState({ pressY: event.nativeEvent.pageY });
        onPressIn?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
