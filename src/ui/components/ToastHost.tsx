import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { spacing } from '../theme/metrics';
import { transferVisibleToast, type ToastProps } from './show-toast';
import { getToastEdge, toastPlacementStore } from './toast-placement';
import { ToastCard } from './ToastCard';

/** Holds a toast of two lines and an action at Large text, where the body is lower than that. */
const MIN_AREA_HEIGHT = 140;

function renderToast({ isVisible, hide, props }: ToastConfigParams<ToastProps>): ReactNode {
  // The library keeps a hidden toast mounted off screen, where a screen reader would reach it.
  return isVisible && <ToastCard {...props} onDismiss={() => hide()} />;
}

const TOAST_CONFIG: ToastConfig = { message: renderToast };

/**
 * Displays toasts inside the focused screen's body. A modal covers the root host, so each sheet
 * mounts its own, which displays them over the scrim at the top of the window.
 */
export function ToastHost({ isInSheet = false }: { isInSheet?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const bodyBounds = useStore(toastPlacementStore, state => (isInSheet ? null : state.bodyBounds));
  const edge = useStore(toastPlacementStore, state => (isInSheet ? 'top' : getToastEdge(state)));
  useEffect(() => transferVisibleToast, []);

  const safeBottom = windowHeight - insets.bottom;
  const top = Math.min(bodyBounds?.top ?? insets.top, safeBottom - MIN_AREA_HEIGHT);
  const bottom = Math.min(bodyBounds?.bottom ?? safeBottom, safeBottom);
  const height = Math.max(bottom - top, MIN_AREA_HEIGHT);
  const { left = 0, width = windowWidth } = bodyBounds ?? {};
  return (
    <View style={[styles.area, { top, height, left, width }]}>
      <Toast
        type="message"
        config={TOAST_CONFIG}
        position={edge}
        topOffset={spacing.sm}
        bottomOffset={spacing.sm}
        // The body already ends above the keyboard.
        avoidKeyboard={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', overflow: 'hidden', pointerEvents: 'box-none' },
});
