const MAX_ENTRY_COUNT = 50;

const entries: string[] = [];
let errorListener: ((error: unknown) => void) | undefined;

/** Passes each later `logError` argument to `listener`. Debug builds display errors with it. */
export function setErrorListener(listener: (error: unknown) => void): void {
  errorListener = listener;
}

/** Records a handled failure. `error` must not contain a token or a sign-in code. */
export function logError(error: unknown): void {
  entries.push(`${new Date().toISOString()} ${String(error)}`);
  if (entries.length > MAX_ENTRY_COUNT) {
    entries.shift();
  }
  errorListener?.(error);
}

/** Returns the last `MAX_ENTRY_COUNT` failures, one per line, oldest first. */
export function getErrorLog(): string {
  return entries.join('\n');
}
