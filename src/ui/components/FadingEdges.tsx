import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { colors } from '../theme/colors';
import { BACKGROUND_GRADIENT_HEIGHT, spacing } from '../theme/metrics';
import { Gradient } from './Gradient';

export const FADE_HEIGHT = spacing.md;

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

/** Fills the free height of a `Screen` and fades the list in it into the background at both ends. */
export function FadingEdges({ children }: { children: ReactNode }): ReactNode {
  const containerRef = useRef<View>(null);
  const [edgeColors, setEdgeColors] = useState<{ top: string; bottom: string }>();

  function updateEdgeColors(): void {
    containerRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      setEdgeColors({ top: getBackgroundColor(pageY), bottom: getBackgroundColor(pageY + height) });
    });
  }

  return (
    <View ref={containerRef} onLayout={updateEdgeColors} style={styles.container}>
      {children}
      {edgeColors && (
        <>
          <Gradient
            startColor={edgeColors.top}
            endColor={edgeColors.top}
            endOpacity={0}
            style={[styles.edge, styles.topEdge]}
          />
          <Gradient
            startColor={edgeColors.bottom}
            endColor={edgeColors.bottom}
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
  edge: { position: 'absolute', left: 0, right: 0, height: FADE_HEIGHT },
  topEdge: { top: 0 },
  bottomEdge: { bottom: 0 },
});
