import { logError } from '../logging/logger';
import type {
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '../services/speech-recognizer';
import NativeSpeech from './specs/NativeSpeech';
import { mapSpeechErrorCode } from './speech-error-codes';

export function createSpeechRecognizer(): SpeechRecognizer {
  let sessionCount = 0;
  let openSessionId: number | null = null;

  function start(locale: string, listener: SpeechListener): SpeechSession {
    sessionCount += 1;
    const sessionId = sessionCount;
    openSessionId = sessionId;

    // Events of a closed session can still be queued when the next session starts.
    function getListener(eventSessionId: number): SpeechListener | null {
      return eventSessionId === sessionId && sessionId === openSessionId ? listener : null;
    }

    const subscriptions = [
      NativeSpeech.onStart(event => getListener(event.sessionId)?.onStart()),
      NativeSpeech.onTranscript(event => {
        if (event.isFinal) {
          getListener(event.sessionId)?.onFinalTranscript(event.transcript);
        } else {
          getListener(event.sessionId)?.onPartialTranscript(event.transcript);
        }
      }),
      NativeSpeech.onError(event => {
        getListener(event.sessionId)?.onError(mapSpeechErrorCode(event.code));
      }),
    ];

    NativeSpeech.startRecognition(locale, sessionId)
      .then(hasRecognizer => {
        if (!hasRecognizer) {
          getListener(sessionId)?.onError('unavailable');
        }
      })
      .catch((error: unknown) => {
        logError(error);
        getListener(sessionId)?.onError('recognition_failed');
      });

    return {
      close() {
        subscriptions.forEach(subscription => subscription.remove());
        if (openSessionId === sessionId) {
          openSessionId = null;
          NativeSpeech.stopRecognition();
        }
      },
    };
  }

  return { start };
}
