import type { SpeechErrorCode, SpeechRecognizer } from '../services/speech-recognizer';

const FIRST_TRANSCRIPT_TIMEOUT_MS = 8_000;
const SILENCE_TIMEOUT_MS = 2_000;
/** Music in a karaoke room can keep changing the transcript, so that silence never occurs. */
const MAX_DURATION_MS = 15_000;

interface TranscriptionListener {
  /** Called with an empty `transcript` when recording starts, then on each change. */
  onProgress: (transcript: string) => void;
  onSuccess: (transcript: string) => void;
  onFailure: (code: SpeechErrorCode) => void;
}

export interface Transcription {
  /** Ends with the transcript recognized so far. */
  acceptTranscript: () => void;
  /** Ends without a result. */
  cancelTranscription: () => void;
}

/** Transcribes one utterance. The microphone is released before `onSuccess` or `onFailure`. */
export function startTranscription(
  speechRecognizer: SpeechRecognizer,
  locale: string,
  listener: TranscriptionListener,
): Transcription {
  let transcript = '';
  let silenceTimer = setTimeout(acceptTranscript, FIRST_TRANSCRIPT_TIMEOUT_MS);
  const durationTimer = setTimeout(acceptTranscript, MAX_DURATION_MS);

  const session = speechRecognizer.start(locale, {
    onStart: () => listener.onProgress(transcript),
    onPartialTranscript: updateTranscript,
    onFinalTranscript(finalTranscript) {
      updateTranscript(finalTranscript);
      acceptTranscript();
    },
    onError: reportResult,
  });

  function updateTranscript(rawTranscript: string): void {
    // During silence Android repeats its last result, and iOS can end with an empty one.
    const nextTranscript = rawTranscript.trim();
    if (nextTranscript === '' || nextTranscript === transcript) {
      return;
    }
    transcript = nextTranscript;
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(acceptTranscript, SILENCE_TIMEOUT_MS);
    listener.onProgress(transcript);
  }

  function reportResult(errorCodeIfEmpty: SpeechErrorCode): void {
    cancelTranscription();
    if (transcript === '') {
      listener.onFailure(errorCodeIfEmpty);
    } else {
      listener.onSuccess(transcript);
    }
  }

  function acceptTranscript(): void {
    reportResult('no_speech');
  }

  function cancelTranscription(): void {
    clearTimeout(silenceTimer);
    clearTimeout(durationTimer);
    session.close();
  }

  return { acceptTranscript, cancelTranscription };
}
