import { format } from 'node:util';

import { LIBRARY_WARNINGS } from '../../dev/library-warnings';

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!LIBRARY_WARNINGS.some(warning => message.includes(warning))) {
    consoleMessages.push(message);
  }
}

// A test that expects a message replaces the method with its own `jest.spyOn`.
beforeEach(() => {
  console.warn = recordConsoleMessage;
  console.error = recordConsoleMessage;
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test called console.warn or console.error:\n\n${messages.join('\n\n')}`);
  }
});
