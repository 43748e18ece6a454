import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

/** The row of main actions at the bottom of a screen that has no tab bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const marginBottom = useIsKeyboardVisible() ? spacing.sm : Math.max(insets.bottom, spacing.lg);
  return <View style={[styles.bar, { marginBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: SCREEN_MARGIN },
});
