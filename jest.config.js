const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

// The tests of code that reads `Platform`, and one launch of the whole app.
const PLATFORM_DEPENDENT_TESTS = [
  'test/platform/**/*.test.{ts,tsx}',
  'test/release-entry-point.test.tsx',
  'test/ui/ads/InterstitialAd.test.tsx',
  'test/ui/components/*.test.tsx',
  'test/ui/player/full-screen.test.tsx',
];

const COMMON_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

const LOGIC_PROJECT = {
  ...COMMON_OPTIONS,
  displayName: 'logic',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/platform/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/fail-on-console-output.ts'],
};

function createPlatformProject(platform, testPatterns) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: testPatterns.map(pattern => `<rootDir>/${pattern}`),
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/reduce-render-overhead.ts',
      '<rootDir>/test/setup/mock-native-modules.ts',
      '<rootDir>/test/setup/fail-on-console-output.ts',
    ],
  };
}

module.exports = {
  projects: [
    LOGIC_PROJECT,
    createPlatformProject('ios', ['test/**/*.test.tsx', ...PLATFORM_DEPENDENT_TESTS]),
    createPlatformProject('android', PLATFORM_DEPENDENT_TESTS),
  ],
  maxWorkers: '100%',
  // Jest kills a worker that takes over 500 ms to exit, which freeing a larger heap can take.
  workerIdleMemoryLimit: '300MB',
  // React Native loads components lazily, so the first render includes their Babel transforms.
  testTimeout: 120_000,
};
