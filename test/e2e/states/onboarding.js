import { pressButton } from '../helpers/app';
import {
  deleteAllData,
  openSettings,
  revealText,
  toggleSwitch,
} from '../helpers/settings';
import { callStandIn } from '../helpers/standIns';

const openPage = async (page, pageIndex) => {
  await openSettings(page);
  await deleteAllData(page);
  for (let index = 0; index < pageIndex; index++) {
    await pressButton(page, 'Next');
  }
};

export const states = [
  { name: 'welcome', steps: page => openPage(page, 0) },
  { name: 'privacy', steps: page => openPage(page, 1) },
  { name: 'disclaimer', steps: page => openPage(page, 2) },
  {
    name: 'denied',
    steps: async page => {
      await openPage(page, 2);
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
