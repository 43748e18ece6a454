import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useRecordSearch } from '../../settings/SettingsProvider';

const DEBOUNCE_MS = 250;

interface SearchQuery {
  /** The text to search for. It follows the field `DEBOUNCE_MS` after the last keystroke. */
  query: string;
  /** The uncontrolled field is remounted with `text` whenever `revision` changes. */
  replacement: { text: string; revision: number };
  changeText: (text: string) => void;
  submitText: (text: string) => void;
  replaceText: (text: string) => void;
}

export function useSearchQuery(): SearchQuery {
  const recordSearch = useRecordSearch();
  const [query, setQuery] = useState('');
  const [replacement, setReplacement] = useState({ text: '', revision: 0 });
  const applyTextDebounced = useDebouncedCallback(applyText, DEBOUNCE_MS);

  function applyText(text: string): void {
    applyTextDebounced.cancel();
    setQuery(text.trim());
  }

  function changeText(text: string): void {
    if (text === '') {
      applyText(text);
    } else {
      applyTextDebounced(text);
    }
  }

  function submitText(text: string): void {
    applyText(text);
    recordSearch(text);
  }

  function replaceText(text: string): void {
    setReplacement(({ revision }) => ({ text, revision: revision + 1 }));
    submitText(text);
  }

  return { query, replacement, changeText, submitText, replaceText };
}
