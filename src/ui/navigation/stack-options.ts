import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** The options of every screen in every stack. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 the back gesture would start anywhere, and compete with a row swipe or a seek.
  fullScreenGestureEnabled: false,
};
