import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  startColor: string;
  endColor: string;
  startOpacity?: number;
  endOpacity?: number;
  /** Tilts the top-to-bottom direction towards the right. */
  isDiagonal?: boolean;
  style: StyleProp<ViewStyle>;
  /** SVG elements, drawn over the gradient in a 100 × 100 coordinate system. */
  children?: ReactNode;
}

export function Gradient({
  startColor,
  endColor,
  startOpacity = 1,
  endOpacity = 1,
  isDiagonal = false,
  style,
  children,
}: GradientProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={isDiagonal ? 0.55 : 0} y2={1}>
            <Stop offset={0} stopColor={startColor} stopOpacity={startOpacity} />
            <Stop offset={1} stopColor={endColor} stopOpacity={endOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
