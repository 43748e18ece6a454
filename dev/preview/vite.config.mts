import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import defaultPorts from '../default-ports.json' with { type: 'json' };
import { createWorkletsPlugin } from './worklets-plugin.mts';

// Libraries publish their browser implementations as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
const GLOBAL_DEFINITIONS = { global: 'globalThis', __DEV__: 'true' };

const port = Number(process.env.HANGOK_PREVIEW_PORT ?? defaultPorts.preview);
const apiUrl = process.env.HANGOK_PREVIEW_API_URL ?? `http://127.0.0.1:${defaultPorts.api}`;

export default defineConfig({
  plugins: [react(), createWorkletsPlugin()],
  clearScreen: false,
  define: GLOBAL_DEFINITIONS,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
      transform: { define: GLOBAL_DEFINITIONS },
    },
  },
  // End-to-end tests load a build, because each test would otherwise request every module.
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  preview: { port },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    // The proxy gives the API the origin of the preview, so the API needs no CORS headers.
    proxy: {
      '/api/': {
        target: apiUrl,
        changeOrigin: true,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
});
