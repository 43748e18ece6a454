/** `service_permission_denied`: the app has the microphone, but Android's speech service does not. */
export type SpeechErrorCode =
  | 'no_speech'
  | 'network'
  | 'unavailable'
  | 'permission_denied'
  | 'service_permission_denied'
  | 'recognition_failed';

export interface SpeechListener {
  /** The microphone is recording. */
  onStart(): void;
  /** `transcript` is everything recognized so far, not an increment. */
  onPartialTranscript(transcript: string): void;
  /** `transcript` can be empty even after a non-empty partial transcript. */
  onFinalTranscript(transcript: string): void;
  onError(code: SpeechErrorCode): void;
}

export interface SpeechSession {
  /** Releases the microphone; the listener receives no further calls. Required for every session. */
  close(): void;
}

export interface SpeechRecognizer {
  /** Starts recognizing speech in `locale`, a BCP 47 tag. The permission must already be granted. */
  start(locale: string, listener: SpeechListener): SpeechSession;
}
