const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's file watcher crashes when another tool deletes a directory that it is about to watch.
// It tests this pattern against both absolute and relative paths.
const TOOL_DIRECTORY_PATTERN =
  /(^|[\\/])(\.vite|\.vite-temp|\.venv|\.hypothesis|\.\w+_cache|test-results)([\\/]|$)/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [TOOL_DIRECTORY_PATTERN] },
});
