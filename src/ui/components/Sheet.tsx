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
  const { isVisible, onClose } = panelProps;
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
        <SheetPanel {...panelProps} />
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}
