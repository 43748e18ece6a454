const MAX_ENTRY_COUNT = 50;

const entries: string[] = [];

/** Records a handled failure. `error` must not contain a token or a sign-in code. */
export function logError(error: unknown): void {
  entries.push(`${new Date().toISOString()} ${String(error)}`);
  if (entries.length > MAX_ENTRY_COUNT) {
    entries.shift();
  }
}

/** Returns the last `MAX_ENTRY_COUNT` failures, one per line, oldest first. */
export function getErrorLog(): string {
  return entries.join('\n');
}
