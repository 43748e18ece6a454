export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Calls `listener` when `isOnline` may have changed, until the returned function is called. */
  subscribe: (listener: () => void) => () => void;
}
