import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The UI libraries ship their own browser renderers as .web.js files.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
});
