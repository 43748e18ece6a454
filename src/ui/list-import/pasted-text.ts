import type { TFunction } from 'i18next';

import { MAX_LINE_COUNT, MAX_TEXT_LENGTH } from '../../list-import/reading/list-length';
import { logError } from '../../logging/logger';
import { useServices } from '../../services/ServicesContext';

const MAX_QUOTE_LENGTH = 100;

export function formatLengthLimit(t: TFunction): string {
  return t('listImport.tooLong', { lineCount: MAX_LINE_COUNT, length: MAX_TEXT_LENGTH });
}

/** Returns a function that resolves to the clipboard's text, which is empty if it cannot be read. */
export function useReadClipboard(): () => Promise<string> {
  const { clipboard } = useServices();
  return () =>
    clipboard.readText().catch((error: unknown) => {
      logError(error);
      return '';
    });
}

export function quoteLine(text: string): string {
  const shortText = text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text;
  return `“${shortText.replace(/\s+/g, ' ')}”`;
}
