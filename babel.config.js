module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Under Jest a module loads on first use, as it does with Metro's inline requires on a phone.
      // Test files are excluded, because their imports register hooks such as `beforeEach`.
      exclude: './test',
      env: {
        test: {
          presets: [
            ['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }],
          ],
        },
      },
    },
  ],
};
