import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { spacing } from '../theme/metrics';
import { transferVisibleToast, type ToastContent } from './show-toast';
import { ToastCard } from './ToastCard';

function renderToast({ isVisible, hide, props }: ToastConfigParams<ToastContent>): ReactNode {
  // The library keeps a hidden toast mounted off screen, where a screen reader would reach it.
  return isVisible && <ToastCard {...props} onDismiss={() => hide()} />;
}

const TOAST_CONFIG: ToastConfig = { message: renderToast };

/** Displays toasts. A modal covers the root host, so each sheet mounts its own. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => transferVisibleToast, []);
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}
