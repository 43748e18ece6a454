import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';

const MIN_SCALE = 0.82;
const PULSE_TIMING = { duration: 750, easing: Easing.inOut(Easing.sin) };

interface PulsingRingProps {
  size: number;
  opacity: number;
  delayMs: number;
  isActive: boolean;
}

export function PulsingRing({ size, opacity, delayMs, isActive }: PulsingRingProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isActive && !isMotionReduced) {
      scale.set(withDelay(delayMs, withRepeat(withTiming(MIN_SCALE, PULSE_TIMING), -1, true)));
    }
    return () => cancelAnimation(scale);
  }, [isActive, isMotionReduced, delayMs, scale]);

  return (
    <Animated.View style={[styles.ring, { width: size, height: size, opacity }, pulseStyle]} />
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: radii.capsule, backgroundColor: colors.primary },
});
