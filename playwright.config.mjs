import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { exitWithError } from './scripts/lib/commands.mjs';
import { readPort } from './scripts/lib/ports.mjs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  CHROMIUM_NAMES.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory =>
      path.join(directory, name),
    ),
  ).find(existsSync) ??
  exitWithError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

// The defaults differ from those of `npm run dev`, so both can run at once.
const apiPort = readPort('E2E_API_PORT', 8100);
const previewPort = readPort('E2E_PREVIEW_PORT', 5273);
const env = { API_PORT: String(apiPort), PREVIEW_PORT: String(previewPort) };
const baseURL = `http://localhost:${previewPort}`;
const viteOptions = '--config dev/preview/vite.config.mjs --logLevel warn';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  webServer: [
    {
      command: 'node test/e2e/startTemporaryApi.mjs',
      url: `http://127.0.0.1:${apiPort}/health`,
      env,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
      url: baseURL,
      env,
      timeout: 180_000,
    },
  ],
});
