import type { LucideIcon } from 'lucide-react-native';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';

import type { LabeledAction } from './labeled-action';

const TOAST_DURATION_MS = 3_500;
const LONG_TOAST_DURATION_MS = 7_000;
const MAX_UNDO_STACK_SIZE = 20;
// The second tap of a double tap must not press the Undo of the earlier toast.
const EARLIER_TOAST_DELAY_MS = 400;

export interface ToastContent {
  message: string;
  /** A smaller second line. */
  detail?: string;
  icon: LucideIcon;
  action?: LabeledAction;
  /** Adds an Undo button. If a later toast replaces this one, it returns once that is undone. */
  onUndo?: () => void;
}

export interface ToastProps extends ToastContent {
  /** The count of earlier toasts that can still be undone after this one. */
  earlierUndoCount: number;
}

const toastStore = createStore<{ visibleToast?: ToastContent }>(() => ({}));
/** The undoable toasts that a later toast replaced, oldest first. */
let undoStack: ToastContent[] = [];

function presentToast(content: ToastContent, earlierToasts: ToastContent[]): void {
  const { action, onUndo, message, detail } = content;

  function undoAndShowEarlier(): void {
    onUndo?.();
    undoStack = earlierToasts;
    setTimeout(showEarlierToast, EARLIER_TOAST_DELAY_MS);
  }

  const props: ToastProps = {
    ...content,
    onUndo: onUndo && undoAndShowEarlier,
    earlierUndoCount: earlierToasts.length,
  };
  Toast.show({
    type: 'message',
    props,
    visibilityTime: action || onUndo || detail ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    onShow: () => {
      toastStore.setState({ visibleToast: content });
      undoStack = earlierToasts;
      AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
    },
    onHide: () => {
      toastStore.setState({ visibleToast: undefined });
      if (onUndo) {
        undoStack = [];
      } else {
        setTimeout(showEarlierToast, EARLIER_TOAST_DELAY_MS);
      }
    },
  });
}

function showEarlierToast(): void {
  const content = undoStack[undoStack.length - 1];
  if (content && !toastStore.getState().visibleToast) {
    const earlierToasts = undoStack.slice(0, -1);
    undoStack = [];
    presentToast(content, earlierToasts);
  }
}

export function showToast(content: ToastContent): void {
  const { visibleToast } = toastStore.getState();
  const earlierToasts = visibleToast?.onUndo ? [...undoStack, visibleToast] : undoStack;
  presentToast(content, earlierToasts.slice(-MAX_UNDO_STACK_SIZE));
}

export function useIsToastVisible(): boolean {
  return useStore(toastStore, state => state.visibleToast !== undefined);
}

export function hideToast(): void {
  undoStack = [];
  Toast.hide();
}

/** Shows the visible toast again in the topmost remaining host, after its own host unmounted. */
export function transferVisibleToast(): void {
  const content = toastStore.getState().visibleToast;
  const earlierToasts = undoStack;
  // They stay cleared if no host remains.
  toastStore.setState({ visibleToast: undefined });
  undoStack = [];
  if (content) {
    presentToast(content, earlierToasts);
  }
}
