import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { FadingEdges } from './FadingEdges';
import { useScrollContentStyle } from './use-scroll-content-style';

/** The scrolling body of a `Screen`, with its margins and fading edges. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  return (
    <FadingEdges>
      <ScrollView
        indicatorStyle="white"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
        contentContainerStyle={[contentStyle, contentContainerStyle]}
      />
    </FadingEdges>
  );
}
