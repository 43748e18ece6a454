import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { QueuedModal, type QueuedModalProps } from './QueuedModal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ToastHost } from './ToastHost';

type SheetProps = SheetPanelProps & Pick<QueuedModalProps, 'onDismissed'>;

/** A bottom sheet. Its children are mounted only while it is open, so their state starts fresh. */
export function Sheet({ onDismissed, ...panelProps }: SheetProps): ReactNode {
  // iOS does not present the modal of an unfocused screen, yet it would block every other modal.
  const isVisible = useIsFocused() && panelProps.isVisible;
  return (
    <QueuedModal isVisible={isVisible} onClose={panelProps.onClose} onDismissed={onDismissed}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel {...panelProps} isVisible={isVisible} />
        {isVisible && <ToastHost isInSheet />}
      </GestureHandlerRootView>
    </QueuedModal>
  );
}
