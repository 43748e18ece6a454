import type { NetworkMonitor } from '../../src/services/network-monitor';

interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(isInitiallyOnline = true): FakeNetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = isInitiallyOnline;

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener());
    },
  };
}
