import { Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { TextRange } from '../../search/highlights';
import { AppText, type AppTextProps } from './AppText';

const HANGUL_SYLLABLES = /[가-힣]/g;
const WORD_JOINER = '\u2060';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** Sorted, disjoint ranges of `text` to show in the accent color. */
  ranges?: readonly TextRange[];
}

export function HighlightedText({
  text,
  ranges = [],
  ...textProps
}: HighlightedTextProps): ReactNode {
  // Android breaks a line after any Hangul syllable, and has no `lineBreakStrategyIOS`.
  const needsWordJoiners = Platform.OS === 'android' && text.includes(' ');

  function sliceText(start: number, end?: number): string {
    const slice = text.slice(start, end);
    return needsWordJoiners ? slice.replace(HANGUL_SYLLABLES, `$&${WORD_JOINER}`) : slice;
  }

  return (
    <AppText aria-label={needsWordJoiners ? text : undefined} {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {sliceText(ranges[index - 1]?.end ?? 0, start)}
          <AppText variant={textProps.variant} color="primary" testID="highlight">
            {sliceText(start, end)}
          </AppText>
        </Fragment>
      ))}
      {sliceText(ranges[ranges.length - 1]?.end ?? 0)}
    </AppText>
  );
}
