export interface ShareSheet {
  /** Opens the system share sheet with `text`. Rejects if the sheet cannot open. */
  shareText(text: string): Promise<void>;
}
