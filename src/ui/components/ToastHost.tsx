import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, shadows } from '../theme/colors';
import { MAX_CONTENT_WIDTH, radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { transferVisibleToast, type ToastContent } from './show-toast';
import { TextButton } from './TextButton';

function renderToast({ isVisible, hide, props }: ToastConfigParams<ToastContent>): ReactNode {
  // The library keeps a hidden toast mounted off screen, where a screen reader would reach it.
  if (!isVisible) {
    return null;
  }
  const { icon: Icon, message, action } = props;
  return (
    <View style={styles.container}>
      <View role="alert" style={styles.toast}>
        <Icon size={20} color={colors.primary} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: renderToast };

/** Displays toasts. A modal covers the root host, so each sheet mounts its own. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => transferVisibleToast, []);
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SCREEN_MARGIN },
  toast: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.elevated,
  },
  message: { flex: 1 },
  action: { maxWidth: '36%' },
});
