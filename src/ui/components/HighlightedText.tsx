import { Fragment, type ReactNode } from 'react';

import type { TextRange } from '../../search/text-range';
import { AppText, type AppTextProps } from './AppText';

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
  return (
    <AppText {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <AppText variant={textProps.variant} color="primary" testID="highlight">
            {text.slice(start, end)}
          </AppText>
        </Fragment>
      ))}
      {text.slice(ranges[ranges.length - 1]?.end ?? 0)}
    </AppText>
  );
}
