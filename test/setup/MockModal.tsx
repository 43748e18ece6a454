import { createElement, useEffect, useRef, type ReactNode } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Unlike the preset's mock, calls `onShow`, and on iOS also `onDismiss`. */
export function MockModal(props: ModalProps): ReactNode {
  const { visible = true, onShow, onDismiss } = props;
  const wasVisible = useRef(false);

  useEffect(() => {
    if (visible === wasVisible.current) {
      return;
    }
    wasVisible.current = visible;
    if (visible) {
      (onShow as (() => void) | undefined)?.();
    } else if (Platform.OS === 'ios') {
      onDismiss?.();
    }
  }, [visible, onShow, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
