import { pressButton } from '../helpers/app';
import {
  deleteAllData,
  openSettings,
  revealText,
  toggleSwitch,
} from '../helpers/settings';
import { callStandIn } from '../helpers/standIns';

const openLastPage = async page => {
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
};

export const states = [
  { name: 'welcome', scenario: 'newUser' },
  {
    name: 'privacy',
    scenario: 'newUser',
    steps: page => pressButton(page, 'Next'),
  },
  { name: 'disclaimer', scenario: 'newUser', steps: openLastPage },
  {
    name: 'denied',
    scenario: 'newUser',
    steps: async page => {
      await openLastPage(page);
      await callStandIn(page, 'notifications', 'setPermission', 'denied');
      await callStandIn(page, 'health', 'setAllowedSymptoms', []);
      await toggleSwitch(page, 'Notifications');
      await toggleSwitch(page, 'Write to Apple Health');
      await revealText(page, 'Health access is off');
    },
  },
  {
    name: 'deletion-pending',
    steps: async page => {
      await openSettings(page);
      await toggleSwitch(page, 'iCloud sync');
      await page.getByText(/^Last synced/).waitFor();
      await callStandIn(page, 'cloudKit', 'setOffline', true);
      await deleteAllData(page);
      await page.getByText(/old iCloud copy/).waitFor();
    },
  },
];
