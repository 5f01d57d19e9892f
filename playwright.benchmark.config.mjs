import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config.mjs';

export default defineConfig({
  ...baseConfig,
  testDir: 'test/benchmarks/screens',
  testMatch: 'timeScreens.js',
  timeout: 0,
  use: { ...baseConfig.use, actionTimeout: 30_000, screenshot: 'off' },
});
