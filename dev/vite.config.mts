import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  envPrefix: 'EXPO_PUBLIC_',
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  resolve: { alias: { '@': fileURLToPath(new URL('../src', import.meta.url)) } },
  server: { host: '127.0.0.1', strictPort: true },
  build: { minify: false, reportCompressedSize: false },
});
