import type {
  SpeechErrorCode,
  SpeechListener,
  SpeechRecognizer,
} from '../../src/services/speech-recognizer';

/** The `emit*` methods deliver an event to the open session, and do nothing without one. */
interface FakeSpeechRecognizer extends SpeechRecognizer {
  emitStart(): void;
  emitPartialTranscript(transcript: string): void;
  emitFinalTranscript(transcript: string): void;
  emitError(code: SpeechErrorCode): void;
  isRecording(): boolean;
  getLocale(): string | undefined;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  let openSession: { locale: string; listener: SpeechListener } | null = null;

  return {
    start(locale, listener) {
      const session = { locale, listener };
      openSession = session;
      return {
        close() {
          if (openSession === session) {
            openSession = null;
          }
        },
      };
    },
    emitStart: () => openSession?.listener.onStart(),
    emitPartialTranscript: transcript => openSession?.listener.onPartialTranscript(transcript),
    emitFinalTranscript: transcript => openSession?.listener.onFinalTranscript(transcript),
    emitError: code => openSession?.listener.onError(code),
    isRecording: () => openSession !== null,
    getLocale: () => openSession?.locale,
  };
}
