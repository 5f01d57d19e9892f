import { pressButton } from './app';

export const openSettings = page => pressButton(page, 'Settings');

export const openMembership = async page => {
  await openSettings(page);
  await pressButton(page, /^(Become a member|Your membership)$/);
};

export const toggleSwitch = (page, name) =>
  page.getByRole('switch', { name, exact: true }).click();

export const deleteAllData = async page => {
  await pressButton(page, 'Delete all data and reset');
  await pressButton(page, 'Delete everything');
  await page.getByText('Welcome to Twoply').waitFor();
};

export const pickBackupFile = async (page, file) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore a backup');
  await (await fileChooser).setFiles(file);
};

/** Waits for `text`, and scrolls it to the middle of its list. */
export const revealText = (page, text) =>
  page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
