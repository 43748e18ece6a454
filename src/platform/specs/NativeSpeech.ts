import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type SpeechStartEvent = {
  sessionId: number;
};

type TranscriptEvent = {
  sessionId: number;
  transcript: string;
  isFinal: boolean;
};

type SpeechErrorEvent = {
  sessionId: number;
  /** A SpeechRecognizer.ERROR_* value on Android, the NSError code on iOS. */
  code: number;
};

export interface Spec extends TurboModule {
  /** iOS only. Resolves to whether both the microphone and speech recognition are authorized. */
  readonly requestAuthorization?: () => Promise<boolean>;
  /** Replaces the current session. Resolves to `false` if the device has no recognizer. */
  startRecognition(locale: string, sessionId: number): Promise<boolean>;
  stopRecognition(): void;

  readonly onStart: CodegenTypes.EventEmitter<SpeechStartEvent>;
  readonly onTranscript: CodegenTypes.EventEmitter<TranscriptEvent>;
  readonly onError: CodegenTypes.EventEmitter<SpeechErrorEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HangokSpeech');
