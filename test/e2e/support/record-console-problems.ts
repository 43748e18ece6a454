import type { Page } from '@playwright/test';

/** Messages from Chromium or react-native-web that do not exist on a phone. */
const BROWSER_ONLY_PATTERNS = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^Blocked aria-hidden on an element/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
];

/** Returns an array that receives each console warning, console error and uncaught exception. */
export function recordConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack || String(error)));
  page.on('console', message => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !BROWSER_ONLY_PATTERNS.some(pattern => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}
