import type { MicrophonePermission } from '../../../src/services/microphone-permission';
import type {
  SpeechErrorCode,
  SpeechListener,
  SpeechRecognizer,
} from '../../../src/services/speech-recognizer';
import { createPreviewSetting } from '../preview-setting';
import { previewNetworkMonitor } from './network';

const EVENT_INTERVAL_MS = 200;
const PHRASE_DELAY_MS = 900;

export const microphoneSetting = createPreviewSetting<'granted' | 'denied'>(
  'microphone',
  'granted',
);

export const recognizerSetting = createPreviewSetting<
  'available' | 'unavailable' | 'service_permission_denied' | 'recognition_failed'
>('recognizer', 'available');

export const spokenPhraseSetting = createPreviewSetting<string>('spokenPhrase', '아이유 밤편지');

export const previewMicrophonePermission: MicrophonePermission = {
  requestPermission: async () => microphoneSetting.getValue() === 'granted',
  // Simulates a user who grants the permission in the system settings and returns.
  openSystemSettings: async () => microphoneSetting.setValue('granted'),
};

function getErrorCode(): SpeechErrorCode | null {
  const recognizerState = recognizerSetting.getValue();
  if (recognizerState !== 'available') {
    return recognizerState;
  }
  return previewNetworkMonitor.isOnline() ? null : 'network';
}

function scheduleEvents(listener: SpeechListener): number[] {
  const errorCode = getErrorCode();
  if (errorCode !== null) {
    return [window.setTimeout(() => listener.onError(errorCode), EVENT_INTERVAL_MS)];
  }
  const characters = Array.from(spokenPhraseSetting.getValue());
  const transcriptTimers = characters.map((_character, index) =>
    window.setTimeout(
      () => listener.onPartialTranscript(characters.slice(0, index + 1).join('')),
      PHRASE_DELAY_MS + index * EVENT_INTERVAL_MS,
    ),
  );
  return [window.setTimeout(() => listener.onStart(), EVENT_INTERVAL_MS), ...transcriptTimers];
}

/** Reports the panel's phrase one character at a time, then stays silent. */
export const previewSpeechRecognizer: SpeechRecognizer = {
  start(_locale, listener) {
    const timers = scheduleEvents(listener);
    return { close: () => timers.forEach(timer => window.clearTimeout(timer)) };
  },
};
