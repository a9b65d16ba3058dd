import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: '*.shots.ts',
  timeout: 600_000,
  use: { ...testConfig.use, deviceScaleFactor: 2 },
});
