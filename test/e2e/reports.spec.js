import { readFile } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import { openApp, openTab, pressButton } from './helpers/app';
import { expect, test } from './helpers/fixtures';

const downloadFile = async (page, buttonName) => {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await downloadPromise).path());
};

test.beforeEach(async ({ page }) => {
  await openApp(page, 'member');
  await openTab(page, 'Insights');
  await pressButton(page, 'Reports');
  await pressButton(page, 'Previous month');
});

test('a card is shared as a PNG of 1080 by 1350 pixels', async ({ page }) => {
  const png = await downloadFile(page, 'Share card');

  // The size follows the signature and the header chunk's length and name.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
});

test('a month of visits is shared as a PDF of several pages', async ({
  page,
}) => {
  const pdf = await PDFDocument.load(await downloadFile(page, 'Share PDF'));

  expect(pdf.getPageCount()).toBeGreaterThan(2);
});
