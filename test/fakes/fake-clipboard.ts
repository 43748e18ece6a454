import type { Clipboard } from '../../src/services/clipboard';

export function createFakeClipboard(): Clipboard {
  let storedText = '';
  return {
    readText: async () => storedText,
    writeText: text => {
      storedText = text;
    },
  };
}
