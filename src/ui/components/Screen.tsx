import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme/colors';
import { BACKGROUND_GRADIENT_HEIGHT, MAX_CONTENT_WIDTH, spacing } from '../theme/metrics';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { Gradient } from './Gradient';

interface ScreenProps {
  /** Gives `children` the whole window without remounting them. */
  isFullScreen?: boolean;
  children: ReactNode;
}

/** The background, top and side insets and keyboard avoidance. Content handles the bottom inset. */
export function Screen({ isFullScreen = false, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    maxWidth: MAX_CONTENT_WIDTH + insets.left + insets.right,
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Gradient
        startColor={colors.backgroundGradientStart}
        endColor={colors.background}
        style={styles.gradient}
      />
      <View style={[styles.content, !isFullScreen && insetStyle]}>{children}</View>
      <DoubleTapBlocker />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: BACKGROUND_GRADIENT_HEIGHT },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
});
