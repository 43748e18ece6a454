import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../theme/metrics';
import { BOTTOM_FADE_HEIGHT, TOP_FADE_HEIGHT } from './FadingEdges';

/** Returns the `contentContainerStyle` of a list inside `FadingEdges`. */
export function useScrollContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = BOTTOM_FADE_HEIGHT + (isAboveTabBar ? 0 : insets.bottom);
  return useMemo(
    () => ({ paddingHorizontal: SCREEN_MARGIN, paddingTop: TOP_FADE_HEIGHT, paddingBottom }),
    [paddingBottom],
  );
}
