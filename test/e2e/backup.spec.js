import { expectBalance, getButton, openApp, pressButton } from './helpers/app';
import { expect, test } from './helpers/fixtures';
import { pickBackupFile } from './helpers/settings';

const restoreFile = async (page, file) => {
  await pressButton(page, 'Settings');
  await pickBackupFile(page, file);
  await pressButton(page, 'Restore');
  await expect(getButton(page, 'Restore')).toBeHidden();
};

test('a saved backup restores the history on a new phone', async ({ page }) => {
  await openApp(page);
  await restoreFile(page, 'test/fixtures/backup-v1.jsonl');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save a backup');
  const backupPath = await (await download).path();

  await openApp(page);
  await restoreFile(page, backupPath);
  await expect(page.getByText('Backup restored: 3 visits added')).toBeVisible();
  await page.reload();
  await expectBalance(page, 30);
});
