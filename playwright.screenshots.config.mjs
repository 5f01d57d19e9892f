import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config.mjs';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
  ...baseConfig,
  testMatch: 'captureScreenshots.js',
  projects: VIEWPORTS.map(viewport => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
});
