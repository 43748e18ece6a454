import { useThrottledCallback } from 'use-debounce';

const DOUBLE_TAP_TIMEOUT_MS = 600;

/** Returns a function that runs its `action`, unless it ran one just before. */
export function useDoubleTapGuard(): (action: () => void) => void {
  return useThrottledCallback((action: () => void) => action(), DOUBLE_TAP_TIMEOUT_MS, {
    trailing: false,
  });
}
