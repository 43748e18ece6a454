import { useDebouncedCallback } from 'use-debounce';

const DEBOUNCE_MS = 250;

interface DebouncedQuery {
  /** Applies `text` `DEBOUNCE_MS` after the last keystroke, or at once if it is empty. */
  changeText: (text: string) => void;
  applyText: (text: string) => void;
}

export function useDebouncedQuery(onChangeQuery: (query: string) => void): DebouncedQuery {
  const applyTextDebounced = useDebouncedCallback(applyText, DEBOUNCE_MS);

  function applyText(text: string): void {
    applyTextDebounced.cancel();
    onChangeQuery(text.trim());
  }

  function changeText(text: string): void {
    if (text === '') {
      applyText(text);
    } else {
      applyTextDebounced(text);
    }
  }

  return { changeText, applyText };
}
