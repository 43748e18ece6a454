import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { useModalPresentation } from './ModalQueueProvider';

export interface QueuedModalProps {
  isVisible: boolean;
  /** Called for the Android back button. */
  onClose: () => void;
  /** Called once the modal is gone, when a system sheet can be presented. */
  onDismissed?: () => void;
  children: ReactNode;
}

/** A transparent modal that waits until no other is presented. `children` animate themselves. */
export function QueuedModal({
  isVisible,
  onClose,
  onDismissed,
  children,
}: QueuedModalProps): ReactNode {
  const { isMounted, isModalVisible, completeDismissal } = useModalPresentation(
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
      {children}
    </Modal>
  );
}
