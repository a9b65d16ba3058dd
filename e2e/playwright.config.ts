import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { API_PORT, API_URL, findChromium, PREVIEW_PORT, PREVIEW_URL, REPOSITORY_ROOT } from './support/settings';

const STARTUP_TIMEOUT_MS = 600_000;

// A static build, unlike Vite's development server, does not reload the page when a source file changes.
const viteFlags = `--config dev/vite.config.mts --outDir ../node_modules/.cache/preview-${PREVIEW_PORT} --logLevel error`;

const serverOptions = {
  cwd: REPOSITORY_ROOT,
  timeout: STARTUP_TIMEOUT_MS,
  reuseExistingServer: process.env.E2E_REUSE_SERVERS === '1',
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
} as const;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: path.join(REPOSITORY_ROOT, 'test-results', String(API_PORT)),
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  webServer: [
    {
      ...serverOptions,
      command: 'go -C server run ./dev/e2e',
      env: { HTTP_ADDR: `127.0.0.1:${API_PORT}`, PUBLIC_URL: API_URL },
      url: `${API_URL}/readyz`,
    },
    {
      ...serverOptions,
      command: `npx vite build ${viteFlags} --emptyOutDir && npx vite preview ${viteFlags} --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: API_URL },
      url: PREVIEW_URL,
    },
  ],
});
