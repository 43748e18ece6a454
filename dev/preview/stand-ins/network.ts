import type { NetworkMonitor } from '../../../src/services/network-monitor';
import { networkSetting } from '../device-settings';

/** Offline when the panel's switch or the browser is offline. */
export const previewNetworkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine && networkSetting.getValue() === 'online',
  subscribe(listener) {
    const unsubscribeFromSetting = networkSetting.subscribe(listener);
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
    return () => {
      unsubscribeFromSetting();
      window.removeEventListener('online', listener);
      window.removeEventListener('offline', listener);
    };
  },
};

/** Rejects while offline, with the error that React Native's `fetch` uses. */
export const fetchWhileOnline: typeof fetch = (input, init) =>
  previewNetworkMonitor.isOnline()
    ? fetch(input, init)
    : Promise.reject(new TypeError('Network request failed'));
