import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { DEFAULT_API_PORT, DEFAULT_PREVIEW_PORT } from '../ports.ts';
import { createWorkletsPlugin } from './worklets-plugin.mts';

// Libraries publish their browser implementations as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const GLOBALS = { global: 'globalThis', __DEV__: 'true' };

const port = Number(process.env.HANGOK_PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT);
const apiUrl = process.env.HANGOK_PREVIEW_API_URL ?? `http://127.0.0.1:${DEFAULT_API_PORT}`;

export default defineConfig({
  plugins: [react(), createWorkletsPlugin()],
  clearScreen: false,
  define: GLOBALS,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
      transform: { define: GLOBALS },
    },
  },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    // The API sends no CORS headers, because its only production client is the phone app.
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
