import { Platform } from 'react-native';

import type { SpeechErrorCode } from '../services/speech-recognizer';

/** Keyed by the SpeechRecognizer.ERROR_* constants. */
const ANDROID_ERROR_CODES: Partial<Record<number, SpeechErrorCode>> = {
  1: 'network', // NETWORK_TIMEOUT
  2: 'network', // NETWORK
  6: 'no_speech', // SPEECH_TIMEOUT
  7: 'no_speech', // NO_MATCH
  9: 'service_permission_denied', // INSUFFICIENT_PERMISSIONS
  12: 'unavailable', // LANGUAGE_NOT_SUPPORTED
};

/** Keyed by the NSError code of a failed SFSpeechRecognitionTask. */
const IOS_ERROR_CODES: Partial<Record<number, SpeechErrorCode>> = {
  102: 'unavailable', // Recognition assets are missing.
  201: 'unavailable', // Dictation is disabled.
  1110: 'no_speech',
  1700: 'permission_denied',
};

export function mapSpeechErrorCode(nativeCode: number): SpeechErrorCode {
  const errorCodes = Platform.OS === 'android' ? ANDROID_ERROR_CODES : IOS_ERROR_CODES;
  return errorCodes[nativeCode] ?? 'recognition_failed';
}
