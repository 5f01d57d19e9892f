import { pressButton, restartApp } from '../helpers/app';
import {
  openSettings,
  pickBackupFile,
  revealText,
  toggleSwitch,
} from '../helpers/settings';
import { callStandIn, injectAndroidStandIns } from '../helpers/standIns';
import { saveVisit, selectStoolType } from '../helpers/visits';

/** A state that starts in Settings. */
const createState = (name, steps, scenario) => ({
  name,
  scenario,
  steps: async page => {
    await openSettings(page);
    await steps(page);
  },
});

export const states = [
  { name: 'defaults', steps: openSettings },
  {
    name: 'android',
    steps: async page => {
      await injectAndroidStandIns(page);
      await openSettings(page);
      await page.getByText('Timer notification').waitFor();
    },
  },
  createState(
    'member',
    async page => {
      for (const name of ['iCloud sync', 'Missed day', 'Long sit']) {
        await toggleSwitch(page, name);
      }
      await revealText(page, /^Your membership$/);
    },
    'member',
  ),
  createState('privacy', page => pressButton(page, 'Privacy')),
  createState('disclaimer', page => pressButton(page, 'Medical disclaimer')),
  createState('sources', page => pressButton(page, 'Sources and credits')),
  createState('delete-all', page =>
    pressButton(page, 'Delete all data and reset'),
  ),
  createState('restore', async page => {
    await pickBackupFile(page, 'test/fixtures/backup-v1.jsonl');
    await page.getByText('Restore this backup?').waitFor();
  }),
  createState('backup-problems', async page => {
    await callStandIn(page, 'share', 'setOutcome', 'unknown');
    await pressButton(page, 'Save a backup');
    await pickBackupFile(page, 'package.json');
    await page.getByRole('alert').waitFor();
    await revealText(page, 'Restore a backup');
  }),
  createState('icloud-account-changed', async page => {
    await toggleSwitch(page, 'iCloud sync');
    await page.getByText(/^Last synced/).waitFor();
    await callStandIn(page, 'cloudKit', 'setAccount', 'account-2');
    await pressButton(page, 'Sync now');
    await revealText(page, 'Your iCloud account has changed');
  }),
  createState('locked', async page => {
    await toggleSwitch(page, 'Lock with Face ID');
    await callStandIn(page, 'appLock', 'setOptions', { outcome: 'failed' });
    await restartApp(page);
    await page.getByRole('alert').waitFor();
  }),
  {
    name: 'health-prompt',
    steps: async page => {
      await pressButton(page, 'Log without timer');
      await selectStoolType(page, 1);
      await saveVisit(page);
      await page.getByText('Add constipation to Health?').waitFor();
    },
  },
];
