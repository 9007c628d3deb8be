import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const projectRoot = path.resolve(import.meta.dirname, '../..');
const packDirectory = path.join(projectRoot, 'generated/pack');

// React Native libraries ship `.web` variants, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const rolldownOptions = { moduleTypes: { '.js': 'jsx' as const }, resolve: { extensions } };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: packDirectory,
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: { rolldownOptions },
  build: {
    rolldownOptions,
    outDir: path.join(projectRoot, 'generated/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
}));
