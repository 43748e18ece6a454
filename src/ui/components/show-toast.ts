import type { LucideIcon } from 'lucide-react-native';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { LabeledAction } from './labeled-action';

const TOAST_DURATION_MS = 3_500;
const TOAST_WITH_ACTION_DURATION_MS = 7_000;

export interface ToastContent {
  message: string;
  icon: LucideIcon;
  action?: LabeledAction;
}

let visibleToast: ToastContent | undefined;

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS,
    onShow: () => {
      visibleToast = content;
      AccessibilityInfo.announceForAccessibility(content.message);
    },
    onHide: () => {
      visibleToast = undefined;
    },
  });
}

export function hideToast(): void {
  Toast.hide();
}

/** Shows the visible toast again in the topmost remaining host, after its own host unmounted. */
export function transferVisibleToast(): void {
  const content = visibleToast;
  visibleToast = undefined;
  if (content) {
    showToast(content);
  }
}
