import type { MicrophonePermission } from '../../src/services/microphone-permission';

interface FakeMicrophonePermission extends MicrophonePermission {
  /** Sets the answer to subsequent permission requests. The default is `true`. */
  setGranted(isGranted: boolean): void;
  getRequestCount(): number;
  getSettingsOpenCount(): number;
}

export function createFakeMicrophonePermission(): FakeMicrophonePermission {
  let isGranted = true;
  let requestCount = 0;
  let settingsOpenCount = 0;

  return {
    requestPermission() {
      requestCount += 1;
      return Promise.resolve(isGranted);
    },
    openSystemSettings() {
      settingsOpenCount += 1;
      return Promise.resolve();
    },
    setGranted(nextIsGranted) {
      isGranted = nextIsGranted;
    },
    getRequestCount: () => requestCount,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
