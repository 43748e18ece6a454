import type { ReactNode } from 'react';

import { sliceRanges, type TextRange } from '../../search/text-range';
import { useTextScale } from '../theme/TextScaleProvider';
import { getTextStyle, type TextVariant } from '../theme/typography';
import { AppText, type AppTextProps } from './AppText';
import { HighlightedText } from './HighlightedText';

// The closing parenthesis is optional, because song lists truncate titles: `Title(Drama O`.
const PARENTHESIZED_SUFFIX = /[(（](.*[)）]\s*|[^)）]*|.*[(（][^)）]*)$/;

interface SongTitleProps extends Pick<AppTextProps, 'role'> {
  title: string;
  ranges?: readonly TextRange[];
  variant: TextVariant;
  suffixVariant: TextVariant;
}

/** Sets a parenthesized suffix such as `(…OST)` smaller, since it is often longer than the name. */
export function SongTitle({
  title,
  ranges = [],
  role,
  variant,
  suffixVariant,
}: SongTitleProps): ReactNode {
  // Android applies a nested line height to the whole line, which would clip the name.
  const { lineHeight } = getTextStyle(variant, useTextScale());
  const suffixIndex = title.search(PARENTHESIZED_SUFFIX);
  if (suffixIndex <= 0) {
    return <HighlightedText role={role} variant={variant} text={title} ranges={ranges} />;
  }

  return (
    <AppText role={role} variant={variant}>
      <HighlightedText
        variant={variant}
        text={`${title.slice(0, suffixIndex).trimEnd()} `}
        ranges={sliceRanges(ranges, 0, suffixIndex)}
      />
      <HighlightedText
        variant={suffixVariant}
        text={title.slice(suffixIndex)}
        ranges={sliceRanges(ranges, suffixIndex, title.length)}
        style={{ lineHeight }}
      />
    </AppText>
  );
}
