import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createPreviewLogger } from './createPreviewLogger.mjs';
import { createWorkletsPlugin } from './workletsPlugin.mjs';

// The development server's listeners, with its defaults.
const {
  HTTP_ADDRESS = '127.0.0.1:4000',
  SOCKET_ADDRESS = '127.0.0.1:4001',
  CONTROL_ADDRESS = '127.0.0.1:4002',
} = process.env;

// Libraries ship their browser implementations as `.web.*` files.
const sourceExtensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [...sourceExtensions.map(extension => `.web${extension}`), ...sourceExtensions];

export default defineConfig(({ mode }) => ({
  appType: 'mpa',
  cacheDir: '../../.cache/vite',
  customLogger: createPreviewLogger(),
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  plugins: [createWorkletsPlugin(), react()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api/': { target: `http://${HTTP_ADDRESS}`, rewrite: path => path.replace('/api', '') },
      '/socket.io/': { target: `http://${SOCKET_ADDRESS}`, ws: true },
      '/dev/': `http://${CONTROL_ADDRESS}`,
    },
  },
  // Only the browser tests use a build. They need readable stack traces, not a small download.
  build: {
    outDir: '../../.cache/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: ['index.html', 'app.html'] },
  },
  preview: { headers: { 'Content-Encoding': 'identity' } },
}));
