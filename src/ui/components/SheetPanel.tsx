import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme/colors';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { Gradient } from './Gradient';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { useSheetMotion } from './use-sheet-motion';

export interface SheetPanelProps {
  isVisible: boolean;
  /** Called for the scrim, a drag down and the Android back button. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Replaces `title` and `subtitle`. */
  heading?: ReactNode;
  /** Scrolls to the end of `children` when an item is appended or the keyboard opens. */
  revealsEnd?: boolean;
  /** Content that stays visible under the scrolling `children`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Renders its previous `children` while `isFrozen`, so a sheet keeps its content as it closes. */
const Freezable = memo(
  ({ children }: { isFrozen: boolean; children: ReactNode }) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);

export function SheetPanel({
  isVisible,
  onClose,
  title,
  subtitle,
  heading,
  revealsEnd = false,
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { dragGesture, scrimStyle, panelStyle, measurePanel } = useSheetMotion(isVisible, onClose);
  const scrollRef = useRef<ScrollView>(null);
  const insetStyle = {
    marginTop: insets.top + spacing.lg,
    paddingBottom: Math.max(isKeyboardVisible ? 0 : insets.bottom + spacing.xs, spacing.lg),
  };

  function revealEnd(): void {
    if (revealsEnd) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, !isVisible && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={styles.container}
        />
      </Animated.View>
      <Animated.View
        testID="sheet"
        onLayout={measurePanel}
        onAccessibilityEscape={onClose}
        style={[styles.panel, insetStyle, panelStyle]}
      >
        <Freezable isFrozen={!isVisible}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View testID="sheet-handle" style={styles.handle} />
              {heading}
              {title ? (
                <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
                  {title}
                </AppText>
              ) : null}
              {subtitle ? (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={isKeyboardVisible ? 1 : 2}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollRef}
            onContentSizeChange={revealEnd}
            onLayout={revealEnd}
            alwaysBounceVertical={false}
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={styles.content}>
              <Gradient
                startColor={colors.surface}
                endColor={colors.surface}
                startOpacity={0}
                style={styles.fade}
              />
              {footer}
            </View>
          ) : null}
        </Freezable>
      </Animated.View>
      <DoubleTapBlocker />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  header: { gap: 2, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radii.capsule,
    backgroundColor: colors.outlineStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  contentAboveFooter: { paddingBottom: spacing.lg },
  fade: { position: 'absolute', top: -spacing.lg, left: 0, right: 0, height: spacing.lg },
});
