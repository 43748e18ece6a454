import { createStore } from 'zustand';

/** A rectangle in window coordinates. */
export interface Bounds {
  top: number;
  bottom: number;
  left: number;
  width: number;
}

interface ToastPlacementState {
  /** The scrolling body of the focused screen, which excludes its header and its bottom controls. */
  bodyBounds: Bounds | null;
  /** Where the last control was pressed, which is the one that raises the next toast. */
  pressY: number | null;
}

/** Global, as `showToast` is. */
export const toastPlacementStore = createStore<ToastPlacementState>(() => ({
  bodyBounds: null,
  pressY: null,
}));

/** Returns the edge of the body for a toast: the bottom, unless the pressed control is in that half. */
export function getToastEdge({ bodyBounds, pressY }: ToastPlacementState): 'top' | 'bottom' {
  if (bodyBounds === null) {
    return 'top';
  }
  const { top, bottom } = bodyBounds;
  return pressY !== null && pressY > (top + bottom) / 2 && pressY <= bottom ? 'top' : 'bottom';
}
