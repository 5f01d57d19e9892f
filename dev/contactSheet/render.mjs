// Renders every companion in every room: node dev/contactSheet/render.mjs
// Reduce the output to a 256-colour palette before committing it.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { createServer } from 'vite';
import playwrightConfig from '../../playwright.config.mjs';

const resolvePath = relativePath =>
  path.resolve(import.meta.dirname, relativePath);
const OUTPUT_PATH = resolvePath('../../docs/images/companions-and-rooms.png');

const server = await createServer({
  configFile: resolvePath('../preview/vite.config.mjs'),
  root: import.meta.dirname,
  cacheDir: resolvePath('../../build/contactSheet'),
  logLevel: 'warn',
});
const browser = await chromium.launch(playwrightConfig.use.launchOptions);
try {
  await server.listen();
  const page = await browser.newPage({
    viewport: { width: 1700, height: 2200 },
  });
  await page.goto(server.resolvedUrls.local[0], { waitUntil: 'networkidle' });
  await page.getByTestId('contact-sheet').screenshot({ path: OUTPUT_PATH });
  console.log(OUTPUT_PATH);
} finally {
  await browser.close();
  await server.close();
}
