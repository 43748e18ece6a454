import { createStore, type StoreApi } from 'zustand';

import { logError } from '../logging/logger';
import type { Services } from '../services/services';
import type { SpeechErrorCode } from '../services/speech-recognizer';
import { startTranscription, type Transcription } from './transcription';

export type VoiceFailure = Exclude<SpeechErrorCode, 'permission_denied'>;

export type VoicePhase =
  | { status: 'idle' }
  | { status: 'requesting_permission' }
  | { status: 'starting' }
  | { status: 'listening'; transcript: string }
  | { status: 'failed'; failure: VoiceFailure };

export interface VoiceSearchCallbacks {
  onTranscript: (transcript: string) => void;
  onPermissionDenied: () => void;
}

export interface VoiceSearchState {
  phase: VoicePhase;
  /** Requests the microphone permission, then listens. Has no effect unless `idle`. */
  startSearch: (callbacks: VoiceSearchCallbacks) => Promise<void>;
  retrySearch: () => void;
  /** Discards the current attempt or failure and listens again, as a change of language requires. */
  restartSearch: () => void;
  /** Accepts the current transcript without waiting for silence. */
  acceptTranscript: () => void;
  cancelSearch: () => void;
  handleAppBackground: () => void;
}

type Dependencies = Pick<Services, 'microphonePermission' | 'networkMonitor' | 'speechRecognizer'>;

/** `getLocale` returns the BCP 47 tag of the language to recognize, and is called for each attempt. */
export function createVoiceSearchStore(
  { microphonePermission, networkMonitor, speechRecognizer }: Dependencies,
  getLocale: () => string,
): StoreApi<VoiceSearchState> {
  let callbacks: VoiceSearchCallbacks | null = null;
  let transcription: Transcription | null = null;

  return createStore<VoiceSearchState>((set, get) => {
    function endSearch(phase: VoicePhase): void {
      transcription = null;
      set({ phase });
    }

    function handleFailure(code: SpeechErrorCode): void {
      if (code === 'permission_denied') {
        endSearch({ status: 'idle' });
        callbacks?.onPermissionDenied();
        return;
      }
      // Recognizers also report a missing connection as a server or language error.
      const isNetworkFailure = code === 'recognition_failed' && !networkMonitor.isOnline();
      endSearch({ status: 'failed', failure: isNetworkFailure ? 'network' : code });
    }

    function startListening(): void {
      set({ phase: { status: 'starting' } });
      transcription = startTranscription(speechRecognizer, getLocale(), {
        onProgress: transcript => set({ phase: { status: 'listening', transcript } }),
        onSuccess(transcript) {
          endSearch({ status: 'idle' });
          callbacks?.onTranscript(transcript);
        },
        onFailure: handleFailure,
      });
    }

    async function requestPermission(): Promise<boolean> {
      try {
        return await microphonePermission.requestPermission();
      } catch (error) {
        logError(error);
        return false;
      }
    }

    return {
      phase: { status: 'idle' },

      async startSearch(nextCallbacks) {
        if (get().phase.status !== 'idle') {
          return;
        }
        callbacks = nextCallbacks;
        const requestPhase: VoicePhase = { status: 'requesting_permission' };
        set({ phase: requestPhase });
        const isGranted = await requestPermission();
        const wasCancelled = get().phase !== requestPhase;
        if (wasCancelled) {
          return;
        }
        if (isGranted) {
          startListening();
        } else {
          handleFailure('permission_denied');
        }
      },

      retrySearch() {
        if (get().phase.status === 'failed') {
          startListening();
        }
      },

      restartSearch() {
        if (transcription !== null || get().phase.status === 'failed') {
          transcription?.cancelTranscription();
          startListening();
        }
      },

      acceptTranscript: () => transcription?.acceptTranscript(),

      cancelSearch() {
        transcription?.cancelTranscription();
        endSearch({ status: 'idle' });
      },

      handleAppBackground() {
        // Android reports the app as backgrounded while its permission dialog is open.
        if (get().phase.status !== 'requesting_permission') {
          get().cancelSearch();
        }
      },
    };
  });
}
