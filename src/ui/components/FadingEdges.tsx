import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { colors } from '../theme/colors';
import { BACKGROUND_GRADIENT_HEIGHT, spacing } from '../theme/metrics';
import { Gradient } from './Gradient';
import { toastPlacementStore, type Bounds } from './toast-placement';

export const TOP_FADE_HEIGHT = spacing.md;
export const BOTTOM_FADE_HEIGHT = spacing.xxl;

function getBackgroundColor(windowY: number): string {
  return interpolateColor(
    windowY,
    [0, BACKGROUND_GRADIENT_HEIGHT],
    [colors.backgroundGradientStart, colors.background],
    'RGB',
    // SVG gradients interpolate without gamma correction.
    { gamma: 1 },
  );
}

/** Confines toasts to `bodyBounds` whenever the screen is focused. */
function useToastArea(bodyBounds: Bounds | undefined): void {
  // `useFocusEffect` throws on the error screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    function updateArea(): void {
      if (bodyBounds && (navigation?.isFocused() ?? true)) {
        toastPlacementStore.setState({ bodyBounds });
      }
    }
    updateArea();
    return navigation?.addListener('focus', updateArea);
  }, [navigation, bodyBounds]);
}

/** Fills the free height of a `Screen` and fades the list in it into the background at both ends. */
export function FadingEdges({ children }: { children: ReactNode }): ReactNode {
  const containerRef = useRef<View>(null);
  const [bounds, setBounds] = useState<Bounds>();
  useToastArea(bounds);

  function measureBounds(): void {
    containerRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
      setBounds({ top: pageY, bottom: pageY + height, left: pageX, width });
    });
  }

  const topColor = bounds && getBackgroundColor(bounds.top);
  const bottomColor = bounds && getBackgroundColor(bounds.bottom);
  return (
    <View ref={containerRef} onLayout={measureBounds} style={styles.container}>
      {children}
      {topColor && bottomColor && (
        <>
          <Gradient
            startColor={topColor}
            endColor={topColor}
            endOpacity={0}
            style={[styles.edge, styles.topEdge]}
          />
          <Gradient
            startColor={bottomColor}
            endColor={bottomColor}
            startOpacity={0}
            style={[styles.edge, styles.bottomEdge]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  edge: { position: 'absolute', left: 0, right: 0 },
  topEdge: { top: 0, height: TOP_FADE_HEIGHT },
  bottomEdge: { bottom: 0, height: BOTTOM_FADE_HEIGHT },
});
