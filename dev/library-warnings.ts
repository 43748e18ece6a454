/** Development warnings that react-native-draggable-flatlist 4.0.3 causes from its own code. */
export const LIBRARY_WARNINGS = [
  'is using an outdated JSX transform',
  'InteractionManager has been deprecated',
  '[Reanimated] Dependencies should only be used on the web',
];
