import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_SOURCE_PATTERN =
  /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/;
// Vite's cache is already transformed. In a browser, only callers of Reanimated need the plugin.
const EXCLUDED_PATH_PATTERN = /node_modules\/(\.vite|react-native-(reanimated|worklets))\//;

/** Applies the worklets Babel plugin, which Metro applies through babel.config.js. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: EXCLUDED_PATH_PATTERN },
        code: WORKLET_SOURCE_PATTERN,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
