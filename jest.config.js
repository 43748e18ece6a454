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

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/mock-native-modules.ts',
      '<rootDir>/test/setup/fail-on-console-output.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads components lazily, so the first render includes their Babel transforms.
  testTimeout: 120_000,
};
