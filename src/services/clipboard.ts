export interface Clipboard {
  /** Resolves to an empty string if the clipboard holds no text or the user refuses the paste. */
  readText(): Promise<string>;
  writeText(text: string): void;
}
