import { useCallback, useEffect, useEffectEvent, useId, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { ANIMATION_DURATION_MS } from '../theme/metrics';
import { sheetQueue } from './SheetQueueProvider';

interface SheetPresentation {
  /** True from this sheet's turn in the queue until its modal is dismissed. */
  isMounted: boolean;
  isModalVisible: boolean;
  completeDismissal: () => void;
}

/** Presents a sheet once no other is, and keeps it mounted during its closing animation. */
export function useSheetPresentation(
  isVisible: boolean,
  onDismissed?: () => void,
): SheetPresentation {
  const sheetId = useId();
  const store = sheetQueue.useStore();
  const isMounted = sheetQueue.useSelector(queue => queue.presentedSheetId === sheetId);
  const canPresent = sheetQueue.useSelector(queue => isVisible && queue.presentedSheetId === null);
  const [isDismissing, setIsDismissing] = useState(false);

  const leaveQueue = useCallback(() => {
    if (store.getState().presentedSheetId === sheetId) {
      store.setState({ presentedSheetId: null });
    }
  }, [store, sheetId]);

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
    // Another sheet can have been presented since `canPresent` was selected.
    if (canPresent && store.getState().presentedSheetId === null) {
      Keyboard.dismiss();
      store.setState({ presentedSheetId: sheetId });
    }
  }, [canPresent, store, sheetId]);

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
