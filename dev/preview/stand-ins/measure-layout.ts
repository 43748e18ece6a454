import { UIManager, type MeasureLayoutOnSuccessCallback } from 'react-native';

function getLayoutOrigin(element: Element | null): { left: number; top: number } {
  if (!(element instanceof HTMLElement)) {
    return { left: 0, top: 0 };
  }
  const { left, top } = getLayoutOrigin(element.offsetParent);
  return { left: left + element.offsetLeft, top: top + element.offsetTop };
}

function measureLayout(
  element: HTMLElement,
  ancestor: HTMLElement,
  _onFail: () => void,
  onSuccess: MeasureLayoutOnSuccessCallback,
): void {
  const origin = getLayoutOrigin(element);
  const { left, top } = getLayoutOrigin(ancestor);
  onSuccess(origin.left - left, origin.top - top, element.offsetWidth, element.offsetHeight);
}

/**
 * On a phone `measureLayout` ignores scroll offsets. react-native-web subtracts them, which gives
 * the draggable list wrong row positions once it has scrolled.
 */
export function installMeasureLayoutStandIn(): void {
  Object.assign(UIManager, { measureLayout });
}
