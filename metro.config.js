const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Keeps the Python environment and the test output out of Metro's file watcher.
  resolver: { blockList: [/[\\/]server[\\/]\.venv[\\/]/, /[\\/]test-results[\\/]/] },
});
