export interface MicrophonePermission {
  /** Shows the system prompt if the user has not answered it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
