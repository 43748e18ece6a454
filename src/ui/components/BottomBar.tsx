import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

/** The row of controls under the body of a `Screen`. It adds the bottom inset where needed. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isAtWindowBottom = !useIsKeyboardVisible() && !isAboveTabBar;
  const marginBottom = isAtWindowBottom ? Math.max(insets.bottom, spacing.lg) : spacing.sm;
  return <View style={[styles.bar, { marginBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: SCREEN_MARGIN },
});
