import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import type { LabeledAction } from './labeled-action';
import { ScreenScrollView } from './ScreenScrollView';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 660;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** Draws a smaller illustration, for a state that shares the screen with other content. */
  isCompact?: boolean;
  /** Content under the action. */
  children?: ReactNode;
}

/** Fills the free height of a `Screen` with an explanation and the next action. */
export function EmptyState({
  refreshControl,
  ...contentProps
}: EmptyStateProps & Pick<ScrollViewProps, 'refreshControl'>): ReactNode {
  return (
    <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.scrollContent}>
      <EmptyStateContent {...contentProps} />
    </ScreenScrollView>
  );
}

/** `EmptyState` without its scroll view, for the footer of a list. */
export function EmptyStateContent({
  icon: Icon,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const showsIllustration = height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION && !isKeyboardVisible;
  return (
    <View style={styles.content}>
      {showsIllustration && (
        <View style={[!isCompact && styles.ring, styles.outerRing]}>
          <View style={styles.ring}>
            <View style={[styles.ring, !isCompact && styles.innerRing]}>
              <Icon size={36} color={colors.primary} />
            </View>
          </View>
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  outerRing: { marginBottom: spacing.md },
  ring: {
    padding: spacing.lg,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryContainerSubtle,
  },
  innerRing: { padding: spacing.xxl },
  message: { maxWidth: 290 },
  action: { minWidth: 120, marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
