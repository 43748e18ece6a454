import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../theme/metrics';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;
const TIMING_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  measurePanel: (event: LayoutChangeEvent) => void;
}

/** Slides a sheet in and out with `isVisible`, and calls `onClose` when it is dragged down. */
export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isVisible ? 1 : 0, TIMING_CONFIG));
  }, [isVisible, openFraction]);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });

  return {
    dragGesture,
    scrimStyle: useAnimatedStyle(() => ({ opacity: openFraction.get() })),
    panelStyle: useAnimatedStyle(() => ({
      transform: [
        { translateY: (1 - openFraction.get()) * panelHeight.get() + dragDistance.get() },
      ],
    })),
    measurePanel: event => panelHeight.set(event.nativeEvent.layout.height),
  };
}
