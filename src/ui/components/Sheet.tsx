import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ToastHost } from './ToastHost';
import { useSheetPresentation } from './use-sheet-presentation';

interface SheetProps extends SheetPanelProps {
  /** Called once the modal is gone, when a system sheet can be presented. */
  onDismissed?: () => void;
}

/** A bottom sheet. Its children are mounted only while it is open, so their state starts fresh. */
export function Sheet({ onDismissed, ...panelProps }: SheetProps): ReactNode {
  const { onClose } = panelProps;
  // iOS does not present the modal of a detached screen, which would block the queue unseen.
  const isVisible = useIsFocused() && panelProps.isVisible;
  const { isMounted, isModalVisible, completeDismissal } = useSheetPresentation(
    isVisible,
    onDismissed,
  );
  if (!isMounted) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isModalVisible}
      onRequestClose={() => onClose()}
      onDismiss={completeDismissal}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...panelProps} isVisible={isVisible} />
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}
