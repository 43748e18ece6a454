import { useState } from 'react';

import { useRecordSearch } from '../../settings/SettingsProvider';
import { useDebouncedQuery } from '../components/use-debounced-query';

interface SearchQuery {
  /** The text to search for. It follows the field once typing stops. */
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
  const { changeText, applyText } = useDebouncedQuery(setQuery);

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
