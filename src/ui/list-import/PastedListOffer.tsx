import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useBrands } from '../../catalog/use-brands';
import { useListDraft } from '../../list-import/ListDraftProvider';
import { countLines, isListTooLong } from '../../list-import/reading/list-length';
import { findMatches } from '../../search/find-matches';
import { createBrandSearch } from '../../search/search-songs';
import { useBrandIndex } from '../../search/SearchProvider';
import { Notice } from '../components/Notice';
import { showToast } from '../components/show-toast';
import { usePushScreen } from '../navigation/use-push-screen';
import { formatLengthLimit, useReadClipboard } from './pasted-text';

const WHITESPACE = /\s+/g;

function countWords(text: string): number {
  return text.split(WHITESPACE).filter(Boolean).length;
}

/**
 * Follows the text of a field, and returns its `query` if the last change added several words at once. That
 * is the only trace of a pasted list in a single-line field, which turns line breaks into spaces.
 */
export function usePastedText(
  query: string,
): [pastedText: string, trackText: (text: string) => void] {
  const wordCountRef = useRef(0);
  const [pastedText, setPastedText] = useState('');

  function trackText(text: string): void {
    const wordCount = countWords(text);
    setPastedText(wordCount - wordCountRef.current > 1 || countLines(text) > 1 ? text : '');
    wordCountRef.current = wordCount;
  }

  // A recent search or a spoken one replaces the query without a change event.
  return [pastedText.trim() === query ? query : '', trackText];
}

/** Offers to read `pastedText` as a list, unless it is a query that finds a song. */
export function PastedListOffer({ pastedText }: { pastedText: string }): ReactNode {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const readClipboard = useReadClipboard();
  const setText = useListDraft(state => state.setText);
  const { brands, selectedBrand } = useBrands();
  const brandIndex = useBrandIndex(selectedBrand);
  const isQuery = useMemo(
    () =>
      brandIndex !== null &&
      countLines(pastedText) === 1 &&
      findMatches(createBrandSearch(brandIndex), pastedText).some(match => !match.isApproximate),
    [brandIndex, pastedText],
  );

  /** The clipboard still has the line breaks. It is read only now, because iOS asks the user. */
  async function readLines(): Promise<string> {
    const clipboardText = await readClipboard();
    const isPasted = pastedText
      .replace(WHITESPACE, '')
      .includes(clipboardText.replace(WHITESPACE, ''));
    return isPasted && countLines(clipboardText) > 1 ? clipboardText : pastedText;
  }

  async function reviewList(): Promise<void> {
    const text = countLines(pastedText) > 1 ? pastedText : await readLines();
    if (isListTooLong(text, brands)) {
      showToast({
        icon: ClipboardPaste,
        message: t('common.limitReached'),
        detail: formatLengthLimit(t),
      });
      return;
    }
    setText(text);
    Keyboard.dismiss();
    pushScreen('ListReview', undefined);
  }

  return (
    !isQuery && (
      <Notice
        variant="banner"
        icon={ClipboardPaste}
        message={t('listImport.offer')}
        action={{ label: t('listImport.paste'), onPress: reviewList }}
      />
    )
  );
}
