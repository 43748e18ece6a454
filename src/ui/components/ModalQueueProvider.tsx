import { useCallback, useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { createStore } from 'zustand';

import { createStoreContext } from '../../services/create-store-context';
import { ANIMATION_DURATION_MS } from '../theme/metrics';

interface ModalQueueState {
  presentedModalId: string | null;
}

const modalQueue = createStoreContext<ModalQueueState>('modalQueue');

/** Lets one modal be presented at a time: iOS drops one presented while another dismisses. */
export function ModalQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<ModalQueueState>(() => ({ presentedModalId: null })));
  return <modalQueue.Context value={store}>{children}</modalQueue.Context>;
}

export function useIsModalPresented(): boolean {
  return modalQueue.useSelector(queue => queue.presentedModalId !== null);
}

interface ModalPresentation {
  /** True from this modal's turn in the queue until it is dismissed. */
  isMounted: boolean;
  isModalVisible: boolean;
  completeDismissal: () => void;
}

/** Presents a modal once no other is, and keeps it mounted during its closing animation. */
export function useModalPresentation(
  isVisible: boolean,
  onDismissed?: () => void,
): ModalPresentation {
  const modalId = useId();
  const store = modalQueue.useStore();
  const isMounted = modalQueue.useSelector(queue => queue.presentedModalId === modalId);
  const canPresent = modalQueue.useSelector(queue => isVisible && queue.presentedModalId === null);
  const [isDismissing, setIsDismissing] = useState(false);

  const leaveQueue = useCallback(() => {
    if (store.getState().presentedModalId === modalId) {
      store.setState({ presentedModalId: null });
    }
  }, [store, modalId]);

  function completeDismissal(): void {
    leaveQueue();
    setIsDismissing(false);
    onDismissed?.();
  }

  const dismissModal = useEffectEvent(() => {
    // Only iOS dismisses asynchronously and calls the modal's `onDismiss`.
    if (Platform.OS === 'ios') {
      setIsDismissing(true);
    } else {
      completeDismissal();
    }
  });

  useEffect(() => {
    // Another modal can have been presented since `canPresent` was selected.
    if (canPresent && store.getState().presentedModalId === null) {
      Keyboard.dismiss();
      store.setState({ presentedModalId: modalId });
    }
  }, [canPresent, store, modalId]);

  useEffect(() => {
    if (!isMounted || isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    const timer = setTimeout(() => dismissModal(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible]);

  useEffect(() => leaveQueue, [leaveQueue]);

  return { isMounted, isModalVisible: !isDismissing, completeDismissal };
}
