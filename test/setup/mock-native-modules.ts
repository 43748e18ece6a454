import { AppState, NativeModules } from 'react-native';

import { fakeNativeModules } from '../fakes/fake-native-modules';

Object.assign(NativeModules, fakeNativeModules);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./MockModal').MockModal,
}));

// Each SVG element, such as `Circle`, becomes a host component of that name.
jest.mock(
  'react-native-svg',
  () =>
    new Proxy(
      { __esModule: true, default: 'Svg' },
      { get: (exports, name) => Reflect.get(exports, name) ?? name },
    ),
);

// The factory defers `setUpTests`, so tests that render nothing do not load Reanimated.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  return reanimated;
});

beforeEach(() => {
  AppState.currentState = 'active';
});
